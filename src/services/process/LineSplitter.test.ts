import fc from 'fast-check';

import { LineSplitter } from './LineSplitter';

test('returns the same lines for LF and CRLF at any chunk boundary', () => {
  const lines = fc.array(fc.string({ minLength: 1 }));
  fc.assert(
    fc.property(lines, fc.constantFrom('\n', '\r\n'), fc.nat(40), (expectedLines, lineEnding, splitIndex) => {
      const text = expectedLines.join(lineEnding);
      const splitter = new LineSplitter();

      const actualLines = [
        ...splitter.splitChunk(text.slice(0, splitIndex)),
        ...splitter.splitChunk(text.slice(splitIndex)),
        ...splitter.flush(),
      ];

      expect(actualLines).toEqual(expectedLines);
    }),
    { seed: 1 },
  );
});
