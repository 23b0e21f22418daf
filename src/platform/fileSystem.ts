export type FileKind = 'file' | 'directory' | 'symlink';

export interface FileStat {
  kind: FileKind;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface DirectoryEntry {
  name: string;
  kind: FileKind;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** Takes and returns absolute plain paths, never `file://` URIs. Rejects with a `PlatformError`. */
export interface FileSystem {
  /** Decodes strict UTF-8 and keeps a BOM as U+FEFF. Rejects with `invalidEncoding`. */
  readText: (path: string) => Promise<string>;
  /** A range that passes the end of the file returns the bytes that exist. */
  readBytes: (path: string, range?: ByteRange) => Promise<Uint8Array>;
  /** Atomic (write, then rename). Creates parent directories, keeps the mode and writes through a symlink. */
  writeText: (path: string, text: string) => Promise<void>;
  /** Atomic, like `writeText`. */
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Creates the file and its parent directories when they are missing. */
  appendText: (path: string, text: string) => Promise<void>;
  /** Does not follow a final symlink. Null when nothing is at `path`. */
  getStat: (path: string) => Promise<FileStat | null>;
  /** In no particular order. */
  listDirectory: (path: string) => Promise<DirectoryEntry[]>;
  /** Creates parent directories and accepts an existing directory. */
  createDirectory: (path: string) => Promise<void>;
  /** Copies a file or a tree, symlinks as symlinks. Creates parent directories. Rejects with `alreadyExists`. */
  copy: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Atomic rename. Creates parent directories. Rejects with `alreadyExists`. */
  move: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Removes a file or a tree without following symlinks. Accepts a missing path. */
  remove: (path: string) => Promise<void>;
  setMode: (path: string, mode: number) => Promise<void>;
  getRealPath: (path: string) => Promise<string>;
  /** Total size of the regular files at or under `path`, without following symlinks. 0 when missing. */
  getTotalSize: (path: string) => Promise<number>;
  /** Lowercase hexadecimal. */
  computeSha256: (path: string) => Promise<string>;
  getFreeBytes: () => Promise<number>;
}

/** Read-only files that ship inside the app, addressed relative to `assets/bundled/`. */
export interface BundledAssets {
  readText: (relativePath: string) => Promise<string>;
}

export interface Archiver {
  /** Zips the children of `sourceDirectory`, without the directory's own name. */
  createZip: (sourceDirectory: string, zipPath: string) => Promise<void>;
  /**
   * Skips symlink entries and directory entries, so empty directories are lost.
   * Rejects with `archiveCorrupt`, `archiveEncrypted` or `archiveUnsafePath`.
   */
  extractZip: (zipPath: string, targetDirectory: string) => Promise<void>;
  getUncompressedSize: (zipPath: string) => Promise<number>;
}
