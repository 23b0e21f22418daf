import { Mutex } from 'async-mutex';
import { join } from 'pathe';

import type { CoreServices } from '../core/CoreServices';
import { isInsideDirectory } from '../core/files';
import type { Project } from '../projects/Project';
import { EditorError } from './EditorError';
import { OpenFile } from './OpenFile';
import { TabRepository } from './TabRepository';
import { TabSet } from './TabSet';

/** The longest time for which an edit exists only in memory. */
const STORE_INTERVAL_MS = 400;

/** One project's open files. All paths are absolute. */
export class EditorSession {
  readonly id: string;
  readonly store: TabSet['store'];
  private readonly tabs: TabSet;
  private readonly repository: TabRepository;
  private readonly mutex = new Mutex();
  private storeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly core: CoreServices,
    readonly project: Project,
  ) {
    this.id = core.platform.random.createUuid();
    this.tabs = new TabSet(project.rootDirectory);
    this.store = this.tabs.store;
    this.repository = new TabRepository(core, project);
    this.tabs.changes.subscribe(() => {
      this.storeTimer ??= setTimeout(() => {
        // The text is still in memory, and the next change tries again.
        this.storeTabs().catch((error: unknown) => console.error('The drafts could not be stored', error));
      }, STORE_INTERVAL_MS);
    });
  }

  /** Restores the tabs, and opens the app's lib/main.dart when there are none. */
  openInitialTabs(): Promise<void> {
    return this.runOperation(async () => {
      if (this.tabs.files.length > 0) return this.checkEachFile(this.tabs.files);
      const file = await this.readOpenFile(join(this.project.appDirectory, 'lib/main.dart'));
      if (file) this.tabs.activateFile(file);
    });
  }

  openFile(path: string, lineNumber?: number, columnNumber?: number): Promise<void> {
    return this.runOperation(async () => {
      await this.checkEachFile(this.tabs.files.filter((file) => file.path === path));
      const file = this.tabs.findFile(path) ?? (await this.readOpenFile(path));
      if (!file) throw new EditorError('fileNotFound', `No file is at ${path}`, path);
      this.tabs.activateFile(file);
      this.tabs.publishState();
      if (lineNumber !== undefined) file.buffer?.moveCursor(lineNumber, columnNumber);
    });
  }

  /** Switches to an open tab at once, without waiting for the disk. */
  activateTab(path: string): void {
    const file = this.tabs.findFile(path);
    if (!file) return;
    this.tabs.activateFile(file);
    this.tabs.publishState();
  }

  /** Closes the tabs at or under `path` and discards their unsaved edits. */
  async closeTabs(path: string): Promise<void> {
    await this.runOperation(() => {
      for (const file of this.findFilesUnder(path)) this.tabs.removeFile(file);
    });
    await this.storeTabs();
  }

  async moveTabs(sourcePath: string, targetPath: string): Promise<void> {
    await this.runOperation(() => {
      for (const file of this.findFilesUnder(sourcePath)) {
        const path = targetPath + file.path.slice(sourcePath.length);
        const staleFile = this.tabs.findFile(path);
        // A deleted file's draft can still occupy the target. Both tabs then stay, each with its conflict.
        if (staleFile?.isDirty()) continue;
        if (staleFile) this.tabs.removeFile(staleFile);
        file.path = path;
      }
    });
    await this.storeTabs();
  }

  saveFile(path: string): Promise<void> {
    return this.runFileOperation(path, async (file) => {
      if (await file.saveChanges()) this.emitFileSaved(path);
    });
  }

  /** Tries every dirty file, then rejects with the first failure. */
  async saveAll(): Promise<void> {
    const dirtyFiles = await this.runOperation(() => this.tabs.files.filter((file) => file.isDirty()));
    const saves = dirtyFiles.map(({ path }) => this.saveFile(path));
    await Promise.allSettled(saves);
    await Promise.all(saves);
  }

  /** Resolves a conflict in favour of the unsaved edits. */
  overwriteFile(path: string): Promise<void> {
    return this.runFileOperation(path, async (file) => {
      if (await file.overwriteDisk()) this.emitFileSaved(path);
    });
  }

  /** Resolves a conflict in favour of the disk. */
  revertFile(path: string): Promise<void> {
    return this.runFileOperation(path, async (file) => {
      if (!(await file.revertToDisk())) this.tabs.removeFile(file);
    });
  }

  readFile(path: string): Promise<string> {
    return this.runOperation(() => this.readCurrentText(path));
  }

  editFile(path: string, transform: (text: string) => string): Promise<void> {
    return this.runOperation(async () => {
      const file = this.tabs.findFile(path);
      await file?.assertNoConflict();
      const fileText = transform(await this.readCurrentText(path));
      await (file?.buffer
        ? file.writeFileText(fileText)
        : this.core.platform.fileSystem.writeText(path, fileText));
      this.emitFileSaved(path);
    });
  }

  /** Compares every open file with the disk. */
  checkFiles(): Promise<void> {
    return this.runOperation(() => this.checkEachFile(this.tabs.files));
  }

  async storeTabs(): Promise<void> {
    clearTimeout(this.storeTimer);
    this.storeTimer = undefined;
    if (this.store.getState().isRestored) await this.repository.storeTabs(this.tabs);
  }

  /** Waits for running operations and stores the drafts. */
  async closeSession(): Promise<void> {
    await this.mutex.runExclusive(() => this.storeTabs());
  }

  /** Every operation waits for the stored tabs, so none can see or write a tab that has not loaded. */
  private runOperation<Result>(operation: () => Promise<Result> | Result): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (!this.store.getState().isRestored) this.tabs.restoreTabs(await this.repository.loadTabs());
      try {
        return await operation();
      } finally {
        this.tabs.publishState();
      }
    });
  }

  private runFileOperation(path: string, operation: (file: OpenFile) => Promise<void>): Promise<void> {
    return this.runOperation(async () => {
      const file = this.tabs.findFile(path);
      if (file) await operation(file);
    });
  }

  private async checkEachFile(files: OpenFile[]): Promise<void> {
    await Promise.all(
      files.map(async (file) => {
        if (!(await file.checkDisk())) this.tabs.removeFile(file);
      }),
    );
  }

  /** A clean buffer can be older than the file, so only unsaved text comes from memory. */
  private async readCurrentText(path: string): Promise<string> {
    const buffer = this.tabs.findFile(path)?.buffer;
    return buffer?.isDirty() ? buffer.getFileText() : this.core.platform.fileSystem.readText(path);
  }

  private findFilesUnder(path: string): OpenFile[] {
    return this.tabs.files.filter((file) => isInsideDirectory(path, file.path));
  }

  private readOpenFile(path: string): Promise<OpenFile | null> {
    return OpenFile.readFromDisk(this.core.platform.fileSystem, path);
  }

  private emitFileSaved(path: string): void {
    this.core.events.emit('fileSaved', { projectId: this.project.id, path });
  }
}
