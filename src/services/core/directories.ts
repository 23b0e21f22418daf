import { join } from 'pathe';

import type { PlatformConfig } from '@/platform/Platform';

export interface AppDirectories {
  /** One directory per project, named after it. */
  projects: string;
  /** One directory per project id for its builds, logs and images. It is removed with the project. */
  projectData: string;
  keystores: string;
  components: string;
  /** Work in progress, emptied at start-up. It is on the same volume as the others, so a move is atomic. */
  staging: string;
}

export function getAppDirectories({ dataDirectory }: PlatformConfig): AppDirectories {
  return {
    projects: join(dataDirectory, 'projects'),
    projectData: join(dataDirectory, 'project-data'),
    keystores: join(dataDirectory, 'keystores'),
    components: join(dataDirectory, 'components'),
    staging: join(dataDirectory, 'staging'),
  };
}
