import { getUncompressedSize, isPasswordProtected, unzip, zip } from 'react-native-zip-archive';

import { createCodedError } from './__fixtures__/createMockNativeModules';
import { createArchiver } from './createArchiver';

jest.mock('react-native-zip-archive', () => ({
  getUncompressedSize: jest.fn(),
  isPasswordProtected: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const remove = jest.fn();
const archiver = createArchiver({ remove });

beforeEach(() => jest.resetAllMocks());

test('zips the directory into a new file', async () => {
  await archiver.createZip('/staging', '/out.zip');

  expect(remove).toHaveBeenCalledWith('/out.zip');
  expect(zip).toHaveBeenCalledWith('/staging', '/out.zip');
});

test('extracts into the target directory', async () => {
  await archiver.extractZip('/in.zip', '/target');

  expect(unzip).toHaveBeenCalledWith('/in.zip', '/target');
});

test('returns the uncompressed size', async () => {
  jest.mocked(getUncompressedSize).mockResolvedValue(1234);

  await expect(archiver.getUncompressedSize('/in.zip')).resolves.toBe(1234);
});

test('rejects an encrypted zip before extracting', async () => {
  jest.mocked(isPasswordProtected).mockResolvedValue(true);

  await expect(archiver.extractZip('/in.zip', '/target')).rejects.toMatchObject({ code: 'archiveEncrypted' });
  expect(unzip).not.toHaveBeenCalled();
});

test.each([
  ['ERR_CORRUPT_ARCHIVE', 'Probably not a zip file', 'archiveCorrupt'],
  ['ERR_UNSAFE_PATH', 'Found Zip Path Traversal Vulnerability', 'archiveUnsafePath'],
  ['ERR_FILE_NOT_FOUND', "Couldn't open file", 'notFound'],
  ['ERR_UNZIP', 'Unexpected end of input stream', 'archiveCorrupt'],
  ['ERR_UNZIP', 'write failed: ENOSPC (No space left on device)', 'diskFull'],
])('maps %s "%s" to %s', async (libraryCode, message, code) => {
  jest.mocked(unzip).mockRejectedValue(createCodedError(libraryCode, message));

  await expect(archiver.extractZip('/in.zip', '/target')).rejects.toMatchObject({ code });
});
