import { diffArrays } from 'diff';
import fc from 'fast-check';

import { normalizeText } from '@/utils/fileText';

import {
  addAsset,
  addFontFile,
  removeDependency,
  setDependencyConstraint,
  setPubspecDescription,
  setPubspecVersion,
} from './editPubspec';
import { applyFieldChanges, getFieldValue, listChangedFields } from './manifestFields';
import { mergeEdits, splitLines } from './mergeEdits';
import { parsePubspec } from './pubspec';
import { applyInputText } from './rawText';

const PARAMETERS = { seed: 20_270_111, numRuns: 200 };

/** The ways in which each top-level key is written. Each level of indentation is one tab. */
const SECTION_VARIANTS = [
  ['name: app', 'name: "app" # 名前', "'name':   app"],
  [
    '',
    'description: An app',
    'description: >-\n\tTwo\n\tlines',
    'description: |\n\tKept\n',
    'description: Plain\n\twrapped',
  ],
  [
    '',
    'version: 1.0.0+1',
    "version: '1.0.0' # release",
    'version: "0.1.0-dev+3"',
    'version: &version 1.0.0',
    'version:',
  ],
  ['', 'environment:\n\tsdk: ^3.4.0', 'environment: { sdk: ">=3.0.0 <4.0.0" }'],
  [
    '',
    'dependencies:',
    'dependencies: { a: any }',
    'dependencies:\n\ta: &shared ^1.0.0 # first\n\n\t# second\n\tz: *shared',
    'dependencies:\n\tflutter:\n\t\tsdk: flutter\n\tgit_package:\n\t\tgit:\n\t\t\turl: a.git\n\t\t\tref: main',
    'dependencies:\n\ta:\n\t\thosted: https://a.test\n\t\tversion: 1.0.0\n\tb:\n\t\tpath: ../b\n\tc:',
  ],
  [
    '',
    'flutter:',
    'flutter:\n\tuses-material-design: true\n\t# assets:\n\t#   - a.png',
    'flutter:\n\tassets: [a.png]',
    'flutter:\n\tassets:\n\t- a/\n\t- path: b.png\n\t  flavors: [free]',
    'flutter:\n\tfonts:\n\t\t- family: Inter\n\t\t  fonts:\n\t\t    - asset: a.ttf',
  ],
  ['', 'tool:\n\tversion: 9\n\tlist: [1, 2]   '],
];

const manifests = fc
  .record({
    sections: fc
      .tuple(...SECTION_VARIANTS.map((variants) => fc.constantFrom(...variants)))
      .map((sections) => sections.filter(Boolean))
      .chain((sections) => fc.shuffledSubarray(sections, { minLength: sections.length })),
    prefix: fc.constantFrom('', '\uFEFF', '---\n', '\uFEFF# header\n'),
    separator: fc.constantFrom('\n', '\n\n', '\n\n# コメント\n'),
    suffix: fc.constantFrom('', '\n', '\n\n# end\n'),
    indent: fc.constantFrom('  ', '    '),
    lineEnding: fc.constantFrom('\n', '\r\n'),
  })
  .map(({ sections, prefix, separator, suffix, indent, lineEnding }) =>
    (prefix + sections.join(separator) + suffix).replaceAll('\t', indent).replaceAll('\n', lineEnding),
  );

const userTexts = fc
  .oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'a1 :#-\'"\\\n{}[],&*!|>%@'.split('')) }),
  )
  .map((text) => text.trim())
  .filter((text) => text !== '');

function countChangedLines(before: string, after: string) {
  // The last line gains a line ending when another is added after it.
  const changes = diffArrays(before.split(/\r?\n/), after.split(/\r?\n/));
  const countLines = (kind: 'added' | 'removed') =>
    changes.flatMap((change) => (change[kind] ? change.value : [])).length;
  return { addedCount: countLines('added'), removedCount: countLines('removed') };
}

test('a save with no change is byte-identical', () => {
  fc.assert(
    fc.property(manifests, (text) => {
      const pubspec = parsePubspec(text);
      const values = {
        description: getFieldValue(pubspec, 'description'),
        version: getFieldValue(pubspec, 'version'),
      };
      const editedText = applyFieldChanges(text, listChangedFields(pubspec, values));

      expect(mergeEdits(text, applyInputText(editedText, normalizeText(editedText)), text)).toBe(text);
    }),
    PARAMETERS,
  );
});

test('a version change alters or adds one line', () => {
  fc.assert(
    fc.property(manifests, (text) => {
      const editedText = setPubspecVersion(text, '7.8.9+10');

      const removedCount = /^\uFEFF?version:/m.test(text) ? 1 : 0;
      expect(countChangedLines(text, editedText)).toEqual({ addedCount: 1, removedCount });
      expect(parsePubspec(editedText)).toEqual({
        ...parsePubspec(text),
        ...{ version: '7.8.9+10', versionName: '7.8.9', versionCode: 10 },
      });
    }),
    PARAMETERS,
  );
});

test('an added line takes the line ending of the file', () => {
  const multilineManifests = manifests.filter((text) => text.includes('\n'));
  fc.assert(
    fc.property(multilineManifests, (text) => {
      const lines = splitLines(addAsset(text, 'new.png')).filter((line) => line.endsWith('\n'));

      expect(lines.every((line) => line.endsWith('\r\n') === text.includes('\r\n'))).toBe(true);
    }),
    PARAMETERS,
  );
});

test('removing a dependency undoes adding it', () => {
  const manifestsWithSection = manifests.filter((text) => text.includes('dependencies:'));
  fc.assert(
    fc.property(manifestsWithSection, (text) => {
      const editedText = setDependencyConstraint(text, 'dependencies', 'http', '>=1.0.0 <2.0.0');

      expect(removeDependency(editedText, 'dependencies', 'http')).toBe(text);
    }),
    PARAMETERS,
  );
});

test('any description reads back as it was typed', () => {
  fc.assert(
    fc.property(manifests, userTexts, (text, description) => {
      expect(parsePubspec(setPubspecDescription(text, description))).toEqual({
        ...parsePubspec(text),
        description,
      });
    }),
    PARAMETERS,
  );
});

test('any asset path and font family read back as they were given', () => {
  fc.assert(
    fc.property(manifests, userTexts, (text, name) => {
      const file = { asset: name, weight: '700', style: null };
      const { assets, fonts } = parsePubspec(addFontFile(addAsset(text, name), name, file));

      expect([assets.at(-1), fonts.at(-1)]).toEqual([name, { family: name, fonts: [file] }]);
    }),
    PARAMETERS,
  );
});
