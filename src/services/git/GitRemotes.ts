import type { Project } from '../projects/Project';
import { gitArgs } from './gitArgs';
import { type Remote, remoteSchema, remoteUrlSchema } from './gitInputs';
import type { GitRunner } from './GitRunner';
import { removeUserInfo } from './remoteUrl';

export const DEFAULT_REMOTE_NAME = 'origin';

export class GitRemotes {
  constructor(private readonly runner: GitRunner) {}

  /** The URLs are safe to show: a login that an imported repository has in one is left out. */
  async listRemotes(project: Project): Promise<Remote[]> {
    const { stdout } = await this.runner.runRead(project, [
      'config',
      '-z',
      '--get-regexp',
      '^remote\\..+\\.url$',
    ]);
    const remotes = [...stdout.matchAll(/remote\.(.+)\.url\n([^\0]*)\0/g)].map(([, name = '', url = '']) => ({
      name,
      url: removeUserInfo(url),
    }));
    // A remote may have further URLs, which only pushes use.
    return remotes.filter(({ name }, index) => remotes.findIndex((other) => other.name === name) === index);
  }

  async addRemote(project: Project, remote: Remote): Promise<void> {
    await this.changeRemotes(project, gitArgs.addRemote(remoteSchema.parse(remote)));
  }

  async setRemoteUrl(project: Project, { name, url }: Remote): Promise<void> {
    await this.changeRemotes(project, gitArgs.setRemoteUrl({ name, url: remoteUrlSchema.parse(url) }));
  }

  async removeRemote(project: Project, name: string): Promise<void> {
    await this.changeRemotes(project, gitArgs.removeRemote(name));
  }

  private changeRemotes(project: Project, args: string[]): Promise<string> {
    return this.runner.changeRepository(project, () => this.runner.runChange(project, args));
  }
}

export function findUpstreamRemote(remotes: Remote[], upstream: string | null): Remote | undefined {
  return remotes.find(({ name }) => upstream?.startsWith(`${name}/`));
}

/** The upstream's remote, else `origin`, else the first. */
export function findDefaultRemote(remotes: Remote[], upstream: string | null): Remote | undefined {
  return (
    findUpstreamRemote(remotes, upstream) ??
    remotes.find(({ name }) => name === DEFAULT_REMOTE_NAME) ??
    remotes[0]
  );
}
