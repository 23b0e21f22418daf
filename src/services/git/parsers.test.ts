import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { classifyGitFailure } from './classifyGitFailure';
import { DiffParser } from './DiffParser';
import { formatGitCommand } from './formatGitCommand';
import { gitArgs } from './gitArgs';
import { refNameSchema, remoteUrlSchema } from './gitInputs';
import { parseFileStats } from './parseFileStats';
import { parseGitStatus } from './parseGitStatus';
import { parseProgress } from './parseProgress';
import { parseRemoteUrl } from './remoteUrl';

fc.configureGlobal({ seed: 7 });

const characterArbitrary = fc.constantFrom(...Array.from(` \t\n"'\\$\`!#?*-+@:12u.a/日`));
const textArbitrary = fc.string({ unit: characterArbitrary, minLength: 1 });

test('parseGitStatus returns any path unchanged', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (path, originalPath) => {
      const records = [
        `1 .M N... 1 1 1 a b ${path}`,
        `2 R. N... 1 1 1 a b R100 ${path}`,
        originalPath,
        `u UD N... 1 1 1 1 a b c ${path}`,
        `? ${path}`,
      ];

      expect(parseGitStatus(`# branch.head main\0${records.join('\0')}\0`)).toMatchObject({
        staged: [{ path, originalPath }],
        unstaged: [
          { path, kind: 'modified' },
          { path, kind: 'untracked' },
        ],
        conflicts: [{ path, hasOurs: true, hasTheirs: false }],
      });
    }),
  );
});

test('parseFileStats returns any renamed path unchanged', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (path, originalPath) => {
      const output = `:1 1 a b R090\0${originalPath}\0${path}\0` + `3\t4\t\0${originalPath}\0${path}\0`;

      expect(parseFileStats(output)).toEqual([
        { path, originalPath, kind: 'renamed', lineStats: { addedCount: 3, removedCount: 4 } },
      ]);
    }),
  );
});

test('DiffParser returns any lines unchanged, wherever a chunk ends', () => {
  const lineArbitrary = fc.oneof(fc.constantFrom('++ b/file', '@@ -1 +1 @@', 'diff --git'), fc.string());
  fc.assert(
    fc.property(fc.array(lineArbitrary), fc.nat(), (texts, splitSeed) => {
      const output = `diff --git a b\n--- a\n+++ b\n@@ -0,0 +1,9 @@\n${texts.map((text) => `+${text}\n`).join('')}`;
      const parser = new DiffParser();

      parser.parseChunk(output.slice(0, splitSeed % output.length));
      parser.parseChunk(output.slice(splitSeed % output.length));

      expect(
        parser
          .finishDiff({ isTruncated: false })
          .lines.slice(1)
          .map(({ text }) => text),
      ).toEqual(texts);
    }),
  );
});

test('parseProgress returns the last report of a chunk', () => {
  const chunk =
    'remote: Counting objects: 100% (5/5), done.\nReceiving objects:  20% (1/5)\rReceiving objects:  40% (2/5)\r';

  expect(parseProgress(chunk)).toEqual({ phase: 'receiving', fraction: 0.4 });
});

describe('formatGitCommand', () => {
  test.each([
    [gitArgs.commit('init'), 'git commit -m "init"'],
    [gitArgs.commit('Say "hi"!'), `git commit -m 'Say "hi"!'`],
    [gitArgs.stage({ path: 'lib/my file.dart' }), 'git add -- "lib/my file.dart"'],
    [gitArgs.push('origin', 'main', { isSettingUpstream: true }), 'git push -u origin main'],
  ])('formats %j', (args, expectedCommand) => {
    expect(formatGitCommand(args)).toBe(expectedCommand);
  });

  test('gives a shell the same arguments back', () => {
    const args = fc.sample(textArbitrary, 300);

    const output = execFileSync('sh', ['-c', `git() { printf '%s\\0' "$@"; }; ${formatGitCommand(args)}`]);

    expect(output.toString().split('\0').slice(0, -1)).toEqual(args);
  });
});

describe('remote URLs', () => {
  test.each([
    ['https://GitHub.com/user/app.git', 'https_token', 'github.com'],
    ['https://git.example.com:8443/group/app/', 'https_token', 'git.example.com:8443'],
    ['git@github.com:user/app.git', 'ssh_key', 'github.com'],
    ['ssh://git@git.example.com:2222/app.git', 'ssh_key', 'git.example.com'],
  ])('parses %s', (url, credentialType, host) => {
    expect(parseRemoteUrl(url)).toEqual({ credentialType, host, repositoryName: 'app' });
  });

  test.each([
    ['--upload-pack=program', 'urlFormat'],
    ['-oOption:path', 'urlFormat'],
    ['ssh://-oOption/path', 'urlFormat'],
    ['ext::program', 'urlFormat'],
    ['file:///data/app', 'urlFormat'],
    ['http://git.example.com/app.git', 'urlFormat'],
    ['https://user:test-token@git.example.com/app.git', 'urlHasPassword'],
    [' ', 'required'],
  ])('rejects %j with %s', (url, issue) => {
    expect(remoteUrlSchema.safeParse(url).error?.issues).toMatchObject([{ message: issue }]);
  });

  test('accepts a pasted clone command', () => {
    expect(remoteUrlSchema.parse('git clone git@github.com:user/app.git\n')).toBe(
      'git@github.com:user/app.git',
    );
  });
});

test('Git accepts every branch name that refNameSchema accepts', () => {
  const nameArbitrary = fc.string({
    unit: fc.constantFrom('a', '.', '/', '@', '{', '-', '.lock', '日', '+'),
    maxLength: 4,
  });
  const names = fc.sample(nameArbitrary, 150).filter((name) => refNameSchema.safeParse(name).success);

  const acceptedNames = names.map((name) =>
    execFileSync('git', ['check-ref-format', '--branch', name]).toString().trim(),
  );

  expect(acceptedNames).toEqual(names);
});

describe('classifyGitFailure', () => {
  test('masks secrets in the detail and the message', () => {
    const error = classifyGitFailure(
      { exitCode: 1, stdout: '', stderr: 'remote: got test-token' },
      { host: '', secrets: ['test-token'] },
    );

    expect(error).toMatchObject({
      message: 'git exited with code 1: remote: got ****',
      parameters: { detail: 'remote: got ****' },
    });
  });

  test('reports a full disk', () => {
    const stderr = 'error: unable to write file .git/objects/ab: No space left on device';

    expect(classifyGitFailure({ exitCode: 128, stdout: '', stderr })).toMatchObject({ code: 'diskFull' });
  });
});
