import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { routes } from '@/routes';
import { addLocalRemote, commitOnBranch, createGitProject } from '@dev/git/gitProjects';
import {
  commitFiles,
  createBareRepository,
  FLUTTER_APP_FILES,
  pushFiles,
  writeFiles,
} from '@dev/git/repositories';
import { runGit } from '@dev/git/runProgram';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { getEditorContent } from './support/editor';
import { openGitScreen, tapButton, tapDialogButton, test } from './support/git';
import { expect } from './support/test';

async function commitStagedFile(page: Page, message: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Commit message' }).fill(message);
  await tapButton(page, 'Commit 1 file');
}

test('acceptance 7: stages and commits a change, and explains the command', async ({ app, page }) => {
  const services = await app.launchServices();
  const project = await createProjectWithFiles(services, { 'lib/main.dart': 'void main() {}\n' });
  await services.git.initializeRepository(project.rootDirectory);
  await openGitScreen(app, project);

  await tapButton(page, 'Stage lib/main.dart');
  await commitStagedFile(page, 'init');
  await page.getByRole('textbox', { name: 'Name' }).fill('Test User');
  await page.getByRole('textbox', { name: 'Email' }).fill('user@example.com');
  await tapDialogButton(page, 'Save');
  await expect(page.getByText('Nothing to commit')).toBeVisible();
  await page.getByRole('radio', { name: 'History' }).click();

  await expect(page.getByRole('button', { name: /^init/ })).toBeVisible();
  await tapButton(page, 'About: Commit');
  await expect(page.getByRole('dialog', { name: 'Commit' })).toContainText('git commit -m "init"');
});

test('discards a file with an awkward name from its diff', async ({ app, page }) => {
  const path = `-100%25 "日本語" & it's #1.txt`;
  const project = await createGitProject(await app.launchServices(), { [path]: 'before\n' });
  await writeFiles(project.rootDirectory, { [path]: 'after the edit\n' });
  await openGitScreen(app, project);

  await page.getByText(path, { exact: true }).click();
  await expect(page.getByText('after the edit')).toBeVisible();
  await tapButton(page, 'Discard');
  await tapDialogButton(page, 'Discard');

  await expect(page.getByText('Nothing to commit')).toBeVisible();
  expect(await readFile(`${project.rootDirectory}/${path}`, 'utf8')).toBe('before\n');
});

test('unstages a keystore instead of committing it', async ({ app, page }) => {
  const project = await createGitProject(await app.launchServices(), { 'a.txt': 'one\n' });
  await writeFiles(project.rootDirectory, { 'android/upload.jks': 'test keystore' });
  await openGitScreen(app, project);
  await tapButton(page, 'Stage all');

  await commitStagedFile(page, 'Add signing');
  await tapDialogButton(page, 'Unstage these files');

  await expect(page.getByRole('button', { name: 'Stage android/upload.jks', exact: true })).toBeVisible();
});

test('warns before deleting an unmerged branch', async ({ app, page }) => {
  const project = await createGitProject(await app.launchServices(), { 'a.txt': 'one\n' });
  await commitOnBranch(project, 'experiment', { 'b.txt': 'unmerged\n' });
  await openGitScreen(app, project);
  await page.getByRole('radio', { name: 'Branches' }).click();

  await page.getByRole('button', { name: /^experiment/ }).click();
  await tapDialogButton(page, 'Delete branch');
  await tapDialogButton(page, 'Delete');
  await tapDialogButton(page, 'Delete anyway');

  await expect.poll(() => runGit(project.rootDirectory, 'branch', '--list', 'experiment')).toBe('');
});

test('leads from a rejected push through a pull to the conflict in the editor', async ({ app, page }) => {
  const services = await app.launchServices();
  const project = await createGitProject(services, { 'a.txt': 'base\n' });
  await pushFiles((await addLocalRemote(services, project)).url, { 'a.txt': 'remote\n' });
  await commitFiles(project.rootDirectory, { 'a.txt': 'local\n' });
  await openGitScreen(app, project);

  await tapButton(page, 'Push');
  await tapDialogButton(page, 'Pull');
  await tapButton(page, 'Resolve in editor');

  await expect(getEditorContent(page)).toContainText('<<<<<<< HEAD');
});

test('finishes a merge after its conflict is marked resolved', async ({ app, page }) => {
  const project = await createGitProject(await app.launchServices(), { 'a.txt': 'base\n' });
  await commitOnBranch(project, 'feature', { 'a.txt': 'theirs\n' });
  await commitFiles(project.rootDirectory, { 'a.txt': 'ours\n' });
  await Promise.allSettled([runGit(project.rootDirectory, 'merge', 'feature')]);
  await writeFiles(project.rootDirectory, { 'a.txt': 'resolved\n' });
  await openGitScreen(app, project);

  await tapButton(page, 'Mark resolved');
  await tapButton(page, 'Finish');

  await expect
    .poll(() => runGit(project.rootDirectory, 'log', '-1', '--format=%s'))
    .toBe("Merge branch 'feature'");
});

test('asks for trust before staging in an imported repository', async ({ app, page }) => {
  const { git, projects } = await app.launchServices();
  const directory = `${app.system.directory}/import`;
  await writeFiles(directory, { 'a.txt': 'one\n' });
  await git.initializeRepository(directory);
  await openGitScreen(app, await projects.addExternalProject(directory, 'imported', ''));

  await tapButton(page, 'Stage a.txt');
  await tapDialogButton(page, 'Trust and continue');

  await expect(page.getByRole('button', { name: 'Unstage a.txt' })).toBeVisible();
});

test('names the host when fetching offline', async ({ app, page }) => {
  const project = await createGitProject(await app.launchServices(), { 'a.txt': 'one\n' });
  await runGit(project.rootDirectory, 'remote', 'add', 'origin', 'https://127.0.0.1/app.git');
  app.system.setConditions({ isOnline: false });
  await openGitScreen(app, project);

  await tapButton(page, 'Fetch');

  await expect(page.getByRole('alert')).toContainText('Offline — needs internet to fetch 127.0.0.1');
});

test('opens Credentials for a private repository, then clones it', async ({ app, page, httpsServer }) => {
  await createBareRepository(httpsServer.getRepositoryPath('private_app.git'), FLUTTER_APP_FILES);
  await app.open(routes.cloneProject);
  await page
    .getByRole('textbox', { name: 'Repository address' })
    .fill(httpsServer.getRepositoryUrl('private_app.git'));

  await tapButton(page, 'Clone');
  await tapButton(page, 'Add token');
  await page.getByRole('textbox', { name: 'User name' }).fill(httpsServer.writerCredential.username);
  await page.getByLabel('Access token', { exact: true }).fill(httpsServer.writerCredential.token);
  await tapButton(page, 'Save');
  await expect(page.getByRole('button', { name: /Access token · test-writer/ })).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Clone');

  await expect(page.getByRole('heading', { name: 'private_app' })).toBeVisible();
});

test('generates an SSH key and copies its public key', async ({ app, page }) => {
  await app.launchServices();
  await app.open(routes.keys);

  await tapButton(page, 'Add SSH key');
  await page.getByRole('textbox', { name: 'Name' }).fill('Phone');
  await tapButton(page, 'Generate key');
  await tapButton(page, 'Copy public key');

  await expect.poll(() => app.system.clipboardText).toMatch(/^ssh-ed25519 \S+ Phone$/);
});
