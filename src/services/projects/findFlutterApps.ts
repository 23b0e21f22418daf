import { join, relative } from 'pathe';

import type { FileSystem } from '@/platform/fileSystem';

import { pathExists } from '../core/files';

const MAX_SEARCH_DEPTH = 4;
const SKIPPED_DIRECTORY_NAMES = new Set(['build', 'node_modules', '__MACOSX']);

/**
 * The directories under `rootDirectory` that could be opened as the app, as relative paths (`''` for the
 * root), shallowest first. Packages with an entry file or an Android app are preferred to other packages.
 */
export async function findFlutterApps(fileSystem: FileSystem, rootDirectory: string): Promise<string[]> {
  const packageDirectories = await listPackageDirectories(fileSystem, rootDirectory, MAX_SEARCH_DEPTH);
  const appFlags = await Promise.all(packageDirectories.map((directory) => isApp(fileSystem, directory)));
  const appDirectories = packageDirectories.filter((_, index) => appFlags[index]);
  if (appDirectories.includes(rootDirectory)) return [''];

  return (appDirectories.length > 0 ? appDirectories : packageDirectories)
    .sort((a, b) => a.split('/').length - b.split('/').length || a.localeCompare(b))
    .map((directory) => relative(rootDirectory, directory));
}

async function isApp(fileSystem: FileSystem, directory: string): Promise<boolean> {
  return (
    (await pathExists(fileSystem, join(directory, 'lib/main.dart'))) ||
    pathExists(fileSystem, join(directory, 'android/app'))
  );
}

async function listPackageDirectories(
  fileSystem: FileSystem,
  directory: string,
  remainingDepth: number,
): Promise<string[]> {
  const entries = await fileSystem.listDirectory(directory);
  const subdirectories = entries.filter(
    ({ kind, name }) =>
      remainingDepth > 0 &&
      kind === 'directory' &&
      !name.startsWith('.') &&
      !SKIPPED_DIRECTORY_NAMES.has(name),
  );
  const nestedPackages = await Promise.all(
    subdirectories.map(({ name }) =>
      listPackageDirectories(fileSystem, join(directory, name), remainingDepth - 1),
    ),
  );
  const hasPubspec = entries.some(({ name }) => name === 'pubspec.yaml');
  return [...(hasPubspec ? [directory] : []), ...nestedPackages.flat()];
}
