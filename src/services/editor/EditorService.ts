// SKELETON: the owner replaces this file and keeps these signatures working.
import type { CoreServices } from '../core/CoreServices';
import type { ProjectService } from '../projects/ProjectService';
import type { Project } from '../projects/Project';

interface Dependencies extends CoreServices {
  projects: ProjectService;
}

export class EditorService {
  constructor(readonly dependencies: Dependencies) {}

  /** Opens a tab, makes it active and, with `lineNumber` (1-based), moves the cursor there. `path` is absolute. */
  async openFile(project: Project, path: string, lineNumber?: number): Promise<void> {}
  /** Restores the stored tabs and drafts, or opens the app's lib/main.dart the first time. The workspace calls it on mount. */
  async openProject(project: Project): Promise<void> {}
  /** Saves every dirty buffer and stored draft. Rejects when one cannot be saved. */
  async saveAll(project: Project): Promise<void> {}
  /** The open buffer's text when there is one, else the file's. Line endings and BOM are as on disk. */
  async readFile(project: Project, path: string): Promise<string> {
    return this.dependencies.platform.fileSystem.readText(path);
  }
  /** Applies `transform` to what `readFile` returns, saves the result, updates an open tab and emits `fileSaved`. */
  async editFile(project: Project, path: string, transform: (text: string) => string): Promise<void> {
    await this.dependencies.platform.fileSystem.writeText(
      path,
      transform(await this.readFile(project, path)),
    );
    this.dependencies.events.emit('fileSaved', { projectId: project.id, path });
  }
  /** A file or directory was renamed or moved: its tabs and drafts follow. */
  async handlePathMoved(project: Project, sourcePath: string, targetPath: string): Promise<void> {}
  /** The user deleted a file or directory: its tabs close. */
  async handlePathDeleted(project: Project, path: string): Promise<void> {}
}
