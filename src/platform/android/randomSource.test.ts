import { randomSource } from './randomSource';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
  randomUUID: () => 'native-uuid',
}));

test('fills the requested number of bytes from the native generator', () => {
  expect(randomSource.getBytes(3)).toEqual(new Uint8Array([7, 7, 7]));
});

test('takes UUIDs from the native generator', () => {
  expect(randomSource.createUuid()).toBe('native-uuid');
});
