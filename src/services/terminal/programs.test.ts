import type { ProgramName } from './commandNames';
import { changesPackages, needsCredentials, runsProjectCode, toProgram } from './programs';

function parseProgram(line: string) {
  const [name, ...args] = line.split(' ');
  return toProgram(name as ProgramName, args);
}

test.each([
  ['flutter test', true],
  ['dart --enable-asserts tool.dart', true],
  ['pub -C example run tool', true],
  ['git status', true],
  ['flutter --version', false],
  ['dart format .', false],
  ['pub get', false],
  ['ssh host', false],
])('runsProjectCode for %s is %s', (line, expected) => {
  expect(runsProjectCode(parseProgram(line))).toBe(expected);
});

test.each([
  ['pub add test', true],
  ['dart pub upgrade', true],
  ['flutter build apk', true],
  ['pub run build_runner watch', false],
  ['git clean', false],
])('changesPackages for %s is %s', (line, expected) => {
  expect(changesPackages(parseProgram(line))).toBe(expected);
});

test.each([
  ['ssh host', true],
  ['git -C status push', true],
  ['git -c core.quotePath=false commit', false],
  ['dart run', false],
])('needsCredentials for %s is %s', (line, expected) => {
  expect(needsCredentials(parseProgram(line))).toBe(expected);
});
