import { createStore } from 'zustand/vanilla';

import { Emitter, type Unsubscribe } from '@/utils/Emitter';

import { isInsideDirectory } from '../core/files';
import type { Conflict, OpenFile, TabContent } from './OpenFile';
import type { TabList } from './TabRepository';

export interface EditorTab {
  /** Absolute. */
  path: string;
  content: TabContent;
  /** True for SDK and package files. */
  isReadOnly: boolean;
  isDirty: boolean;
  conflict: Conflict | null;
  saveError: unknown;
}

export interface TabsState {
  /** False until the stored tabs and drafts have loaded. */
  isRestored: boolean;
  tabs: EditorTab[];
  activeTab: EditorTab | null;
}

/** The ordered open files of a project, and the immutable snapshot of them that the UI renders. */
export class TabSet implements TabList {
  readonly store = createStore<TabsState>(() => ({ isRestored: false, tabs: [], activeTab: null }));
  /** Fires for every change that is worth storing, including edits and cursor moves. */
  readonly changes = new Emitter<null>();
  files: OpenFile[] = [];
  activeFile: OpenFile | null = null;
  private bufferSubscriptions: Unsubscribe[] = [];

  constructor(private readonly rootDirectory: string) {}

  restoreTabs({ files, activeFile }: TabList): void {
    this.files = files;
    this.activeFile = activeFile;
  }

  findFile(path: string): OpenFile | undefined {
    return this.files.find((file) => file.path === path);
  }

  activateFile(file: OpenFile): void {
    if (!this.files.includes(file)) this.files = [...this.files, file];
    this.activeFile = file;
  }

  /** When the active file goes, its right neighbour takes over, or else its left one. */
  removeFile(file: OpenFile): void {
    const index = this.files.indexOf(file);
    this.files = this.files.filter((other) => other !== file);
    if (this.activeFile === file) this.activeFile = this.files[index] ?? this.files.at(-1) ?? null;
  }

  /** Call after changing the files or their state. */
  publishState(): void {
    const tabs = this.files.map((file) => this.createTab(file));
    for (const unsubscribe of this.bufferSubscriptions) unsubscribe();
    this.bufferSubscriptions = tabs.flatMap(({ content, isDirty }) => {
      if (content.kind !== 'text') return [];
      // A keystroke re-renders the UI only when it flips the dirty mark.
      return content.buffer.events.subscribe(() =>
        content.buffer.isDirty() === isDirty ? this.changes.emit(null) : this.publishState(),
      );
    });
    const activeTab = tabs.find(({ path }) => path === this.activeFile?.path) ?? null;
    this.store.setState({ isRestored: true, tabs, activeTab });
    this.changes.emit(null);
  }

  private createTab(file: OpenFile): EditorTab {
    const { path, content, conflict, saveError } = file;
    const isReadOnly = !isInsideDirectory(this.rootDirectory, path);
    return { path, content, conflict, saveError, isReadOnly, isDirty: file.isDirty() };
  }
}
