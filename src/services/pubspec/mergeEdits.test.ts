import { mergeEdits } from './mergeEdits';

const BASE = 'a\nb\nc\n';

test.each([
  ['changes to adjacent lines', 'A\nb\nc\n', 'a\nB\nc\n', 'A\nB\nc\n'],
  ['an insertion and a removal', 'a\nb\nc\nd\n', 'b\nc\n', 'b\nc\nd\n'],
  ['an insertion before a changed line', 'a\nx\nb\nc\n', 'a\nB\nc\n', 'a\nx\nB\nc\n'],
  ['the same change twice', 'a\nB\nc\n', 'a\nB\nc\n', 'a\nB\nc\n'],
  ['a change on one side only', BASE, 'a\nB\nc\n', 'a\nB\nc\n'],
])('merges %s', (_, ourText, theirText, expected) => {
  expect(mergeEdits(BASE, ourText, theirText)).toBe(expected);
});

test.each([
  ['different changes to one line', 'a\nB\nc\n', 'a\nX\nc\n'],
  ['a change to a removed line', 'a\nB\nc\n', 'a\nc\n'],
  ['an insertion into removed lines', 'a\nx\nb\nc\n', 'c\n'],
])('returns null for %s', (_, ourText, theirText) => {
  expect(mergeEdits(BASE, ourText, theirText)).toBeNull();
});
