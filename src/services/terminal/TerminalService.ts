// SKELETON: the owner replaces this file and keeps these signatures working.
import type { CoreServices } from '../core/CoreServices';
import type { ProjectService } from '../projects/ProjectService';
import type { EditorService } from '../editor/EditorService';
import type { PackageService } from '../dependencies/PackageService';
import type { CredentialService } from '../credentials/CredentialService';

interface Dependencies extends CoreServices {
  projects: ProjectService;
  editor: EditorService;
  packages: PackageService;
  credentials: CredentialService;
}

export class TerminalService {
  constructor(readonly dependencies: Dependencies) {}
}
