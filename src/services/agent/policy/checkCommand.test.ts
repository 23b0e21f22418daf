import fc from 'fast-check';

import { ToolRefusal } from '../ToolError';
import { type AgentProgram, checkCommand } from './checkCommand';

function checkLine(line: string) {
  const [program, ...args] = line.split(' ');
  return checkCommand(program as AgentProgram, args);
}

test.each([
  'git status -sb',
  'git log -5 --oneline --format=%s -- lib',
  'git diff --cached -U1 HEAD~1..HEAD',
  'git show HEAD:lib/main.dart',
  'git branch -vv',
  'git branch --list feature',
  'git stash list',
  'git remote -v',
  'flutter analyze',
  'flutter pub outdated',
  'dart format --output=none .',
])('%s is read-only', (line) => {
  expect(checkLine(line).isReadOnly).toBe(true);
});

test.each([
  'git commit -am fix',
  'git commit -m --amend',
  'git reset --hard',
  'git branch feature',
  'git branch -v feature',
  'git branch -D --list',
  'git tag v1',
  'git stash',
  'git switch -c feature',
  'git fetch',
  'git push -u origin main',
  'flutter pub add dev:mocktail http:^1.2.0',
  'flutter test --name=counter',
  'dart format .',
  'dart format -o none --output write .',
  'dart fix --apply',
  'dart run build_runner build --delete-conflicting-outputs',
])('%s needs Allow changes', (line) => {
  expect(checkLine(line).isReadOnly).toBe(false);
});

test.each([
  'git -C lib status',
  'git --git-dir=other status',
  'git -c core.pager=cat log',
  'git config user.name',
  'git constructor',
  'git clone origin',
  'git remote add other lib',
  'git fetch --upload-pack=program origin',
  'git fetch --upload-p=program origin',
  'git pull origin -- --upload-pack=program',
  'git push --force',
  'git push origin +main',
  'git push origin :main',
  'git diff --no-index a b',
  'git diff -pO order',
  'git log --output=log.txt',
  'git log --pretty --output=log.txt',
  'git rebase --exec program',
  'git commit -aF message.txt',
  'flutter run',
  'flutter analyze --write=out.txt',
  'flutter pub publish',
  'flutter pub get --directory=other',
  'flutter pub add local:{path:other}',
  'dart pub global activate tool',
  'dart run --packages=other main.dart',
])('refuses %s', (line) => {
  expect(() => checkLine(line)).toThrow(ToolRefusal);
});

test('keeps flutter analyze from resolving packages', () => {
  expect(checkLine('flutter analyze lib').args).toEqual(['analyze', '--no-pub', 'lib']);
});

test('does not treat a commit message as a path', () => {
  expect(checkCommand('git', ['commit', '-m', '/api: fix ..', 'lib']).paths).toEqual(['lib']);
});

test('refuses an unlisted option wherever it stands among listed ones', () => {
  const listedArgs = fc.array(
    fc.constantFrom('-p', '--stat', '-3', '--format', '-U', '--grep=a', 'HEAD', '-n1'),
  );

  fc.assert(
    fc.property(listedArgs, listedArgs, (before, after) => {
      expect(() => checkCommand('git', ['log', ...before, '--output=a', ...after])).toThrow(ToolRefusal);
    }),
    { seed: 1 },
  );
});
