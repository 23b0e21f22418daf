import { DownloadTask, File, type DownloadTaskOptions } from 'expo-file-system';

import { toFileUri } from '@/utils/fileUri';

import type { FileSystem } from '../fileSystem';
import type { Downloader, DownloadOptions } from '../network';
import { PlatformError } from '../PlatformError';
import { toPlatformError } from './mapErrors';

// The server's answer to a range that starts at the end: the earlier download was complete.
const rangeNotSatisfiablePattern = /HTTP 416/;

export function createDownloader(fileSystem: Pick<FileSystem, 'getStat'>): Downloader {
  return {
    downloadFile: async (options) => {
      const resumeOffset = (await fileSystem.getStat(options.targetPath))?.sizeBytes ?? 0;
      throwIfAborted(options);
      try {
        await runDownloadTask(options, resumeOffset);
      } catch (error) {
        throwIfAborted(options);
        const platformError = toPlatformError(error, () => 'downloadFailed');
        if (resumeOffset === 0 || !rangeNotSatisfiablePattern.test(platformError.message))
          throw platformError;
      }
      throwIfAborted(options);
    },
  };
}

function throwIfAborted({ signal, url }: DownloadOptions): void {
  if (signal.aborted) throw new PlatformError('cancelled', `The download of ${url} was cancelled`);
}

async function runDownloadTask(options: DownloadOptions, resumeOffset: number): Promise<void> {
  const { url, signal } = options;
  const fileUri = toFileUri(options.targetPath);
  // Pauses, because the library's cancel can leave its promise pending when it arrives between two reads.
  const pauseIfAborted = () => {
    if (signal.aborted && task.state === 'active') task.pause();
  };
  const taskOptions: DownloadTaskOptions = {
    onProgress: ({ bytesWritten }) => {
      options.onProgress(bytesWritten);
      // A pause that precedes the native request has no effect.
      pauseIfAborted();
    },
  };
  const task =
    resumeOffset > 0
      ? DownloadTask.fromSavable(
          { url, fileUri, isDirectory: false, resumeData: String(resumeOffset) },
          taskOptions,
        )
      : new DownloadTask(url, new File(fileUri), taskOptions);

  signal.addEventListener('abort', pauseIfAborted);
  try {
    await (resumeOffset > 0 ? task.resumeAsync() : task.downloadAsync());
  } finally {
    signal.removeEventListener('abort', pauseIfAborted);
    task.release();
  }
}
