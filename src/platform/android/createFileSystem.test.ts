import { createCodedError, createMockNativeModules } from './__fixtures__/createMockNativeModules';
import { createBundledAssets, createFileSystem } from './createFileSystem';

jest.mock('expo-file-system', () => ({ Paths: { availableDiskSpace: 4096 } }));

function createFixture() {
  const { files } = createMockNativeModules();
  return { files, fileSystem: createFileSystem(files) };
}

test.each([
  'readText',
  'getStat',
  'listDirectory',
  'createDirectory',
  'remove',
  'getRealPath',
  'getTotalSize',
  'computeSha256',
] as const)('%s passes the plain path', async (operation) => {
  const { files, fileSystem } = createFixture();

  await fileSystem[operation]('/files/my app');

  expect(files[operation]).toHaveBeenCalledWith('/files/my app');
});

test.each(['writeText', 'appendText', 'copy', 'move'] as const)(
  '%s keeps the order of its arguments',
  async (operation) => {
    const { files, fileSystem } = createFixture();

    await fileSystem[operation]('/first', '/second');

    expect(files[operation]).toHaveBeenCalledWith('/first', '/second');
  },
);

test('reads the requested byte range', async () => {
  const { files, fileSystem } = createFixture();

  await fileSystem.readBytes('/file', { offset: 10, length: 4 });

  expect(files.readByteRange).toHaveBeenCalledWith('/file', 10, 4);
});

test('reads the whole file when no range is given', async () => {
  const { files, fileSystem } = createFixture();

  await fileSystem.readBytes('/file');

  expect(files.readByteRange).toHaveBeenCalledWith('/file', 0, Number.MAX_SAFE_INTEGER);
});

test('reports the free space of internal storage', async () => {
  await expect(createFixture().fileSystem.getFreeBytes()).resolves.toBe(4096);
});

test.each([
  ['notFound', 'notFound'],
  ['diskFull', 'diskFull'],
  ['ERR_UNEXPECTED', 'unknown'],
])('maps the native code %s to %s', async (nativeCode, code) => {
  const { files, fileSystem } = createFixture();
  files.writeText.mockRejectedValue(createCodedError(nativeCode));

  await expect(fileSystem.writeText('/file', '')).rejects.toMatchObject({ name: 'PlatformError', code });
});

test('reads a bundled dotfile from an asset name that packaging keeps', async () => {
  const { files } = createMockNativeModules();

  await createBundledAssets(files).readText('_templates/.gitignore');

  expect(files.readAssetText).toHaveBeenCalledWith('bundled/file-_templates%2F.gitignore.txt');
});
