import { Stack, useLocalSearchParams } from 'expo-router';

import { CrashScreen } from '@/components/organisms/common/CrashScreen';
import { NotFoundScreen } from '@/components/organisms/common/NotFoundScreen';
import { useStackOptions } from '@/components/organisms/common/useStackOptions';
import { useProjects } from '@/hooks/useProjects';
import { RouteProjectContext } from '@/hooks/useRouteProject';

export default function ProjectLayout() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const stackOptions = useStackOptions();
  const query = useProjects();
  const project = query.data?.find(({ id }) => id === projectId);

  if (!project) {
    if (query.isError) return <CrashScreen error={query.error} onRetry={() => query.refetch()} />;
    return query.isFetching ? null : <NotFoundScreen />;
  }
  return (
    <RouteProjectContext value={project}>
      <Stack screenOptions={stackOptions} />
    </RouteProjectContext>
  );
}
