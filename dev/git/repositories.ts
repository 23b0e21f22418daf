import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { runGit } from './runProgram';

type Files = Record<string, string | Uint8Array>;

export const FLUTTER_APP_FILES = {
  'pubspec.yaml': 'name: remote_app\nenvironment:\n  sdk: ^3.0.0\n',
  'lib/main.dart': 'void main() {}\n',
};

export async function writeFiles(directory: string, files: Files): Promise<void> {
  for (const [relativePath, content] of Object.entries(files)) {
    await mkdir(dirname(join(directory, relativePath)), { recursive: true });
    await writeFile(join(directory, relativePath), content);
  }
}

/** Writes `files` and commits every change in the working tree. */
export async function commitFiles(directory: string, files: Files, message = 'Update files'): Promise<void> {
  await writeFiles(directory, files);
  await runGit(directory, 'add', '--all');
  await runGit(directory, 'commit', '--allow-empty', '--message', message);
}

/** Creates a bare repository whose `main` has one commit with `files`, or no commit without them. */
export async function createBareRepository(repositoryPath: string, files?: Files): Promise<void> {
  await mkdir(repositoryPath, { recursive: true });
  await runGit(repositoryPath, 'init', '--bare', '--initial-branch=main');
  if (files) await pushFiles(repositoryPath, files, 'Initial commit');
}

/** Adds a commit to a bare repository's `main`, as a teammate on another machine would. */
export function pushFiles(repositoryPath: string, files: Files, message?: string): Promise<void> {
  return pushChange(repositoryPath, (directory) => commitFiles(directory, files, message));
}

/** Runs `makeCommits` in a temporary clone of a bare repository, then pushes to its `main`. */
export async function pushChange(
  repositoryPath: string,
  makeCommits: (directory: string) => Promise<void>,
): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'pipit-clone-'));
  try {
    await runGit(directory, 'clone', repositoryPath, '.');
    await makeCommits(directory);
    await runGit(directory, 'push', 'origin', 'HEAD:refs/heads/main');
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
