import { join } from 'node:path';

import type { Services } from '@/createServices';
import type { Project } from '@/services/projects/Project';

import { createProjectWithFiles } from '../testing/testProjects';
import { commitFiles, createBareRepository } from './repositories';
import { runGit } from './runProgram';

export const TEST_IDENTITY = { name: 'Test User', email: 'user@example.com' };

/** A trusted project whose `main` has one commit with `files`. The commit author is set. */
export async function createGitProject(services: Services, files: Record<string, string>): Promise<Project> {
  const project = await createProjectWithFiles(services, {});
  await services.git.initializeRepository(project.rootDirectory);
  await commitFiles(project.rootDirectory, files, 'Initial commit');
  await services.git.changes.setIdentity(TEST_IDENTITY);
  return project;
}

/** Gives the project an `origin` on the local disk, which `main` tracks. */
export async function addLocalRemote({ platform }: Services, project: Project) {
  const remote = { name: 'origin', url: join(platform.config.cacheDirectory, 'origin.git') };
  await createBareRepository(remote.url);
  await runGit(project.rootDirectory, 'remote', 'add', remote.name, remote.url);
  await runGit(project.rootDirectory, 'push', '--set-upstream', remote.name, 'main');
  return remote;
}

/** Commits `files` on a new branch and returns to `main`. */
export async function commitOnBranch(
  project: Project,
  branchName: string,
  files: Record<string, string>,
): Promise<void> {
  await runGit(project.rootDirectory, 'switch', '--create', branchName);
  await commitFiles(project.rootDirectory, files, `Work on ${branchName}`);
  await runGit(project.rootDirectory, 'switch', 'main');
}
