import type { NativeModules } from '../../../../modules/toolchain/nativeModules';

type MockModule<Module> = {
  [Name in keyof Module]: Module[Name] extends (...args: infer Args) => infer Result
    ? jest.Mock<Result, Args>
    : Module[Name];
};

type MockNativeModules = { [Name in keyof NativeModules]: MockModule<NativeModules[Name]> };

const mockAsyncFunction = <Result, Args extends unknown[]>() =>
  jest.fn<Promise<Result>, Args>(() => Promise.resolve(undefined as Result));
const mockAddListener = <Args extends unknown[]>() =>
  jest.fn<{ remove: () => void }, Args>(() => ({ remove: jest.fn() }));

export function createMockNativeModules(): MockNativeModules {
  return {
    engine: {
      startEngine: mockAsyncFunction(),
      stopEngine: mockAsyncFunction(),
      addListener: mockAddListener(),
    },
    files: {
      dataDirectory: '/data/data/dev.pipit.ide/files',
      cacheDirectory: '/data/data/dev.pipit.ide/cache',
      readAssetText: mockAsyncFunction(),
      readText: mockAsyncFunction(),
      readByteRange: mockAsyncFunction(),
      writeText: mockAsyncFunction(),
      writeBytes: mockAsyncFunction(),
      appendText: mockAsyncFunction(),
      getStat: mockAsyncFunction(),
      listDirectory: mockAsyncFunction(),
      createDirectory: mockAsyncFunction(),
      copy: mockAsyncFunction(),
      move: mockAsyncFunction(),
      remove: mockAsyncFunction(),
      setMode: mockAsyncFunction(),
      getRealPath: mockAsyncFunction(),
      getTotalSize: mockAsyncFunction(),
      computeSha256: mockAsyncFunction(),
    },
    handoff: {
      queryActivities: mockAsyncFunction(),
      exportToMediaStore: mockAsyncFunction(),
      exportWithDocumentPicker: mockAsyncFunction(),
    },
    payload: { installPayload: mockAsyncFunction(), addListener: mockAddListener() },
    processes: {
      spawnProcess: mockAsyncFunction(),
      readOutput: mockAsyncFunction(),
      waitForExit: mockAsyncFunction(),
      writeStdin: mockAsyncFunction(),
      closeStdin: mockAsyncFunction(),
      killProcessGroup: mockAsyncFunction(),
      killProcess: mockAsyncFunction(),
      killAllDescendants: mockAsyncFunction(),
    },
    system: {
      processorCount: 8,
      isPrimaryUser: true,
      startForegroundService: mockAsyncFunction(),
      stopForegroundService: mockAsyncFunction(),
      addListener: mockAddListener(),
    },
  };
}

/** An error as Expo and React Native modules reject with it. */
export function createCodedError(code: string, message = code): Error {
  return Object.assign(new Error(message), { code });
}

export function createDeferred<Value = void>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Lets every promise that is ready run its callbacks. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
