import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { openSqlDatabase, preferenceStore, secretStore } from './storage';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const mockDatabase = { prepareAsync: jest.fn(() => Promise.resolve(mockStatement)) };

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: () => Promise.resolve(mockDatabase) }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => jest.clearAllMocks());

test('keeps preferences in AsyncStorage', async () => {
  await preferenceStore.setItem('theme', 'dark');

  await expect(AsyncStorage.getItem('theme')).resolves.toBe('dark');
});

test('keeps secrets only in the secure store', async () => {
  await secretStore.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret');
  await expect(AsyncStorage.getItem('token')).resolves.toBeNull();
});

test('deletes a secret from the secure store', async () => {
  await secretStore.removeItem('token');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('token');
});

test('rejects with a PlatformError when a secret cannot be decrypted', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));

  await expect(secretStore.getItem('token')).rejects.toMatchObject({
    name: 'PlatformError',
    code: 'unknown',
  });
});

describe('executeSql', () => {
  test('binds the parameters and returns rows as arrays', async () => {
    mockStatement.executeForRawResultAsync.mockResolvedValue({
      getAllAsync: () => Promise.resolve([['a', 1]]),
    });

    const rows = await (await openSqlDatabase()).executeSql('select ?, ?', ['a', 1]);

    expect(mockDatabase.prepareAsync).toHaveBeenCalledWith('select ?, ?');
    expect(mockStatement.executeForRawResultAsync).toHaveBeenCalledWith(['a', 1]);
    expect(rows).toEqual([['a', 1]]);
  });

  test('finalizes a statement that fails', async () => {
    mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('constraint failed'));

    await expect((await openSqlDatabase()).executeSql('insert', [])).rejects.toThrow('constraint failed');

    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  test('maps SQLITE_FULL to diskFull', async () => {
    mockStatement.executeForRawResultAsync.mockRejectedValue(
      new Error('Error code 13: database or disk is full'),
    );

    await expect((await openSqlDatabase()).executeSql('insert', [])).rejects.toMatchObject({
      code: 'diskFull',
    });
  });
});
