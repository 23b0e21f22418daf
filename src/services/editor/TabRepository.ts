import type { Text } from '@codemirror/state';
import { Mutex } from 'async-mutex';
import { and, asc, eq } from 'drizzle-orm';
import { join, relative } from 'pathe';

import type { CoreServices } from '../core/CoreServices';
import type { Project } from '../projects/Project';
import { OpenFile } from './OpenFile';
import { openFilesTable } from './schema';

type Row = typeof openFilesTable.$inferSelect;

export interface TabList {
  files: OpenFile[];
  activeFile: OpenFile | null;
}

/** What a row held when it was last written, so that unchanged drafts are not written again. */
interface StoredRow {
  layoutKey: string;
  draftText: Text | null;
  draftBaseText: string | null;
}

/** Stores one project's tabs, cursor lines and drafts. */
export class TabRepository {
  private readonly storedRows = new Map<string, StoredRow | null>();
  private readonly writeMutex = new Mutex();

  constructor(
    private readonly core: CoreServices,
    private readonly project: Project,
  ) {}

  /** Leaves out clean tabs whose files no longer exist. */
  async loadTabs(): Promise<TabList> {
    const rows = await this.core.database
      .select()
      .from(openFilesTable)
      .where(eq(openFilesTable.projectId, this.project.id))
      .orderBy(asc(openFilesTable.tabIndex));
    const loadedFiles = await Promise.all(rows.map((row) => this.loadFile(row)));
    for (const { path } of rows) this.storedRows.set(path, null);

    const files = loadedFiles.filter((file) => file !== null);
    return { files, activeFile: loadedFiles[rows.findIndex((row) => row.isActive)] ?? files[0] ?? null };
  }

  /** Writes before it deletes, so that an app kill in between cannot lose the draft of a moved file. */
  async storeTabs({ files, activeFile }: TabList): Promise<void> {
    await this.writeMutex.runExclusive(async () => {
      const closedPaths = new Set(this.storedRows.keys());
      for (const [tabIndex, file] of files.entries()) {
        const path = relative(this.project.rootDirectory, file.path);
        closedPaths.delete(path);
        await this.storeFile(file, { path, tabIndex, isActive: file === activeFile });
      }
      for (const path of closedPaths) await this.deleteRow(path);
    });
  }

  private async loadFile({ path, cursorLine, draftText, draftBaseText }: Row): Promise<OpenFile | null> {
    const { fileSystem } = this.core.platform;
    const absolutePath = join(this.project.rootDirectory, path);
    const hasDraft = draftText !== null && draftBaseText !== null;
    const file = hasDraft
      ? OpenFile.createFromDraft(fileSystem, absolutePath, draftBaseText, draftText)
      : await OpenFile.readFromDisk(fileSystem, absolutePath);
    if (hasDraft) await file?.checkDisk();
    file?.buffer?.moveCursor(cursorLine);
    return file;
  }

  private async storeFile(file: OpenFile, tab: Pick<Row, 'path' | 'tabIndex' | 'isActive'>): Promise<void> {
    const draft = file.isDirty() ? file.buffer : null;
    const layout = { ...tab, cursorLine: file.buffer?.getCursorLine() ?? 1 };
    const current = {
      layoutKey: JSON.stringify(layout),
      draftText: draft?.text ?? null,
      draftBaseText: draft?.diskText ?? null,
    };
    const stored = this.storedRows.get(tab.path);
    const isTextStored = stored?.draftText === current.draftText;
    const isBaseStored = stored?.draftBaseText === current.draftBaseText;
    if (isTextStored && isBaseStored && stored.layoutKey === current.layoutKey) return;

    const changes = {
      ...layout,
      ...(!isTextStored && { draftText: draft?.getFileText() ?? null }),
      ...(!isBaseStored && { draftBaseText: current.draftBaseText }),
    };
    const { database } = this.core;
    await (this.storedRows.has(tab.path)
      ? database.update(openFilesTable).set(changes).where(this.matchRow(tab.path))
      : database.insert(openFilesTable).values({ ...changes, projectId: this.project.id }));
    this.storedRows.set(tab.path, current);
  }

  private async deleteRow(path: string): Promise<void> {
    await this.core.database.delete(openFilesTable).where(this.matchRow(path));
    this.storedRows.delete(path);
  }

  private matchRow(path: string) {
    return and(eq(openFilesTable.projectId, this.project.id), eq(openFilesTable.path, path));
  }
}
