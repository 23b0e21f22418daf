import { useLatestBuild } from '@/hooks/useBuilds';

import { BuildStatusBadge } from './BuildStatusBadge';

type Props = { projectId: string };

/** The status of a project's latest build, on its card. */
export function LastBuildBadge({ projectId }: Props) {
  const record = useLatestBuild({ projectId }).data;
  if (!record || record.status === 'cancelled') return null;
  const version = record.status === 'succeeded' ? record.versionName : null;
  return <BuildStatusBadge status={record.status} label={version ?? undefined} />;
}
