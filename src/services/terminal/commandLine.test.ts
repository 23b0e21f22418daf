import fc from 'fast-check';

import { escapeWord, parseCommandLine } from './commandLine';

const listWords = (line: string) => parseCommandLine(line).map(({ name, args }) => [name, ...args]);

test.each([
  ['git  status ', [['git', 'status']]],
  ['git commit -m "fix: it\'s \\"done\\""', [['git', 'commit', '-m', 'fix: it\'s "done"']]],
  ["echo 'a \\ b'", [['echo', 'a \\ b']]],
  ['echo a\\ b "" c"d e"f', [['echo', 'a b', '', 'cd ef']]],
  ['cat　日本語.txt', [['cat', '日本語.txt']]],
  ['echo $HOME *.dart "a|b"', [['echo', '$HOME', '*.dart', 'a|b']]],
  ['cd lib&&ls', [['cd', 'lib'], ['ls']]],
  ['cd lib\r\nls\n', [['cd', 'lib'], ['ls']]],
  ['ls \\\n  lib', [['ls', 'lib']]],
  ['   ', []],
])('parses %j', (line, expected) => {
  expect(listWords(line)).toEqual(expected);
});

test.each(['echo "open', "echo it's"])('refuses the unclosed quote in %j', (line) => {
  expect(() => parseCommandLine(line)).toThrow(expect.objectContaining({ code: 'unclosedQuote' }) as Error);
});

test.each(['|', '||', '>', '>>', '<', ';', '&', '`', '$('])('refuses the operator %s', (operator) => {
  expect(() => parseCommandLine(`echo a ${operator} b`)).toThrow(
    expect.objectContaining({ code: 'unsupportedOperator', parameters: { operator } }) as Error,
  );
});

test('reads escaped words back unchanged', () => {
  const unit = fc.constantFrom(...Array.from('a \'"\\$(&|;<>`\n\r\t　語😀'));
  const wordList = fc.array(fc.string({ unit, minLength: 1 }), { minLength: 1 });

  fc.assert(
    fc.property(wordList, (words) => {
      expect(listWords(words.map(escapeWord).join(' '))).toEqual([words]);
    }),
    { seed: 1 },
  );
});
