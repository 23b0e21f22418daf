import { join } from 'pathe';

import { withStagingDirectory } from '../core/staging';
import { findFlutterApps } from '../projects/findFlutterApps';
import type { Project } from '../projects/Project';
import { gitArgs } from './gitArgs';
import { GitError } from './GitError';
import { remoteUrlSchema } from './gitInputs';
import type { GitRunner } from './GitRunner';
import { parseRemoteUrl } from './remoteUrl';
import { type TransferRunner, withProgress } from './TransferRunner';

export const CLONE_TRANSFER_KEY = 'clone';
const REPOSITORY_DIRECTORY_NAME = 'repository';

export interface CloneRequest {
  url: string;
  /** Null offers every credential for the URL's host. */
  credentialId: string | null;
  hasSubmodules: boolean;
}

/** Picks one of the results of `findFlutterApps`, or null to abandon the clone. */
type ChooseAppDirectory = (appSubdirectories: string[]) => Promise<string | null>;

/** Clones into staging, so that a failed, cancelled or interrupted clone leaves nothing. */
export class GitCloner {
  constructor(
    private readonly runner: GitRunner,
    private readonly transfers: TransferRunner,
  ) {}

  /** Null when no app was chosen. */
  async cloneProject(request: CloneRequest, chooseAppDirectory: ChooseAppDirectory): Promise<Project | null> {
    const { dependencies, records } = this.runner;
    const { credentialId } = request;
    const url = remoteUrlSchema.parse(request.url);

    return withStagingDirectory(dependencies, async (directory) => {
      await this.transfers.runTransfer(
        { key: CLONE_TRANSFER_KEY, kind: 'clone', url, directory, credentialId },
        ({ runRemoteCommand }) =>
          runRemoteCommand([...withProgress(gitArgs.clone(url, request)), REPOSITORY_DIRECTORY_NAME]),
      );

      const repositoryDirectory = join(directory, REPOSITORY_DIRECTORY_NAME);
      const appSubdirectories = await findFlutterApps(dependencies.platform.fileSystem, repositoryDirectory);
      if (appSubdirectories.length === 0) throw new GitError('noFlutterApp', `${url} has no pubspec.yaml`);
      const appSubdirectory = await chooseAppDirectory(appSubdirectories);
      if (appSubdirectory === null) return null;

      const name = parseRemoteUrl(url)?.repositoryName ?? '';
      const project = await dependencies.projects.addExternalProject(
        repositoryDirectory,
        name,
        appSubdirectory,
      );
      await records.updateRecord(project.id, { isClone: true, credentialId });
      return project;
    });
  }
}
