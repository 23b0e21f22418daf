import fc from 'fast-check';

import {
  directoryNameSchema,
  findAvailableName,
  findNameIssue,
  organizationSchema,
  packageNameSchema,
} from './projectNames';

test.each([
  ['demo_app', undefined],
  ['a'.repeat(64), undefined],
  ['', 'required'],
  ['a'.repeat(65), 'tooLong'],
  ['MyApp', 'packageNameFormat'],
  ['2048', 'packageNameFormat'],
  ['my-app', 'packageNameFormat'],
  ['class', 'reservedWord'],
  ['package', 'reservedWord'],
  ['path', 'dependencyName'],
  ['flutter', 'dependencyName'],
  ['existing_app', 'taken'],
])('package name "%s" has issue %s', (name, expectedIssue) => {
  expect(findNameIssue(packageNameSchema, name, ['existing_app'])).toBe(expectedIssue);
});

test.each([
  ['com.example', undefined],
  ['jp.co.My_Company', undefined],
  ['example', 'organizationFormat'],
  ['com..example', 'organizationFormat'],
  ['com.1up', 'organizationFormat'],
  ['in.example', 'organizationKeyword'],
  ['com.new', 'organizationKeyword'],
])('organization "%s" has issue %s', (orgId, expectedIssue) => {
  expect(findNameIssue(organizationSchema, orgId)).toBe(expectedIssue);
});

test('numbers a suggested name that is taken', () => {
  expect(findAvailableName('家計簿', ['家計簿', '家計簿_2'])).toBe('家計簿_3');
});

test('turns any suggestion into a valid directory name', () => {
  const suggestions = fc.oneof(
    fc.string({ maxLength: 200, size: 'max' }),
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
  );
  fc.assert(
    fc.property(suggestions, (suggestedName) => {
      expect(findNameIssue(directoryNameSchema, findAvailableName(suggestedName, []))).toBeUndefined();
    }),
    { seed: 1, numRuns: 500 },
  );
});
