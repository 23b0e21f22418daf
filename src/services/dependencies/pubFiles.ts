import { dirname, join, resolve } from 'pathe';
import { z } from 'zod';

import type { FileSystem } from '@/platform/fileSystem';

import { isInsideDirectory, readTextIfExists } from '../core/files';
import type { Project } from '../projects/Project';
import { type Pubspec, safeParsePubspec } from '../pubspec/pubspec';
import { PubspecError } from '../pubspec/PubspecError';

const packageConfigSchema = z.object({
  generatorVersion: z.string(),
  packages: z.array(
    z.object({ name: z.string(), rootUri: z.string(), languageVersion: z.string().optional() }),
  ),
});

const packageNamesSchema = z.array(z.string()).default([]);
const packageGraphSchema = z.object({
  roots: packageNamesSchema,
  packages: z.array(
    z.object({ name: z.string(), dependencies: packageNamesSchema, devDependencies: packageNamesSchema }),
  ),
});

export type PackageGraph = z.infer<typeof packageGraphSchema>;

export interface PackageConfig {
  dartVersion: string;
  /** By package name. */
  packages: Map<string, { directory: string; languageVersion: string | null }>;
}

/** Null when the directory has no valid pubspec. */
export async function readPubspec(fileSystem: FileSystem, directory: string): Promise<Pubspec | null> {
  const text = await readTextIfExists(fileSystem, join(directory, 'pubspec.yaml'));
  const pubspec = text === null ? null : safeParsePubspec(text);
  return pubspec instanceof PubspecError ? null : pubspec;
}

/** Where pubspec.lock and .dart_tool are: the root of the app's pub workspace, or else the app's directory. */
export async function findResolutionDirectory(fileSystem: FileSystem, project: Project): Promise<string> {
  const { appDirectory, rootDirectory } = project;
  if (appDirectory === rootDirectory) return appDirectory;
  let directory = appDirectory;
  while (isInsideDirectory(rootDirectory, directory)) {
    const pubspec = await readPubspec(fileSystem, directory);
    if (pubspec && !pubspec.isWorkspaceMember) return directory;
    directory = dirname(directory);
  }
  return appDirectory;
}

export function getLockPath(resolutionDirectory: string): string {
  return join(resolutionDirectory, 'pubspec.lock');
}

export async function readLockText(fileSystem: FileSystem, project: Project): Promise<string | null> {
  return readTextIfExists(fileSystem, getLockPath(await findResolutionDirectory(fileSystem, project)));
}

/** A null `text` removes the file. */
export async function writeLockText(fileSystem: FileSystem, project: Project, text: string | null) {
  const lockPath = getLockPath(await findResolutionDirectory(fileSystem, project));
  if (text === (await readTextIfExists(fileSystem, lockPath))) return;
  await (text === null ? fileSystem.remove(lockPath) : fileSystem.writeText(lockPath, text));
}

export async function readPackageConfig(
  fileSystem: FileSystem,
  resolutionDirectory: string,
): Promise<PackageConfig | null> {
  const toolDirectory = join(resolutionDirectory, '.dart_tool');
  const config = await readGeneratedJson(
    fileSystem,
    join(toolDirectory, 'package_config.json'),
    packageConfigSchema,
  );
  if (!config) return null;
  const entries = config.packages.map(({ name, rootUri, languageVersion = null }) => {
    const directory = resolve(toolDirectory, decodeURIComponent(rootUri.replace(/^file:\/\//, '')));
    return [name, { directory, languageVersion }] as const;
  });
  return { dartVersion: config.generatorVersion, packages: new Map(entries) };
}

export function readPackageGraph(fileSystem: FileSystem, resolutionDirectory: string) {
  const path = join(resolutionDirectory, '.dart_tool', 'package_graph.json');
  return readGeneratedJson(fileSystem, path, packageGraphSchema);
}

/** Null for a missing or damaged file, which the next `pub get` writes again. */
async function readGeneratedJson<Value>(
  fileSystem: FileSystem,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await readTextIfExists(fileSystem, path);
  try {
    return schema.safeParse(JSON.parse(text ?? 'null')).data ?? null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}
