import { parsePubspec, safeParsePubspec } from './pubspec';

describe('version', () => {
  test.each([
    ['version: 1.2.0+7', '1.2.0', 7],
    ['version: 1.2.0', '1.2.0', 1],
    ['version: 1.2.0-beta.1+3', '1.2.0-beta.1', 3],
    ['version: 1.2.0+build.12.3', '1.2.0', 123],
    ['version: 1.2.0+0', '1.2.0', 1],
    ['version: 1.2.0+beta', '1.2.0', 1],
    ['version: "1.2.0+007" # comment', '1.2.0', 7],
    ['version: 1.2', '1.0', 1],
    ['version: 1.2+7', '1.0', 1],
    ['version:', '1.0', 1],
    ['', '1.0', 1],
  ])('%j gives versionName %s and versionCode %d', (line, versionName, versionCode) => {
    expect(parsePubspec(`name: app\n${line}\n`)).toMatchObject({ versionName, versionCode });
  });

  test('keeps a version that looks like a number as it was written', () => {
    expect(parsePubspec('name: app\nversion: 1.10\n').version).toBe('1.10');
  });
});

test.each([
  ['^1.0.0', { source: 'hosted', constraint: '^1.0.0', hostedUrl: null }],
  ['', { source: 'hosted', constraint: null }],
  ['{ hosted: "https://a.test", version: 1.0.0 }', { constraint: '1.0.0', hostedUrl: 'https://a.test' }],
  ['{ hosted: { name: a, url: "https://a.test" } }', { constraint: null, hostedUrl: 'https://a.test' }],
  ['{ sdk: flutter }', { source: 'sdk', sdk: 'flutter' }],
  ['{ path: ../a }', { source: 'path', path: '../a' }],
  ['{ git: "https://a.test/a.git" }', { source: 'git', url: 'https://a.test/a.git', ref: null }],
  ['{ git: { url: a.git, ref: 1e10 } }', { source: 'git', url: 'a.git', ref: '1e10' }],
])('reads the dependency %j', (descriptor, expected) => {
  expect(parsePubspec(`name: app\ndependencies:\n  a: ${descriptor}\n`).dependencies).toMatchObject([
    expected,
  ]);
});

test('reads assets that are written as paths or as maps', () => {
  const text = 'name: app\nflutter:\n  assets:\n    - a/\n    - path: b.png\n      flavors: [free]\n';

  expect(parsePubspec(text).assets).toEqual(['a/', 'b.png']);
});

test('reads the default flavor', () => {
  expect(parsePubspec('name: app\nflutter:\n  default-flavor: free\n').defaultFlavor).toBe('free');
});

test('reads a file with a BOM and CRLF like a clean one', () => {
  const text = 'name: app\ndescription: >\n  日本語の\n  説明\nversion: 1.0.0+2\n';

  expect(parsePubspec(`\uFEFF${text.replaceAll('\n', '\r\n')}`)).toEqual(parsePubspec(text));
});

test.each([
  ['a duplicate key', 'name: a\n\nname: b\n', 'invalidYaml', 3],
  ['a tab as indentation', 'name: a\ndependencies:\n\thttp: any\n', 'invalidYaml', 3],
  ['a full-width space after a colon', 'name: a\nversion:\u30001.0.0\nb: c\n', 'invisibleCharacter', 2],
  ['CR line endings', 'name: a\rversion: 1.0.0\r', 'invisibleCharacter', 1],
  ['an unknown anchor', 'name: a\nversion: *missing\n', 'invalidYaml', 2],
  ['merge conflict markers', 'name: a\n<<<<<<< HEAD\nversion: 1.0.0\n=======\n', 'invalidYaml', 2],
  ['a list of dependencies', 'name: a\ndependencies:\n  - http\n', 'invalidField', 3],
  ['no name', 'version: 1.0.0\n', 'missingName', 1],
  ['an empty file', '', 'missingName', 1],
  ['an oversized file', `name: a\n${'#\n'.repeat(100_000)}`, 'tooLarge', 1],
])('rejects %s', (_, text, code, lineNumber) => {
  expect(safeParsePubspec(text)).toMatchObject({ code, lineNumber });
});
