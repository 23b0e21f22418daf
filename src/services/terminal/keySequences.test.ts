import { getControlCharacter, getEditSequence, getKeySequence } from './keySequences';

test.each([
  ['l', 'ls', 's'],
  ['ls', 'l', '\x7f'],
  ['echo にほん', 'echo 日本', '\x7f\x7f\x7f日本'],
  ['a😀', 'a😁', '\x7f😁'],
])('turns the edit from %j to %j into keystrokes', (previousText, text, expected) => {
  expect(getEditSequence(previousText, text)).toBe(expected);
});

test.each([
  ['c', '\x03'],
  ['D', '\x04'],
  ['[', '\x1b'],
  ['1', '1'],
])('encodes Ctrl with %s', (character, expected) => {
  expect(getControlCharacter(character)).toBe(expected);
});

test.each([
  [false, '\x1b[A'],
  [true, '\x1bOA'],
])('encodes Up with application cursor mode %s', (isApplicationCursorMode, expected) => {
  expect(getKeySequence('up', isApplicationCursorMode)).toBe(expected);
});
