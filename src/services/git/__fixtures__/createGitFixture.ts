import { readFile } from 'node:fs/promises';

import { createGitProject } from '@dev/git/gitProjects';
import { writeFiles } from '@dev/git/repositories';
import { runGit } from '@dev/git/runProgram';
import { createTestApp } from '@dev/testing/createTestApp';

import type { GitStatus } from '../GitChanges';

export const RELATED_ONLY = { isUnrelatedAllowed: false };

/** An app with one committed project, and functions that act on that project's directory. */
export async function createGitFixture(files: Record<string, string> = { 'a.txt': 'one\n' }) {
  const app = await createTestApp();
  const project = await createGitProject(app, files);
  const directory = project.rootDirectory;

  async function getStatus(): Promise<GitStatus> {
    const status = await app.git.changes.getStatus(project);
    if (!status) throw new Error(`${directory} is not a repository`);
    return status;
  }

  return {
    app,
    git: app.git,
    project,
    directory,
    getStatus,
    runGit: (...args: string[]) => runGit(directory, ...args),
    writeFiles: (newFiles: Record<string, string | Uint8Array>) => writeFiles(directory, newFiles),
    readFile: (path: string) => readFile(`${directory}/${path}`, 'utf8'),
  };
}
