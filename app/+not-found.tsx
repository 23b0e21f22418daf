export { NotFoundScreen as default } from '@/components/organisms/common/NotFoundScreen';
