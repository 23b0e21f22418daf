export { CloneScreen as default } from '@/components/organisms/git/CloneScreen';
