import { join } from 'pathe';

import type { CoreServices } from './CoreServices';

/** Runs `task` with a new empty directory, and removes whatever is left in it afterwards. */
export async function withStagingDirectory<Result>(
  { platform, directories }: Pick<CoreServices, 'platform' | 'directories'>,
  task: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const stagingDirectory = join(directories.staging, platform.random.createUuid());
  await platform.fileSystem.createDirectory(stagingDirectory);
  try {
    return await task(stagingDirectory);
  } finally {
    await platform.fileSystem.remove(stagingDirectory);
  }
}
