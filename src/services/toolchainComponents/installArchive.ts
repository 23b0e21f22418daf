import { join } from 'pathe';

import { throwIfCancelled } from '../core/cancellation';
import type { CoreServices } from '../core/CoreServices';
import { withStagingDirectory } from '../core/staging';
import type { ArchiveComponent, Locked } from './catalog';
import { ComponentError } from './ComponentError';
import { getContentDirectory, getDownloadPath, getDownloadsDirectory } from './componentFiles';

interface InstallOptions {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Downloads, verifies and unpacks. A stopped download stays on disk, and the next call resumes it. */
export async function installArchive(
  core: CoreServices,
  component: Locked<ArchiveComponent>,
  options: InstallOptions,
): Promise<void> {
  const { fileSystem } = core.platform;
  const downloadPath = getDownloadPath(core, component);
  await downloadArchive(core, component, options);

  const sha256 = await fileSystem.computeSha256(downloadPath);
  if (sha256 !== component.lock.sha256) {
    await fileSystem.remove(downloadPath);
    throw new ComponentError(
      'checksumMismatch',
      `${component.url} has SHA-256 ${sha256}, expected ${component.lock.sha256}`,
    );
  }

  await withStagingDirectory(core, async (stagingDirectory) => {
    const unpackedDirectory = join(stagingDirectory, component.id);
    await core.platform.archiver.extractZip(downloadPath, unpackedDirectory);
    throwIfCancelled(options.signal);
    const contentDirectory = getContentDirectory(core, component.id);
    await fileSystem.remove(contentDirectory);
    await fileSystem.move(unpackedDirectory, contentDirectory);
  });
  await fileSystem.remove(downloadPath);
}

async function downloadArchive(
  core: CoreServices,
  component: Locked<ArchiveComponent>,
  { signal, onProgress }: InstallOptions,
): Promise<void> {
  const { fileSystem, downloader } = core.platform;
  const { sizeBytes } = component.lock;
  const targetPath = getDownloadPath(core, component);
  if ((await fileSystem.getTotalSize(targetPath)) >= sizeBytes) return;
  await fileSystem.createDirectory(getDownloadsDirectory(core));
  await downloader.downloadFile({
    url: component.url,
    targetPath,
    signal,
    onProgress: (receivedBytes) => onProgress(Math.min(1, receivedBytes / sizeBytes)),
  });
}
