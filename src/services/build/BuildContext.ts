import type { Project } from '../projects/Project';
import type { BuildDependencies } from './BuildDependencies';
import type { BuildLogWriter } from './BuildLogWriter';
import type { BuildRecord } from './BuildRecord';

/** What each stage of one build works with. */
export interface BuildContext extends BuildDependencies {
  project: Project;
  record: BuildRecord;
  log: BuildLogWriter;
  signal: AbortSignal;
}
