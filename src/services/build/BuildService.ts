// SKELETON: the owner replaces this file and keeps these signatures working.
import type { CoreServices } from '../core/CoreServices';
import type { ProjectService } from '../projects/ProjectService';
import type { EditorService } from '../editor/EditorService';
import type { AnalysisService } from '../analysis/AnalysisService';
import type { PackageService } from '../dependencies/PackageService';
import type { GitService } from '../git/GitService';
import type { SigningService } from '../signing/SigningService';
import type { Project } from '../projects/Project';

interface Dependencies extends CoreServices {
  projects: ProjectService;
  editor: EditorService;
  analysis: AnalysisService;
  packages: PackageService;
  git: GitService;
  signing: SigningService;
}

export class BuildService {
  constructor(readonly dependencies: Dependencies) {}

  async initialize(): Promise<void> {}
  /** What the Build form remembers for the project, which Preview uses too. `entryFile` is relative to the app directory. */
  async getRunOptions(
    project: Project,
  ): Promise<{ flavor: string | null; entryFile: string; dartDefines: string[] }> {
    return { flavor: null, entryFile: 'lib/main.dart', dartDefines: [] };
  }
  /** Whether a build is queued or running. */
  hasActiveBuild(): boolean {
    return false;
  }
}
