// SKELETON: the owner replaces this file and keeps these signatures working.
import type { CoreServices } from '../core/CoreServices';
import type { ProjectService } from '../projects/ProjectService';
import type { EditorService } from '../editor/EditorService';
import type { PackageService } from '../dependencies/PackageService';
import type { ComponentService } from '../toolchainComponents/ComponentService';
import type { BuildService } from '../build/BuildService';
import type { Project } from '../projects/Project';

interface Dependencies extends CoreServices {
  projects: ProjectService;
  editor: EditorService;
  packages: PackageService;
  components: ComponentService;
  builds: BuildService;
}

export class PreviewService {
  constructor(readonly dependencies: Dependencies) {}

  /** Resolves once the app runs. */
  async startPreview(project: Project, target?: 'engine' | 'web'): Promise<void> {
    throw new Error('SKELETON');
  }
  async stopPreview(): Promise<void> {}
}
