import type { Platform } from '@/platform/Platform';

import { CommonError } from '../core/AppError';

interface ExportRequest {
  path: string;
  fileName: string;
  mimeType: string;
}

/** Copies a file to the shared Downloads directory. Returns its location, such as `Download/Pipit/a (1).apk`. */
export async function exportFile(
  { fileSystem, fileHandoff }: Pick<Platform, 'fileSystem' | 'fileHandoff'>,
  { path, fileName, mimeType }: ExportRequest,
): Promise<string> {
  // No reserve is required here: exporting is how a user rescues files from a device that is nearly full.
  const shortfallBytes = (await fileSystem.getTotalSize(path)) - (await fileSystem.getFreeBytes());
  if (shortfallBytes > 0) {
    throw new CommonError('insufficientStorage', `Free space is ${shortfallBytes} bytes short for ${path}`, {
      shortfallBytes,
    });
  }
  return fileHandoff.exportToDownloads(path, fileName, mimeType);
}
