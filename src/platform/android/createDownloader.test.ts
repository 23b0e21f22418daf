import type { DownloadTaskOptions } from 'expo-file-system';

import { createDeferred, flushPromises } from './__fixtures__/createMockNativeModules';
import { createDownloader } from './createDownloader';

const mockTask = {
  state: 'active',
  downloadAsync: jest.fn(),
  resumeAsync: jest.fn(),
  pause: jest.fn(),
  release: jest.fn(),
};
const mockCreateTask = jest.fn<typeof mockTask, [string, object, DownloadTaskOptions]>();
const mockRestoreTask = jest.fn<typeof mockTask, [object]>();

jest.mock('expo-file-system', () => ({
  File: function File(uri: string) {
    return { uri };
  },
  DownloadTask: Object.assign(
    function DownloadTask(...args: Parameters<typeof mockCreateTask>) {
      return mockCreateTask(...args);
    },
    { fromSavable: (state: object) => mockRestoreTask(state) },
  ),
}));

const url = 'https://example.com/engine.jar';
const fileUri = 'file:///files/debug%20engine.jar';

function createFixture(existingBytes: number | null = null) {
  jest.resetAllMocks();
  mockCreateTask.mockReturnValue(mockTask);
  mockRestoreTask.mockReturnValue(mockTask);
  const stat =
    existingBytes === null ? null : { kind: 'file' as const, sizeBytes: existingBytes, modifiedAtMs: 0 };
  const downloader = createDownloader({ getStat: () => Promise.resolve(stat) });
  const controller = new AbortController();
  const onProgress = jest.fn();
  const download = () =>
    downloader.downloadFile({
      url,
      targetPath: '/files/debug engine.jar',
      onProgress,
      signal: controller.signal,
    });
  return { download, controller, onProgress };
}

test('downloads a new file to the URI of the target path', async () => {
  await createFixture().download();

  expect(mockCreateTask.mock.lastCall?.slice(0, 2)).toEqual([url, { uri: fileUri }]);
  expect(mockTask.downloadAsync).toHaveBeenCalledTimes(1);
});

test('resumes after the last byte of an existing file', async () => {
  await createFixture(500).download();

  expect(mockRestoreTask).toHaveBeenCalledWith({ url, fileUri, isDirectory: false, resumeData: '500' });
  expect(mockTask.resumeAsync).toHaveBeenCalledTimes(1);
});

test('reports the received bytes', async () => {
  const { download, onProgress } = createFixture();
  await download();

  mockCreateTask.mock.lastCall?.[2].onProgress?.({ bytesWritten: 700, totalBytes: 1000 });

  expect(onProgress).toHaveBeenCalledWith(700);
});

test('accepts an existing file that is already complete', async () => {
  const { download } = createFixture(1000);
  mockTask.resumeAsync.mockRejectedValue(new Error('Unable to download a file: HTTP 416'));

  await expect(download()).resolves.toBeUndefined();
});

test('pauses the task and rejects with cancelled on abort', async () => {
  const { download, controller } = createFixture();
  const paused = createDeferred<null>();
  mockTask.downloadAsync.mockReturnValue(paused.promise);
  mockTask.pause.mockImplementation(() => paused.resolve(null));
  const result = download();
  await flushPromises();

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

test('starts no task when the signal is already aborted', async () => {
  const { download, controller } = createFixture();
  controller.abort();

  await expect(download()).rejects.toMatchObject({ code: 'cancelled' });
  expect(mockCreateTask).not.toHaveBeenCalled();
});

test.each([
  ['HTTP 500', 'downloadFailed'],
  ['write failed: ENOSPC (No space left on device)', 'diskFull'],
])('maps "%s" to %s', async (message, code) => {
  const { download } = createFixture();
  mockTask.downloadAsync.mockRejectedValue(new Error(message));

  await expect(download()).rejects.toMatchObject({ code });
});
