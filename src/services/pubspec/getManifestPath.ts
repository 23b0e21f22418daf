import { join } from 'pathe';

import type { Project } from '../projects/Project';

export function getManifestPath({ appDirectory }: Project): string {
  return join(appDirectory, 'pubspec.yaml');
}
