import { join } from 'pathe';

import type { FileSystem } from '@/platform/fileSystem';

import type { CoreServices } from '../core/CoreServices';
import { isInsideDirectory, pathExists } from '../core/files';

const INDEX_ENTRY_PATTERN = /^(\d{6}) \S+ 0\t(.+)$/s;
const EXECUTABLE_MODE = '100755';
const SYMLINK_MODE = '120000';

type Dependencies = Pick<CoreServices, 'platform' | 'processes'>;

/** Puts back what a zip loses: the empty directories that Git requires, and tracked modes and symlinks. */
export async function repairRepository(dependencies: Dependencies, rootDirectory: string): Promise<void> {
  const { fileSystem } = dependencies.platform;
  const gitDirectory = join(rootDirectory, '.git');
  if ((await fileSystem.getStat(gitDirectory))?.kind !== 'directory') return;
  await createRequiredDirectories(fileSystem, gitDirectory);

  const { stdout } = await runUntrustedGit(dependencies, rootDirectory, ['ls-files', '--stage', '-z']);
  const symlinkPaths: string[] = [];
  for (const indexEntry of stdout.split('\0')) {
    const [, mode, relativePath = ''] = INDEX_ENTRY_PATTERN.exec(indexEntry) ?? [];
    const path = join(rootDirectory, relativePath);
    if (!isInsideDirectory(rootDirectory, path)) continue;
    if (mode === SYMLINK_MODE) symlinkPaths.push(relativePath);
    if (mode === EXECUTABLE_MODE && (await pathExists(fileSystem, path)))
      await fileSystem.setMode(path, 0o755);
  }
  // Last, so that no mode is set through a symlink. Without --force, an existing file is left alone.
  if (symlinkPaths.length > 0) {
    await runUntrustedGit(dependencies, rootDirectory, ['checkout-index', '--quiet', '--', ...symlinkPaths]);
  }
}

/** Submodules keep their repositories at any depth under `modules`. */
async function createRequiredDirectories(fileSystem: FileSystem, directory: string): Promise<void> {
  const entries = await fileSystem.listDirectory(directory);
  const isRepository = entries.some(({ name }) => name === 'HEAD');
  if (isRepository) {
    for (const name of ['objects', 'refs/heads', 'refs/tags'])
      await fileSystem.createDirectory(join(directory, name));
  }
  for (const { kind, name } of entries) {
    if (kind === 'directory' && (!isRepository || name === 'modules')) {
      await createRequiredDirectories(fileSystem, join(directory, name));
    }
  }
}

/** The archive's own `.git/config` must not redirect these commands or make them start a program. */
function runUntrustedGit({ processes }: Dependencies, rootDirectory: string, args: string[]) {
  return processes.runCommand({
    tool: 'git',
    args: [
      '--git-dir=.git',
      '--work-tree=.',
      '-c',
      'core.fsmonitor=false',
      '-c',
      'core.hooksPath=/dev/null',
      ...args,
    ],
    workingDirectory: rootDirectory,
    environment: { GIT_ALLOW_PROTOCOL: 'none' },
  });
}
