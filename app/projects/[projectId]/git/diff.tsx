import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/organisms/common/NotFoundScreen';
import { DiffScreen } from '@/components/organisms/git/DiffScreen';
import { parseDiffTarget } from '@/components/organisms/git/gitRoutes';
import { useRouteProject } from '@/hooks/useRouteProject';

export default function DiffRoute() {
  const project = useRouteProject();
  const target = parseDiffTarget(useLocalSearchParams<{ target?: string }>().target);
  return target ? <DiffScreen project={project} {...target} /> : <NotFoundScreen />;
}
