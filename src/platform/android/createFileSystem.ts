import { Paths } from 'expo-file-system';

import type { FilesModule } from '../../../modules/toolchain/nativeModules';
import type { BundledAssets, FileSystem } from '../fileSystem';
import { getBundledAssetPath } from './bundledAssetPath';
import { mapErrors } from './mapErrors';

const wholeFile = { offset: 0, length: Number.MAX_SAFE_INTEGER };

// expo-file-system has no atomic rename, lstat or chmod, and its delete follows symlinks.
export function createFileSystem(files: FilesModule): FileSystem {
  return {
    readText: (path) => mapErrors(() => files.readText(path)),
    readBytes: (path, range = wholeFile) =>
      mapErrors(() => files.readByteRange(path, range.offset, range.length)),
    writeText: (path, text) => mapErrors(() => files.writeText(path, text)),
    writeBytes: (path, bytes) => mapErrors(() => files.writeBytes(path, bytes)),
    appendText: (path, text) => mapErrors(() => files.appendText(path, text)),
    getStat: (path) => mapErrors(() => files.getStat(path)),
    listDirectory: (path) => mapErrors(() => files.listDirectory(path)),
    createDirectory: (path) => mapErrors(() => files.createDirectory(path)),
    copy: (sourcePath, targetPath) => mapErrors(() => files.copy(sourcePath, targetPath)),
    move: (sourcePath, targetPath) => mapErrors(() => files.move(sourcePath, targetPath)),
    remove: (path) => mapErrors(() => files.remove(path)),
    setMode: (path, mode) => mapErrors(() => files.setMode(path, mode)),
    getRealPath: (path) => mapErrors(() => files.getRealPath(path)),
    getTotalSize: (path) => mapErrors(() => files.getTotalSize(path)),
    computeSha256: (path) => mapErrors(() => files.computeSha256(path)),
    getFreeBytes: () => mapErrors(() => Promise.resolve(Paths.availableDiskSpace)),
  };
}

export function createBundledAssets(files: FilesModule): BundledAssets {
  return {
    readText: (relativePath) => mapErrors(() => files.readAssetText(getBundledAssetPath(relativePath))),
  };
}
