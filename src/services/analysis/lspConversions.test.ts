import { toCompletionOption, toHoverInfo } from './lspConversions';

test.each([
  ['Center($0)', 'Center(${0})'],
  ['print(${0:object})', 'print(${0:object})'],
  ['${1|int,num|} x', '${1:int} x'],
  [String.raw`\$1($2)`, '$1(${2})'],
])('converts the snippet %s', (insertText, expectedTemplate) => {
  expect(toCompletionOption({ label: '', insertText, insertTextFormat: 2 }, 1).insertText).toBe(
    expectedTemplate,
  );
});

test('splits a hover into its signature and its reflowed doc comment', () => {
  const contents = '```dart\nint f(int a)\n```\nType: `int`\n\n---\nFirst\nsentence.\n\n * item\n * item';

  expect(toHoverInfo({ contents })).toEqual({
    signature: 'int f(int a)',
    documentation: 'First sentence.\n\n * item\n * item',
  });
});
