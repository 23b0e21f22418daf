import type { FileSystem } from '@/platform/fileSystem';

import { EditorError } from './EditorError';
import {
  type FileContent,
  type ImageContent,
  readFileContent,
  type UnsupportedContent,
} from './readFileContent';
import { TextBuffer } from './TextBuffer';
import { computeChanges, parseFileText } from './textFormat';

export type TabContent = { kind: 'text'; buffer: TextBuffer } | ImageContent | UnsupportedContent;

/** What happened on disk to a file that has unsaved edits. */
export type Conflict = 'changed' | 'deleted';

/** A tab's content and its relation to the file on disk. The session serializes calls to its async methods. */
export class OpenFile {
  conflict: Conflict | null = null;
  /** Why the last write failed. Null after a successful one. */
  saveError: unknown = null;

  private constructor(
    private readonly fileSystem: FileSystem,
    public path: string,
    public content: TabContent,
  ) {}

  /** Null when no file is at `path`. */
  static async readFromDisk(fileSystem: FileSystem, path: string): Promise<OpenFile | null> {
    const content = await readFileContent(fileSystem, path);
    return content && new OpenFile(fileSystem, path, createTabContent(content));
  }

  static createFromDraft(fileSystem: FileSystem, path: string, baseText: string, text: string): OpenFile {
    const buffer = new TextBuffer(baseText);
    buffer.setFileText(text);
    return new OpenFile(fileSystem, path, { kind: 'text', buffer });
  }

  get buffer(): TextBuffer | null {
    return this.content.kind === 'text' ? this.content.buffer : null;
  }

  isDirty(): boolean {
    return this.buffer?.isDirty() ?? false;
  }

  /** Reloads a clean file, or records a conflict for a dirty one. False when a clean file no longer exists. */
  async checkDisk(): Promise<boolean> {
    const content = await readFileContent(this.fileSystem, this.path);
    const { buffer } = this;
    const diskText = content?.kind === 'text' ? content.fileText : null;
    this.conflict = null;
    if (buffer && diskText === buffer.diskText) return true;
    if (!buffer?.isDirty() || diskText === buffer.getFileText()) return this.loadContent(content);
    this.conflict = content ? 'changed' : 'deleted';
    return true;
  }

  /** Drops the unsaved edits. False when the file no longer exists. */
  async revertToDisk(): Promise<boolean> {
    return this.loadContent(await readFileContent(this.fileSystem, this.path));
  }

  /** Writes unsaved edits unless the file has changed on disk. Returns whether it wrote. */
  async saveChanges(): Promise<boolean> {
    await this.assertNoConflict();
    return this.isDirty() && this.overwriteDisk();
  }

  /** Writes the buffer over whatever is on disk. Returns whether it wrote. */
  async overwriteDisk(): Promise<boolean> {
    const { buffer } = this;
    if (!buffer) return false;
    const { text } = buffer;
    const fileText = buffer.getFileText();
    try {
      await this.fileSystem.writeText(this.path, fileText);
    } catch (error) {
      this.saveError = error;
      throw error;
    }
    // Not `markSynchronized`: parsing the text again would delay the hot reload.
    buffer.markSaved(text, fileText);
    this.clearProblems();
    return true;
  }

  /** Writes `fileText` and then shows it, so that a failed write leaves the buffer as it was. */
  async writeFileText(fileText: string): Promise<void> {
    await this.buffer?.applyAsyncChanges(async (text) => {
      await this.fileSystem.writeText(this.path, fileText);
      return computeChanges(text, parseFileText(fileText).text);
    });
    this.markSynchronized(fileText);
  }

  async assertNoConflict(): Promise<void> {
    await this.checkDisk();
    if (this.conflict) {
      throw new EditorError('fileChanged', `${this.path} was ${this.conflict} on disk`, this.path);
    }
  }

  private loadContent(content: FileContent | null): boolean {
    if (content === null) return false;
    if (content.kind === 'text' && this.buffer) this.buffer.setFileText(content.fileText);
    else this.content = createTabContent(content);
    this.markSynchronized(content.kind === 'text' ? content.fileText : '');
    return true;
  }

  private markSynchronized(diskText: string): void {
    this.buffer?.setDiskText(diskText);
    this.clearProblems();
  }

  private clearProblems(): void {
    this.conflict = null;
    this.saveError = null;
  }
}

function createTabContent(content: FileContent): TabContent {
  return content.kind === 'text' ? { kind: 'text', buffer: new TextBuffer(content.fileText) } : content;
}
