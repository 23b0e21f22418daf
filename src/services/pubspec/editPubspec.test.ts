import {
  addAsset,
  addFontFile,
  removeAsset,
  removeDependency,
  removeFontFile,
  setDependencyConstraint,
  setPubspecDescription,
  setPubspecVersion,
} from './editPubspec';

const NAME = 'name: app\n';

describe('setPubspecVersion', () => {
  test.each([
    ['a comment', 'version: 1.0.0 # release\n', 'version: 2.0.0+5 # release\n'],
    ['single quotes', "version: '1.0.0'\n", "version: '2.0.0+5'\n"],
    ['double quotes', 'version:   "1.0.0"\n', 'version:   "2.0.0+5"\n'],
    ['an anchor', 'version: &v 1.0.0\nother: *v\n', 'version: &v 2.0.0+5\nother: *v\n'],
    ['the anchor of an alias', 'other: &v 1.0.0\nversion: *v\n', 'other: &v 1.0.0\nversion: 2.0.0+5\n'],
    ['the comment of an empty value', 'version: # later\n', 'version: 2.0.0+5 # later\n'],
    ['a nested key of that name', 'tool:\n  version: 1\n', 'version: 2.0.0+5\ntool:\n  version: 1\n'],
  ])('keeps %s', (_, text, expected) => {
    expect(setPubspecVersion(NAME + text, '2.0.0+5')).toBe(NAME + expected);
  });

  test('adds the line to a file that has no final line ending', () => {
    expect(setPubspecVersion('# a\r\nname: app', '1.0.0')).toBe('# a\r\nname: app\r\nversion: 1.0.0');
  });
});

describe('setPubspecDescription', () => {
  test.each([
    ['true', '"true"'],
    ['a: b # c', '"a: b # c"'],
    ['x\nname: other', '"x\\nname: other"'],
    ['日本語', '日本語'],
  ])('writes %j as text', (description, expected) => {
    expect(setPubspecDescription(`${NAME}description: old\n`, description)).toBe(
      `${NAME}description: ${expected}\n`,
    );
  });

  test('keeps the style and the comment of a folded description', () => {
    const text = `${NAME}description: > # short\n    one\n    two\n\n# next\nversion: 1.0.0\n`;

    expect(setPubspecDescription(text, 'new')).toBe(
      `${NAME}description: >- # short\n    new\n\n# next\nversion: 1.0.0\n`,
    );
  });
});

describe('setDependencyConstraint', () => {
  test.each([
    ['a missing section', '', 'dependencies:\n  http: ^1.6.0\n'],
    ['an empty section', 'dependencies: # none\n', 'dependencies: # none\n  http: ^1.6.0\n'],
    ['a null section', 'dependencies: null\n', 'dependencies:\n  http: ^1.6.0\n'],
    ['an empty flow map', 'dependencies: {}\n', 'dependencies: {http: ^1.6.0}\n'],
    ['a flow map', 'dependencies: { a: any }\n', 'dependencies: { a: any, http: ^1.6.0 }\n'],
    [
      'a sorted list',
      'dependencies:\n    a: any\n    z: any\n',
      'dependencies:\n    a: any\n    http: ^1.6.0\n    z: any\n',
    ],
    [
      'a list that ends in a Git dependency',
      'dependencies:\n  a:\n    git: a.git\n\n# tools\nother: 1\n',
      'dependencies:\n  a:\n    git: a.git\n  http: ^1.6.0\n\n# tools\nother: 1\n',
    ],
    [
      'a hosted descriptor',
      'dependencies:\n  http:\n    hosted: https://a.test\n    version: 1.0.0\n',
      'dependencies:\n  http:\n    hosted: https://a.test\n    version: ^1.6.0\n',
    ],
  ])('edits %s', (_, text, expected) => {
    expect(setDependencyConstraint(NAME + text, 'dependencies', 'http', '^1.6.0')).toBe(NAME + expected);
  });

  test('quotes a range', () => {
    expect(
      setDependencyConstraint(`${NAME}dependencies:\n  a:\n`, 'dependencies', 'a', '>=1.0.0 <2.0.0'),
    ).toBe(`${NAME}dependencies:\n  a: ">=1.0.0 <2.0.0"\n`);
  });

  test('refuses a section that is an alias, whose edit would change another key', () => {
    const text = `${NAME}shared: &shared\n  a: any\ndependencies: *shared\n`;

    expect(() => setDependencyConstraint(text, 'dependencies', 'b', 'any')).toThrow(
      expect.objectContaining({ code: 'unsupportedEdit', lineNumber: 4 }) as Error,
    );
  });
});

describe('removeDependency', () => {
  test.each([
    [
      'with its descriptor',
      'dependencies:\n  a:\n    path: ../a # local\n  # about b\n  b: any\n',
      'dependencies:\n  # about b\n  b: any\n',
    ],
    ['as the last one', 'dependencies:\n  a:\nother: 1\n', 'dependencies:\nother: 1\n'],
    ['from the start of a flow map', 'dependencies: { a: any, b: any }\n', 'dependencies: { b: any }\n'],
    ['from the end of a flow map', 'dependencies: { b: any, a: any }\n', 'dependencies: { b: any }\n'],
  ])('removes one %s', (_, text, expected) => {
    expect(removeDependency(NAME + text, 'dependencies', 'a')).toBe(NAME + expected);
  });

  test('refuses to remove an anchor that is in use', () => {
    const text = `${NAME}dependencies:\n  a: &v ^1.0.0\n  b: *v\n`;

    expect(() => removeDependency(text, 'dependencies', 'a')).toThrow(
      expect.objectContaining({ code: 'unsupportedEdit' }) as Error,
    );
  });
});

describe('assets', () => {
  const ASSET_MAP = `${NAME}flutter:\n  assets:\n  - path: a.png\n    flavors:\n    - free\n`;

  test('appends after an asset map, at the indentation of its list', () => {
    expect(addAsset(ASSET_MAP, 'b.png')).toBe(`${ASSET_MAP}  - b.png\n`);
  });

  test('removes an asset map with its fields', () => {
    expect(removeAsset(`${ASSET_MAP}  # second\n  - b.png\n`, 0)).toBe(
      `${NAME}flutter:\n  assets:\n  # second\n  - b.png\n`,
    );
  });

  test('removes the key with the last asset', () => {
    expect(removeAsset(`${ASSET_MAP}  generate: true\n`, 0)).toBe(`${NAME}flutter:\n  generate: true\n`);
  });
});

describe('fonts', () => {
  const FONTS = `${NAME}flutter:\n  fonts:\n    - family: Inter\n      fonts:\n        - asset: a.ttf\n`;
  const BOLD_FILE = { asset: 'b.ttf', weight: '700', style: null };
  const BOLD_LINES = '        - asset: b.ttf\n          weight: 700\n';

  test('adds a file to its family', () => {
    expect(addFontFile(FONTS, 'Inter', BOLD_FILE)).toBe(FONTS + BOLD_LINES);
  });

  test('removes one file of a family', () => {
    expect(removeFontFile(FONTS + BOLD_LINES, 'Inter', BOLD_FILE)).toBe(FONTS);
  });

  test('removes the fonts key with the last file', () => {
    expect(removeFontFile(FONTS, 'Inter', { asset: 'a.ttf', weight: null, style: null })).toBe(
      `${NAME}flutter:\n`,
    );
  });
});
