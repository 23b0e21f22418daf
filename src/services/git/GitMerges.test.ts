import { commitOnBranch } from '@dev/git/gitProjects';
import { commitFiles } from '@dev/git/repositories';

import { createGitFixture, RELATED_ONLY } from './__fixtures__/createGitFixture';

const CONFLICT = { path: 'a.txt', hasOurs: true, hasTheirs: true };

async function createConflictFixture() {
  const fixture = await createGitFixture({ 'a.txt': 'first\nbase\n' });
  await commitOnBranch(fixture.project, 'feature', {
    'a.txt': 'first\ntheirs\n',
    'b.txt': 'merged cleanly\n',
  });
  await commitFiles(fixture.directory, { 'a.txt': 'first\nours\n' });
  const outcome = await fixture.git.merges.mergeBranch(fixture.project, 'feature', RELATED_ONLY);
  return { ...fixture, outcome };
}

test('lists the conflicts of a merge in progress', async () => {
  const { outcome, getStatus } = await createConflictFixture();

  expect(outcome).toBe('conflicts');
  expect(await getStatus()).toMatchObject({ operation: 'merge', conflicts: [CONFLICT] });
});

test('finds the line of the first conflict marker', async () => {
  const { git, project } = await createConflictFixture();

  expect(await git.merges.findConflictMarker(project, CONFLICT)).toBe(2);
});

test('finds no marker in a resolved file', async () => {
  const { git, project, writeFiles } = await createConflictFixture();
  await writeFiles({ 'a.txt': 'resolved\n' });

  expect(await git.merges.findConflictMarker(project, CONFLICT)).toBeNull();
});

test('finishes with a merge commit once the conflict is marked resolved', async () => {
  const { git, project, writeFiles } = await createConflictFixture();
  await writeFiles({ 'a.txt': 'resolved\n' });
  await git.merges.markResolved(project, CONFLICT);

  await git.merges.continueOperation(project, 'merge');

  const [commit] = await git.history.listCommits(project, 0);
  expect(commit).toMatchObject({ isMerge: true, message: "Merge branch 'feature'" });
});

test('restores the files when aborted', async () => {
  const { git, project, getStatus } = await createConflictFixture();

  await git.merges.abortOperation(project, 'merge');

  expect(await getStatus()).toMatchObject({ operation: null, changeCount: 0 });
});

test.each(['stageAll', 'unstageAll'] as const)('leaves conflicts unresolved after %s', async (methodName) => {
  const { git, project, getStatus } = await createConflictFixture();

  await git.changes[methodName](project, [CONFLICT]);

  expect(await getStatus()).toMatchObject({ operation: 'merge', conflicts: [CONFLICT] });
});

test.each(['ours', 'theirs'] as const)('resolves a conflict with %s', async (side) => {
  const { git, project, getStatus, readFile } = await createConflictFixture();

  await git.merges.takeSide(project, CONFLICT, side);

  expect(await readFile('a.txt')).toBe(`first\n${side}\n`);
  expect((await getStatus()).conflicts).toEqual([]);
});

test('resolves a conflict with the side that deleted the file', async () => {
  const { git, project, directory, getStatus, runGit } = await createGitFixture();
  await commitOnBranch(project, 'feature', { 'a.txt': 'theirs\n' });
  await runGit('rm', 'a.txt');
  await commitFiles(directory, {});
  await git.merges.mergeBranch(project, 'feature', RELATED_ONLY);

  for (const conflict of (await getStatus()).conflicts) await git.merges.takeSide(project, conflict, 'ours');

  expect(await getStatus()).toMatchObject({ operation: 'merge', changeCount: 0 });
});

test('finishes a rebase that was started in a terminal', async () => {
  const { git, project, getStatus, runGit } = await createConflictFixture();
  await runGit('merge', '--abort');
  await Promise.allSettled([runGit('rebase', 'feature')]);
  await git.merges.takeSide(project, CONFLICT, 'theirs');

  await git.merges.continueOperation(project, 'rebase');

  expect(await getStatus()).toMatchObject({ operation: null, branchName: 'main' });
});

test('never reads a branch name as an option', async () => {
  const { git, project, runGit } = await createGitFixture();
  await runGit('update-ref', 'refs/heads/--abort', 'HEAD');

  expect(await git.merges.mergeBranch(project, '--abort', RELATED_ONLY)).toBe('upToDate');
});
