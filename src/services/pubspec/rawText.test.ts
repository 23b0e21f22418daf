import { applyInputText } from './rawText';

test.each([
  ['a BOM', '\uFEFFa\n', 'ab\n', '\uFEFFab\n'],
  ['CRLF on a new line', 'a\r\nb\r\n', 'a\nx\nb\n', 'a\r\nx\r\nb\r\n'],
  ['the endings of the other lines in a mixed file', 'a\r\nb\r\nc\n', 'a\nB\nc\n', 'a\r\nB\r\nc\n'],
  ['one of two equal lines', 'a\r\na\r\n', 'a\n', 'a\r\n'],
])('keeps %s', (_, fileText, inputText, expected) => {
  expect(applyInputText(fileText, inputText)).toBe(expected);
});
