import { getLanguageVersion, isBreakingUpgrade, isValidConstraint, satisfiesConstraint } from './versions';

test.each([
  ['1.6.0', '^1.2.0', true],
  ['2.0.0', '^1.2.0', false],
  ['2.0.0-dev.1', '^1.2.0', false],
  ['1.1.9', '^1.2.0', false],
  ['0.19.5', '^0.19.0', true],
  ['0.20.0', '^0.19.0', false],
  ['0.0.9', '^0.0.3', true],
  ['6.1.5', '^6.1.5+1', false],
  ['1.2.2', '1.2.2', true],
  ['1.2.2+1', '1.2.2', false],
  ['1.0.0', '>=1.0.0 <2.0.0', true],
  ['2.0.0', '>= 1.0.0 < 2.0.0', false],
  ['1.0.0', '>1.0.0', false],
  ['2.0.0', '<=2.0.0', true],
  ['9.9.9', 'any', true],
  ['9.9.9', null, true],
  ['1.0.0', '~1.0.0', false],
])('satisfiesConstraint(%s, %s) is %s', (version, constraint, expected) => {
  expect(satisfiesConstraint(version, constraint)).toBe(expected);
});

test.each(['', '1.2', '^1', '~1.2.0', '^1.0.0 || ^2.0.0', '^1.0.0 <1.5.0', 'latest'])(
  'rejects the constraint %j',
  (constraint) => {
    expect(isValidConstraint(constraint)).toBe(false);
  },
);

test.each([
  ['1.2.2', '1.6.0', false],
  ['1.2.2', '2.0.0', true],
  ['0.19.0', '0.19.1', false],
  ['0.19.0', '0.20.2', true],
])('isBreakingUpgrade(%s, %s) is %s', (fromVersion, toVersion, expected) => {
  expect(isBreakingUpgrade(fromVersion, toVersion)).toBe(expected);
});

test.each([
  ['^3.12.1', '3.12'],
  ['<4.0.0 >=3.4.0', '3.4'],
  ['<4.0.0', null],
  ['any', null],
])('the language version of %s is %s', (constraint, expected) => {
  expect(getLanguageVersion(constraint)).toBe(expected);
});
