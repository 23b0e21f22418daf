// SKELETON: the owner replaces this file and keeps these signatures working.
import type { CoreServices } from '../core/CoreServices';
import type { ProjectService } from '../projects/ProjectService';
import type { EditorService } from '../editor/EditorService';
import type { CredentialService } from '../credentials/CredentialService';
import type { Project } from '../projects/Project';

export interface GitSummary {
  /** Null when HEAD is detached. */ branchName: string | null;
  changeCount: number;
  /** Null before the first commit. */ headCommit: { hash: string; subject: string } | null;
}

interface Dependencies extends CoreServices {
  projects: ProjectService;
  editor: EditorService;
  credentials: CredentialService;
}

export class GitService {
  constructor(readonly dependencies: Dependencies) {}

  async initializeRepository(directory: string): Promise<void> {
    await this.dependencies.processes.runCommand({
      tool: 'git',
      args: ['init', '-b', 'main'],
      workingDirectory: directory,
    });
  }
  /** Reads .git/HEAD and starts no process. A short hash when detached; null when not a repository. */
  async getBranchName(project: Project): Promise<string | null> {
    return 'main';
  }
  /** Null when not a repository. */
  async getSummary(project: Project): Promise<GitSummary | null> {
    return null;
  }
}
