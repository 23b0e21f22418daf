import { Buffer } from 'buffer';
import { join, relative } from 'pathe';

import type { FileSystem } from '@/platform/fileSystem';
import { escapeRegExp } from '@/utils/escapeRegExp';

import { throwIfCancelled } from '../core/cancellation';
import { isGeneratedDirectory } from './generatedDirectories';
import type { Project } from './Project';

const MAX_SEARCHED_FILE_BYTES = 1_000_000;
const READ_BATCH_SIZE = 32;
const MAX_EXCERPT_LENGTH = 200;
const EXCERPT_CONTEXT_LENGTH = 40;

export interface TextMatch {
  /** Relative to the project's root directory. */
  relativePath: string;
  lineNumber: number;
  /** The line, or the part of a long line around the match. */
  excerpt: string;
  /** Where the match starts in `excerpt`. */
  matchIndex: number;
}

interface SearchOptions {
  maxMatchCount: number;
  signal?: AbortSignal;
  /** Limits the search to the relative paths that it accepts. */
  isIncluded?: (relativePath: string) => boolean;
}

/** Finds files and text among a project's sources: not in `.git`, build output or behind symlinks. */
export class ProjectSearch {
  constructor(private readonly fileSystem: FileSystem) {}

  /** Sorted paths relative to the project's root directory. */
  async listSourceFiles({ rootDirectory }: Project): Promise<string[]> {
    const paths = await this.listFilesUnder(rootDirectory);
    return paths.map((path) => relative(rootDirectory, path)).sort();
  }

  /** Finds `query` as plain text, ignoring case. Binary files and files over 1 MB are skipped. */
  async searchText(project: Project, query: string, options: SearchOptions): Promise<TextMatch[]> {
    const { maxMatchCount, signal, isIncluded = () => true } = options;
    const pattern = new RegExp(escapeRegExp(query), 'i');
    const relativePaths = (await this.listSourceFiles(project)).filter(isIncluded);
    let matches: TextMatch[] = [];
    for (
      let index = 0;
      index < relativePaths.length && matches.length < maxMatchCount;
      index += READ_BATCH_SIZE
    ) {
      throwIfCancelled(signal);
      const batch = relativePaths.slice(index, index + READ_BATCH_SIZE);
      matches = matches.concat(
        ...(await Promise.all(batch.map((path) => this.searchFile(project, path, pattern)))),
      );
    }
    return matches.slice(0, maxMatchCount);
  }

  private async searchFile(project: Project, relativePath: string, pattern: RegExp): Promise<TextMatch[]> {
    const range = { offset: 0, length: MAX_SEARCHED_FILE_BYTES + 1 };
    const bytes = await this.fileSystem.readBytes(join(project.rootDirectory, relativePath), range);
    if (bytes.length > MAX_SEARCHED_FILE_BYTES || bytes.includes(0)) return [];
    const text = Buffer.from(bytes).toString();
    if (!pattern.test(text)) return [];

    return text.split('\n').flatMap((line, lineIndex) => {
      const columnIndex = line.search(pattern);
      if (columnIndex === -1) return [];
      const indentLength = Math.min(columnIndex, line.length - line.trimStart().length);
      const startIndex = Math.max(indentLength, columnIndex - EXCERPT_CONTEXT_LENGTH);
      const excerpt = line.slice(startIndex, startIndex + MAX_EXCERPT_LENGTH).trimEnd();
      return { relativePath, lineNumber: lineIndex + 1, excerpt, matchIndex: columnIndex - startIndex };
    });
  }

  private async listFilesUnder(directory: string): Promise<string[]> {
    const entries = await this.fileSystem.listDirectory(directory);
    const nestedPaths = await Promise.all(
      entries
        .filter((entry) => entry.kind === 'directory' && entry.name !== '.git')
        .filter((entry) => !isGeneratedDirectory(entry, entries))
        .map(({ name }) => this.listFilesUnder(join(directory, name))),
    );
    const filePaths = entries.filter(({ kind }) => kind === 'file').map(({ name }) => `${directory}/${name}`);
    return filePaths.concat(...nestedPaths);
  }
}
