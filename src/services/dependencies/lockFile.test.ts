import fc from 'fast-check';
import { stringify } from 'yaml';

import { parseLockFile } from './lockFile';

const lockedPackages = fc.record({
  dependency: fc.constantFrom('direct main', 'direct dev', 'transitive'),
  description: fc.record({ name: fc.constant('version'), url: fc.webUrl() }),
  source: fc.constantFrom('hosted', 'git'),
  version: fc.constantFrom('1.0.0', '0.13.6+2', '2.0.0-dev.1'),
});

test('reads the packages that a YAML writer wrote, whatever the quoting and the line ending', () => {
  fc.assert(
    fc.property(
      fc.dictionary(fc.stringMatching(/^[a-z][a-z0-9_]{0,20}$/), lockedPackages),
      fc.constantFrom('PLAIN' as const, 'QUOTE_DOUBLE' as const),
      fc.constantFrom('\n', '\r\n'),
      (packages, defaultStringType, lineEnding) => {
        const options = { defaultStringType, defaultKeyType: 'PLAIN', lineWidth: 0 } as const;
        const text = stringify({ packages, sdks: { dart: '>=3.0.0' } }, options).replaceAll('\n', lineEnding);

        expect([...parseLockFile(text).values()]).toMatchObject(
          Object.entries(packages).map(([name, { description, ...fields }]) => ({
            name,
            url: description.url,
            ...fields,
          })),
        );
      },
    ),
    { seed: 20_270_111 },
  );
});

test('reads the ref and the commit of a Git package', () => {
  const text = `packages:
  charts:
    dependency: "direct main"
    description:
      path: "."
      ref: HEAD
      resolved-ref: "1a2b3c"
      url: "https://example.com/charts.git"
    source: git
    version: "1.0.0"
`;

  expect(parseLockFile(text).get('charts')).toMatchObject({ ref: 'HEAD', commit: '1a2b3c' });
});
