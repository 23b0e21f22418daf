import type { LifecycleState } from '@/platform/system';

import type { CoreServices } from '../core/CoreServices';
import type { Project } from '../projects/Project';
import { EditorSession } from './EditorSession';

/** The open files of every project. All paths are absolute. */
export class EditorService {
  private readonly sessions = new Map<string, EditorSession>();

  constructor(private readonly core: CoreServices) {
    core.events.subscribe('filesChanged', ({ projectId }) => this.sessions.get(projectId)?.checkFiles());
    core.events.subscribe('projectClosing', ({ projectId }) => this.closeSession(projectId));
    core.platform.appLifecycle.subscribe((state) => {
      this.handleLifecycleChange(state).catch((error: unknown) => {
        console.error(`The open files could not be updated for lifecycle state ${state}`, error);
      });
    });
  }

  getSession(project: Project): EditorSession {
    const session = this.sessions.get(project.id);
    if (session?.project.rootDirectory === project.rootDirectory) return session;
    const newSession = new EditorSession(this.core, project);
    this.sessions.set(project.id, newSession);
    return newSession;
  }

  /** Restores the stored tabs and drafts, or opens the app's lib/main.dart when there are none. */
  openProject(project: Project): Promise<void> {
    return this.getSession(project).openInitialTabs();
  }

  /** Opens a tab, makes it active and, with `lineNumber`, moves the cursor there. Both numbers are 1-based. */
  openFile(project: Project, path: string, lineNumber?: number, columnNumber?: number): Promise<void> {
    return this.getSession(project).openFile(path, lineNumber, columnNumber);
  }

  /** Saves every dirty buffer and stored draft. Rejects when one cannot be saved. */
  saveAll(project: Project): Promise<void> {
    return this.getSession(project).saveAll();
  }

  /** The unsaved text when there is any, else the file's. Line endings and BOM are as on disk. */
  readFile(project: Project, path: string): Promise<string> {
    return this.getSession(project).readFile(path);
  }

  /** Applies `transform` to what `readFile` returns, saves the result, updates an open tab and emits `fileSaved`. */
  editFile(project: Project, path: string, transform: (text: string) => string): Promise<void> {
    return this.getSession(project).editFile(path, transform);
  }

  /** A file or directory was renamed or moved: its tabs and drafts follow. Call it before `filesChanged`. */
  handlePathMoved(project: Project, sourcePath: string, targetPath: string): Promise<void> {
    return this.getSession(project).moveTabs(sourcePath, targetPath);
  }

  /** The user deleted a file or directory: its tabs close. */
  handlePathDeleted(project: Project, path: string): Promise<void> {
    return this.getSession(project).closeTabs(path);
  }

  private async closeSession(projectId: string): Promise<void> {
    await this.sessions.get(projectId)?.closeSession();
    this.sessions.delete(projectId);
  }

  /** Android has no recursive file watcher, and may kill the app at any time in the background. */
  private async handleLifecycleChange(state: LifecycleState): Promise<void> {
    const sessions = [...this.sessions.values()];
    await Promise.all(
      sessions.map((session) => (state === 'foreground' ? session.checkFiles() : session.storeTabs())),
    );
  }
}
