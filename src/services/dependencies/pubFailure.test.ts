import { classifyPubFailure } from './pubFailure';

const NO_MATCHING_VERSION =
  "Because demo_app depends on http 1.5.0 which doesn't match any versions, version solving failed.";

test.each([
  [
    'yaml',
    "Because demo_app depends on yaml any which doesn't exist (could not find package yaml in cache), version solving failed.\n\nTry again without --offline!",
  ],
  [
    'http_parser',
    "So, because http_parser doesn't exist (could not find package\n  http_parser in cache) and demo_app depends on http ^1.6.0, version solving failed.",
  ],
  ['http', NO_MATCHING_VERSION],
  ['http', NO_MATCHING_VERSION.replace('1.5.0', '>=1.5.0 <1.6.0')],
  [
    'http',
    'Because no versions of http match ^1.5.0 and dio 5.9.0 depends on http ^1.5.0, version solving failed.',
  ],
])('names %s as missing when pub ran offline', (packageName, output) => {
  expect(classifyPubFailure(output, true)).toEqual({ kind: 'missingPackage', packageName });
});

test.each([
  ['missingPackage', 'Got socket error trying to find package yaml at https://pub.dev.'],
  ['versionConflict', NO_MATCHING_VERSION],
  [
    'versionConflict',
    "Because demo_app depends on typo any which doesn't exist (could not find package typo at https://pub.dev), version solving failed.",
  ],
  [
    'sdkMismatch',
    'The current Dart SDK version is 3.12.1.\n\nBecause demo_app requires SDK version ^3.99.0, version solving failed.',
  ],
  [
    'unknown',
    "Error on line 13, column 8 of pubspec.yaml: While parsing a flow sequence, expected ',' or ']'.",
  ],
])('classifies an online failure as %s', (kind, output) => {
  expect(classifyPubFailure(output, false).kind).toBe(kind);
});

test("leaves flutter's own notices out of the explanation", () => {
  const output = `Flutter assets will be downloaded from https://a.test. Make sure you trust this source!\n${NO_MATCHING_VERSION}\nFailed to update packages.\n`;

  expect(classifyPubFailure(output, false)).toEqual({
    kind: 'versionConflict',
    explanation: NO_MATCHING_VERSION,
  });
});
