import { fromFileUri, toFileUri } from './fileUri';

test('encodes and decodes a path with spaces, Japanese and URI syntax', () => {
  const path = '/projects/my app/日本語 #1 100%.dart';

  expect(new URL(toFileUri(path)).hash).toBe('');
  expect(fromFileUri(toFileUri(path))).toBe(path);
});
