import type { PayloadManifest } from '../payloadLayout';
import {
  createCodedError,
  createDeferred,
  createMockNativeModules,
  flushPromises,
} from './__fixtures__/createMockNativeModules';
import { createToolchain } from './createToolchain';

jest.mock('expo-device', () => ({
  supportedCpuArchitectures: ['arm64-v8a'],
  totalMemory: 7_600_000_000,
  platformApiLevel: 35,
}));

const rootDirectory = '/data/data/dev.pipit.ide/files';
const manifest: PayloadManifest = {
  payloadId: 'first',
  unpackedBytes: 900,
  flutterEngineHash: 'engine',
  bundledPackages: ['meta-1.17.0'],
  toolVersions: {
    flutter: '3.44.1',
    dart: '3.12.1',
    jdk: '21',
    gradle: '9.1.0',
    androidGradlePlugin: '9.0.1',
    kotlin: '2.3.20',
    compileSdks: [36],
    ndk: '28',
    git: '2.52.0',
    openSsh: '10.2p1',
  },
  sections: [
    { name: 'system', parts: [{ assetPath: 'toolchain/system-0.part', sizeBytes: 1, sha256: 'aa' }] },
    { name: 'flutter', parts: [{ assetPath: 'toolchain/flutter-0.part', sizeBytes: 2, sha256: 'bb' }] },
  ],
};

function createFixture() {
  const modules = createMockNativeModules();
  modules.files.readAssetText.mockResolvedValue(JSON.stringify(manifest));
  modules.files.readText.mockRejectedValue(createCodedError('notFound'));
  modules.files.getStat.mockResolvedValue(null);
  return { ...modules, toolchain: createToolchain(modules) };
}

test('locates the tools below the data directory', () => {
  expect(createFixture().toolchain.layout.toolPaths.git).toBe(`${rootDirectory}/usr/bin/git`);
});

test('describes the device', async () => {
  await expect(createFixture().toolchain.getDeviceInfo()).resolves.toEqual({
    supportedAbis: ['arm64-v8a'],
    totalMemoryBytes: 7_600_000_000,
    apiLevel: 35,
    processorCount: 8,
    isPrimaryUser: true,
  });
});

test('spawns nothing while it is still killing orphans', async () => {
  const modules = createMockNativeModules();
  modules.processes.killAllDescendants.mockReturnValue(createDeferred().promise);
  const options = {
    executablePath: '/git',
    args: [],
    workingDirectory: '/',
    environment: {},
    onOutput: jest.fn(),
  };

  void createToolchain(modules).spawnProcess(options);
  await flushPromises();

  expect(modules.processes.spawnProcess).not.toHaveBeenCalled();
});

describe('getPayloadStatus', () => {
  test('reports a bundled payload that is not installed', async () => {
    await expect(createFixture().toolchain.getPayloadStatus()).resolves.toEqual({
      bundled: manifest,
      installed: null,
      wasInterrupted: false,
    });
  });

  test('reads the installed payload from the receipt', async () => {
    const { files, toolchain } = createFixture();
    files.readText.mockResolvedValue(JSON.stringify({ ...manifest, payloadId: 'older' }));

    expect((await toolchain.getPayloadStatus()).installed?.payloadId).toBe('older');
  });

  test.each(['{}', '{"payloadId'])('treats the receipt %s as not installed', async (receiptText) => {
    const { files, toolchain } = createFixture();
    files.readText.mockResolvedValue(receiptText);

    expect((await toolchain.getPayloadStatus()).installed).toBeNull();
  });

  test('reports an interruption when the staging directory exists', async () => {
    const { files, toolchain } = createFixture();
    files.getStat.mockResolvedValue({ kind: 'directory', sizeBytes: 0, modifiedAtMs: 0 });

    expect((await toolchain.getPayloadStatus()).wasInterrupted).toBe(true);
  });
});

describe('unpackPayload', () => {
  test('passes the parts and their checksums to the installer', async () => {
    const { payload, toolchain } = createFixture();

    await toolchain.unpackPayload(jest.fn());

    expect(payload.installPayload.mock.lastCall?.[0]).toMatchObject({
      rootDirectory,
      sections: [
        [{ assetPath: 'toolchain/system-0.part', sha256: 'aa' }],
        [{ assetPath: 'toolchain/flutter-0.part', sha256: 'bb' }],
      ],
    });
  });

  test('adds the section name and the total to each progress event', async () => {
    const { payload, toolchain } = createFixture();
    const onProgress = jest.fn();
    payload.installPayload.mockImplementation(() => {
      payload.addListener.mock.lastCall?.[1]({ sectionIndex: 1, unpackedBytes: 300 });
      return Promise.resolve();
    });

    await toolchain.unpackPayload(onProgress);

    expect(onProgress).toHaveBeenCalledWith({
      section: 'flutter',
      sectionIndex: 1,
      sectionCount: 2,
      unpackedBytes: 300,
      totalBytes: 900,
    });
  });

  test('rejects with payloadMissing when the APK has no manifest', async () => {
    const { files, toolchain } = createFixture();
    files.readAssetText.mockRejectedValue(createCodedError('notFound'));

    await expect(toolchain.unpackPayload(jest.fn())).rejects.toMatchObject({ code: 'payloadMissing' });
  });

  test('keeps the error code of the installer', async () => {
    const { payload, toolchain } = createFixture();
    payload.installPayload.mockRejectedValue(createCodedError('payloadCorrupt'));

    await expect(toolchain.unpackPayload(jest.fn())).rejects.toMatchObject({ code: 'payloadCorrupt' });
  });
});
