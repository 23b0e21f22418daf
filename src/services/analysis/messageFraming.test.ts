import fc from 'fast-check';

import { frameMessage, MessageReader } from './messageFraming';

test('counts Content-Length in UTF-8 bytes', () => {
  expect(frameMessage('a→😀')).toBe('Content-Length: 8\r\n\r\na→😀');
});

test('reads the same bodies however the stream is split', () => {
  const bodyLists = fc.array(fc.string({ unit: 'grapheme', minLength: 1 }));
  fc.assert(
    fc.property(bodyLists, fc.integer({ min: 1, max: 60 }), (bodies, chunkLength) => {
      const characters = Array.from(bodies.map(frameMessage).join(''));
      const reader = new MessageReader();
      const readBodies: string[] = [];
      for (let index = 0; index < characters.length; index += chunkLength) {
        readBodies.push(...reader.readMessages(characters.slice(index, index + chunkLength).join('')));
      }
      expect(readBodies).toEqual(bodies);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('skips a banner and other headers', () => {
  const stream = 'Welcome to Dart\nContent-Length: 2\r\nContent-Type: application/vscode-jsonrpc\r\n\r\n{}';

  expect(new MessageReader().readMessages(stream)).toEqual(['{}']);
});
