import fc from 'fast-check';

import { maskSecrets, SecretMasker } from './SecretMasker';

function maskChunks(chunks: string[], secrets: string[]): string {
  const masker = new SecretMasker(secrets);
  return chunks.map((chunk) => masker.maskChunk(chunk)).join('') + masker.flush();
}

test('masks a secret that is split across chunks', () => {
  expect(maskChunks(['token=hun', 'te', 'r2 ok'], ['hunter2'])).toBe('token=**** ok');
});

test('treats pattern characters in a secret as text', () => {
  expect(maskSecrets('a.c abc $\\1', ['a.c', '$\\1'])).toBe('**** abc ****');
});

test('masks a secret that contains another one whole', () => {
  expect(maskSecrets('secret-long', ['secret', 'secret-long'])).toBe('****');
});

test('gives the same result however the text is chunked', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 6 });
  fc.assert(
    fc.property(fc.array(text), fc.array(text, { maxLength: 3 }), (chunks, secrets) => {
      expect(maskChunks(chunks, secrets)).toBe(maskSecrets(chunks.join(''), secrets));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
