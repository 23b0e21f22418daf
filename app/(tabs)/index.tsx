import { RootScreen } from '@/components/templates/RootScreen';

export default function ProjectsScreen() {
  return <RootScreen title="Projects">{null}</RootScreen>;
}
