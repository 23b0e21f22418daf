import { join } from 'pathe';

import type { FileSystem } from '@/platform/fileSystem';

import { pathExists, readTextIfExists } from '../core/files';
import type { Project } from '../projects/Project';
import { readAppScripts } from './androidProject';
import type { BuildDependencies } from './BuildDependencies';

const FILE_NAME = 'key.properties';

export async function isKeyPropertiesMissing(fileSystem: FileSystem, project: Project): Promise<boolean> {
  const scripts = await readAppScripts(fileSystem, project);
  const isRead = scripts.some(({ text }) => text.includes(FILE_NAME));
  return isRead && !(await pathExists(fileSystem, join(project.appDirectory, 'android', FILE_NAME)));
}

/** Satisfies a script that requires the file, with the debug key, whose password is no secret. Never overwrites. */
export async function createKeyProperties(
  { platform, signing, events }: BuildDependencies,
  project: Project,
): Promise<void> {
  const { fileSystem } = platform;
  const path = join(project.appDirectory, 'android', FILE_NAME);
  if (await pathExists(fileSystem, path)) return;

  const ignorePath = join(project.appDirectory, 'android/.gitignore');
  const ignoreText = (await readTextIfExists(fileSystem, ignorePath)) ?? '';
  if (!/^\/?key\.properties\s*$/m.test(ignoreText)) {
    const separator = ignoreText === '' || ignoreText.endsWith('\n') ? '' : '\n';
    await fileSystem.writeText(ignorePath, `${ignoreText}${separator}${FILE_NAME}\n`);
  }

  const { keystorePath, alias, password } = await signing.getDebugKey();
  const lines = [
    '# This is the debug key. Pipit signs the result with the key chosen on the Build screen.',
    `storeFile=${keystorePath}`,
    `storePassword=${password}`,
    `keyAlias=${alias}`,
    `keyPassword=${password}`,
  ];
  await fileSystem.writeText(path, `${lines.join('\n')}\n`);
  events.emit('filesChanged', { projectId: project.id });
}
