import { join, relative, resolve } from 'pathe';

import type { FileSystem } from '@/platform/fileSystem';

import { isInsideDirectory, pathExists } from '../core/files';
import type { Project } from '../projects/Project';
import { parseFlavors } from './flavors';
import { findTermsAfter, listAllStatements, parseGradleScript } from './gradleSyntax';

export interface ProjectFile {
  /** Relative to the app directory. */
  path: string;
  text: string;
}

const ROOT_DIRECTORY_PREFIX = /^\$\{?(?:project\.)?(?:rootDir|rootProject\.(?:projectDir|rootDir))\}?/;
const MODULE_DIRECTORY_PREFIX = /^\$\{?(?:project\.)?projectDir\}?/;

/** Null when the file is missing. Invalid bytes are replaced, as Gradle does with a Latin-1 comment. */
export async function readProjectFile(
  fileSystem: FileSystem,
  project: Project,
  path: string,
): Promise<ProjectFile | null> {
  const absolutePath = resolve(project.appDirectory, path);
  if (!isInsideDirectory(project.rootDirectory, absolutePath)) return null;
  const stat = await fileSystem.getStat(absolutePath);
  if (!stat || stat.kind === 'directory') return null;
  const text = new TextDecoder().decode(await fileSystem.readBytes(absolutePath));
  return { path: relative(project.appDirectory, absolutePath), text };
}

/** Reads `path`, or its Kotlin DSL form. Gradle prefers the Groovy script when both exist. */
export async function readGradleScript(
  fileSystem: FileSystem,
  project: Project,
  path: string,
): Promise<ProjectFile | null> {
  return (
    (await readProjectFile(fileSystem, project, path)) ?? readProjectFile(fileSystem, project, `${path}.kts`)
  );
}

/** The app module's build script, followed by the project's own scripts that it applies. */
export async function readAppScripts(fileSystem: FileSystem, project: Project): Promise<ProjectFile[]> {
  const buildScript = await readGradleScript(fileSystem, project, 'android/app/build.gradle');
  const scripts = buildScript ? [buildScript] : [];
  // The loop also visits the scripts that it appends.
  for (const { text } of scripts) {
    for (const path of listAppliedPaths(text)) {
      const script = await readProjectFile(fileSystem, project, path);
      if (script && !scripts.some((other) => other.path === script.path)) scripts.push(script);
    }
  }
  return scripts;
}

function listAppliedPaths(script: string): string[] {
  return listAllStatements(parseGradleScript(script)).flatMap((statement) => {
    const terms = findTermsAfter(statement, ['from']) ?? [];
    const path = terms.find(({ kind, text }) => kind === 'string' && /\.gradle(\.kts)?$/.test(text))?.text;
    if (path === undefined) return [];
    const isFromRoot = ROOT_DIRECTORY_PREFIX.test(path) || terms[0]?.text === 'rootProject';
    const relativePath = path.replace(ROOT_DIRECTORY_PREFIX, '.').replace(MODULE_DIRECTORY_PREFIX, '.');
    return join(isFromRoot ? 'android' : 'android/app', relativePath);
  });
}

export async function listFlavors(fileSystem: FileSystem, project: Project): Promise<string[]> {
  return parseFlavors((await readAppScripts(fileSystem, project)).map(({ text }) => text));
}

/** The project's `lib/main*.dart` files, sorted. */
export async function listEntryFiles(fileSystem: FileSystem, project: Project): Promise<string[]> {
  const libDirectory = join(project.appDirectory, 'lib');
  if (!(await pathExists(fileSystem, libDirectory))) return [];
  return (await fileSystem.listDirectory(libDirectory))
    .filter(({ name }) => /^main[^.]*\.dart$/.test(name))
    .map(({ name }) => `lib/${name}`)
    .sort();
}

/** The 1-based number of the line that holds the first match. */
export function findLineNumber(text: string, pattern: RegExp): number {
  return text.slice(0, Math.max(0, text.search(pattern))).split('\n').length;
}
