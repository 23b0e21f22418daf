import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Services } from '@/createServices';
import type { Project } from '@/services/projects/Project';
import { setDependencyConstraint } from '@/services/pubspec/editPubspec';
import { getManifestPath } from '@/services/pubspec/getManifestPath';

import { seedPubCache } from '../tools/seedPubCache';
import { createTestProject } from './testProjects';

/** Read as Latin-1, so that equal strings mean equal bytes. */
export async function readPubFiles(project: Project, lockDirectory = project.appDirectory) {
  return {
    manifest: await readFile(getManifestPath(project), 'latin1'),
    lock: await readFile(join(lockDirectory, 'pubspec.lock'), 'latin1'),
  };
}

/** Waits for the automatic resolving that has been scheduled so far. */
export function waitForPackages({ packages }: Services, project: Project): Promise<void> {
  return packages.withPackageLock(project, () => Promise.resolve());
}

/** Saves these runtime constraints as the editor would, and waits until they are resolved. */
export async function saveConstraints(
  services: Services,
  project: Project,
  constraints: Record<string, string>,
) {
  await services.editor.editFile(project, getManifestPath(project), (manifest) =>
    Object.entries(constraints).reduce(
      (text, [name, constraint]) => setDependencyConstraint(text, 'dependencies', name, constraint),
      manifest,
    ),
  );
  await waitForPackages(services, project);
}

/** A project that is locked at `versions`, with caret constraints on them. Needs the Dart SDK. */
export async function createOutdatedProject(
  services: Services,
  versions: Record<string, string>,
  name?: string,
) {
  const project = await createTestProject(services, name);
  await saveConstraints(services, project, versions);
  const caretEntries = Object.entries(versions).map(
    ([packageName, version]) => [packageName, `^${version}`] as const,
  );
  await saveConstraints(services, project, Object.fromEntries(caretEntries));
  return project;
}

/** Puts fixture packages, each given as `name-version`, into the pub cache. */
export function cachePackages({ platform }: Services, packageIds: string[]): Promise<void> {
  const packages = packageIds.map((id) => {
    const [name = '', version = ''] = id.split('-');
    return { name, version };
  });
  return seedPubCache(platform.toolchain.layout.pubCacheDirectory, platform.config.registryUrl, packages);
}

/** The text of a lock file with these hosted packages, each given as `name-version`. */
export function createLockText(
  { platform }: Services,
  packageIds: string[],
  dependency = 'direct main',
): string {
  const entries = packageIds.map((id) => {
    const [name = '', version = ''] = id.split('-');
    const description = `      name: ${name}\n      url: "${platform.config.registryUrl}"\n`;
    return `  ${name}:\n    dependency: "${dependency}"\n    description:\n${description}    source: hosted\n    version: "${version}"\n`;
  });
  return `packages:\n${entries.join('')}`;
}
