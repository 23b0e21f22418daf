import type { AnalysisService } from '../analysis/AnalysisService';
import type { CoreServices } from '../core/CoreServices';
import type { PackageService } from '../dependencies/PackageService';
import type { EditorService } from '../editor/EditorService';
import type { GitService } from '../git/GitService';
import type { ProjectService } from '../projects/ProjectService';
import type { SigningService } from '../signing/SigningService';

export interface BuildDependencies extends CoreServices {
  projects: ProjectService;
  editor: EditorService;
  analysis: AnalysisService;
  packages: PackageService;
  git: GitService;
  signing: SigningService;
}
