import { getUncompressedSize, isPasswordProtected, unzip, zip } from 'react-native-zip-archive';

import type { Archiver, FileSystem } from '../fileSystem';
import { PlatformError, type PlatformErrorCode } from '../PlatformError';
import { mapErrors, mapErrorsWithoutResult, type ErrorClassifier } from './mapErrors';

const errorCodesByLibraryCode: Partial<Record<string, PlatformErrorCode>> = {
  ERR_FILE_NOT_FOUND: 'notFound',
  ERR_CORRUPT_ARCHIVE: 'archiveCorrupt',
  ERR_UNZIP: 'archiveCorrupt',
  ERR_WRONG_PASSWORD: 'archiveEncrypted',
  ERR_UNSAFE_PATH: 'archiveUnsafePath',
};

const classifyZipError: ErrorClassifier = ({ code = '' }) => errorCodesByLibraryCode[code] ?? 'unknown';

export function createArchiver(fileSystem: Pick<FileSystem, 'remove'>): Archiver {
  return {
    createZip: async (sourceDirectory, zipPath) => {
      // The library adds to an existing zip instead of replacing it.
      await fileSystem.remove(zipPath);
      await mapErrors(() => zip(sourceDirectory, zipPath), classifyZipError);
    },
    extractZip: (zipPath, targetDirectory) =>
      mapErrorsWithoutResult(async () => {
        if (await isPasswordProtected(zipPath)) {
          throw new PlatformError('archiveEncrypted', `${zipPath} needs a password`);
        }
        await unzip(zipPath, targetDirectory);
      }, classifyZipError),
    getUncompressedSize: (zipPath) => mapErrors(() => getUncompressedSize(zipPath), classifyZipError),
  };
}
