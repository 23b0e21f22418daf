// SKELETON: the owner replaces this file and keeps these signatures working.
import type { CoreServices } from '../core/CoreServices';
import type { ProjectService } from '../projects/ProjectService';
import type { ProjectSearch } from '../projects/ProjectSearch';
import type { EditorService } from '../editor/EditorService';
import type { AnalysisService } from '../analysis/AnalysisService';
import type { PackageService } from '../dependencies/PackageService';
import type { CredentialService } from '../credentials/CredentialService';
import type { PreviewService } from '../preview/PreviewService';

interface Dependencies extends CoreServices {
  projects: ProjectService;
  search: ProjectSearch;
  editor: EditorService;
  analysis: AnalysisService;
  packages: PackageService;
  credentials: CredentialService;
  preview: PreviewService;
}

export class AgentService {
  constructor(readonly dependencies: Dependencies) {}

  async initialize(): Promise<void> {}
}
