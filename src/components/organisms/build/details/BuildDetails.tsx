import { useBuildJob } from '@/hooks/useBuilds';
import { type BuildRecord, isFinished } from '@/services/build/BuildRecord';

import { FinishedBuild } from './FinishedBuild';
import { RunningBuild } from './RunningBuild';

type Props = { record: BuildRecord };

export function BuildDetails({ record }: Props) {
  const job = useBuildJob(record.id);
  return job && !isFinished(record) ? (
    <RunningBuild record={record} job={job} />
  ) : (
    <FinishedBuild record={record} />
  );
}
