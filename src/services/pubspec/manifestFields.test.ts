import { findFieldIssue, type ManifestField } from './manifestFields';

test.each<[ManifestField, string, string | undefined]>([
  ['name', '_workspace', undefined],
  ['name', ' ', 'required'],
  ['name', 'My App', 'nameFormat'],
  ['name', 'class', 'reservedWord'],
  ['version', '', undefined],
  ['version', ' 1.2.0+7 ', undefined],
  ['version', '1.2', 'versionFormat'],
  ['version', '1.2.0+2100000001', 'versionCodeTooLarge'],
  ['sdkConstraint', '>=3.4.0 <4.0.0', undefined],
  ['sdkConstraint', '3.4', 'constraintFormat'],
  ['sdkConstraint', 'any', 'sdkLowerBound'],
])('the issue of %s %j is %s', (field, value, expected) => {
  expect(findFieldIssue(field, value)).toBe(expected);
});
