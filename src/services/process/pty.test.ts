import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { quoteShellCommand } from './pty';

test('passes every word through a shell unchanged', () => {
  const word = fc.string({ unit: fc.constantFrom(...Array.from('a \'"\\$(){}&|;<>`*?~#!\n語')) });

  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), (words) => {
      const command = quoteShellCommand(['printf', '%s\\0', ...words]);

      expect(execFileSync('sh', ['-c', command], { encoding: 'utf8' }).split('\0')).toEqual([...words, '']);
    }),
    { seed: 1, numRuns: 50 },
  );
});
