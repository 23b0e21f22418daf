import { cp, readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { createBareRepository, commitFiles, pushChange } from '@dev/git/repositories';
import { runGit } from '@dev/git/runProgram';
import type { HttpsGitServer } from '@dev/git/startHttpsGitServer';
import { appendToAppScript, editProjectFile, FLAVORS_SCRIPT } from '@dev/testing/testBuilds';
import { createTestProject } from '@dev/testing/testProjects';

import { replaceInEditor, saveEditor } from './support/editor';
import { tapButton, tapDialogButton, test } from './support/git';
import { CAPTION, getAppFrame, pressRun } from './support/preview';
import { type AppDriver, expect } from './support/test';

const KEY_PASSWORD = 'k7Qz$Vw2 "xR9\\mT4pLb';
const BUILD_TIMEOUT = { timeout: 120_000 };

/** Publishes an app with flavors and a misspelled call as `shop.git`, and leaves the device without projects. */
async function publishBrokenApp(app: AppDriver, server: HttpsGitServer): Promise<void> {
  const services = await app.launchServices();
  await services.components.installComponent('debugEngine');
  const project = await createTestProject(services, 'shop');
  await appendToAppScript(services, project, FLAVORS_SCRIPT);
  await editProjectFile(services, project, 'lib/main.dart', (text) => text.replace('runApp(', 'runAppp('));
  await createBareRepository(server.getRepositoryPath('shop.git'));
  await pushChange(server.getRepositoryPath('shop.git'), async (directory) => {
    await cp(project.rootDirectory, directory, {
      recursive: true,
      filter: (path) => basename(path) !== '.git',
    });
    await commitFiles(directory, {});
  });
  await services.projects.deleteProject(project.id);
}

async function chooseProjectMenuItem(page: Page, name: string): Promise<void> {
  await tapButton(page, 'Project menu');
  await tapDialogButton(page, name);
}

async function cloneApp(page: Page, server: HttpsGitServer): Promise<void> {
  await page.getByRole('tab', { name: 'Keys' }).click();
  await tapButton(page, 'Add token');
  await page.getByRole('textbox', { name: 'Host' }).fill(server.host);
  await page.getByRole('textbox', { name: 'User name' }).fill(server.writerCredential.username);
  await page.getByLabel('Access token', { exact: true }).fill(server.writerCredential.token);
  await tapButton(page, 'Save');
  await page.getByRole('tab', { name: 'Projects' }).click();
  await tapButton(page, 'Clone');
  await page.getByRole('textbox', { name: 'Repository address' }).fill(server.getRepositoryUrl('shop.git'));
  await tapButton(page, 'Clone');
  await expect(page.getByRole('heading', { name: 'shop' })).toBeVisible();
}

async function fixError(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^Problems/ }).click();
  await tapButton(page, 'Turn on analysis');
  await tapDialogButton(page, 'Trust and continue');
  await page.getByText(/The function 'runAppp' isn't defined/).click(BUILD_TIMEOUT);
  await replaceInEditor(page, 'runAppp', 'runApp');
  await saveEditor(page);
  await expect(page.getByRole('tab', { name: 'Problems', exact: true })).toBeVisible();
}

async function addPackage(page: Page): Promise<void> {
  await chooseProjectMenuItem(page, 'Dependencies');
  await page.getByRole('searchbox').fill('http');
  await tapButton(page, 'Add http');
  await expect(page.getByText('Added http')).toBeVisible();
  await tapButton(page, 'Back');
}

async function commitAndPush(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Git: main/ }).click();
  await tapButton(page, 'Stage all');
  await page.getByRole('textbox', { name: 'Commit message' }).fill('Fix the start-up');
  await page.getByRole('button', { name: /^Commit \d+ files/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Test User');
  await page.getByRole('textbox', { name: 'Email' }).fill('user@example.com');
  await tapDialogButton(page, 'Save');
  await expect(page.getByText('Nothing to commit')).toBeVisible();
  await page.getByRole('button', { name: /^Push/ }).click();
  await expect(page.getByRole('status').filter({ hasText: /Pushed/ })).toBeVisible();
  await tapButton(page, 'Back');
}

async function createKeyAndRelease(page: Page): Promise<void> {
  await tapButton(page, 'Build');
  await page.getByRole('radio', { name: 'Release' }).click();
  await tapButton(page, 'Create: A release needs a signing key');
  await page.getByLabel('Alias', { exact: true }).fill('upload');
  await page.getByLabel('Password', { exact: true }).fill(KEY_PASSWORD);
  await page.getByLabel('Confirm password', { exact: true }).fill(KEY_PASSWORD);
  await page.getByLabel('Name (CN)', { exact: true }).fill('Shop, Inc.');
  await tapButton(page, 'Create key');
  await page.getByRole('button', { name: /^Flavor/ }).click();
  await page.getByRole('radio', { name: 'production' }).click();
  await buildRelease(page);
}

async function buildRelease(page: Page): Promise<void> {
  await tapButton(page, 'Build release APK');
  await expect(page.getByRole('button', { name: 'Open APK' })).toBeVisible(BUILD_TIMEOUT);
}

async function returnToWorkspace(page: Page): Promise<void> {
  while (!(await page.getByRole('button', { name: 'Project menu' }).isVisible()))
    await tapButton(page, 'Back');
}

async function releaseAgainAndHandOver(page: Page): Promise<void> {
  await returnToWorkspace(page);
  await tapButton(page, 'Build');
  await page.getByRole('button', { name: /^Use 2/ }).click();
  await expect(page.getByText('shop · 1.0.0+2')).toBeVisible();
  await buildRelease(page);
  await tapButton(page, 'Open APK');
  await tapDialogButton(page, 'Open Files');
  await returnToWorkspace(page);
}

async function exportProjectAndKey(page: Page): Promise<void> {
  await chooseProjectMenuItem(page, 'Export zip');
  await tapDialogButton(page, 'Save to Downloads');
  await expect(page.getByText('Saved to Download/Pipit/shop.zip')).toBeVisible();
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Keys' }).click();
  await page.getByRole('button', { name: /^upload/ }).click();
  await page
    .getByRole('button', { name: /^Export keystore/ })
    .first()
    .click();
  await expect(page.getByText(/upload-keystore\.p12/)).toBeVisible();
}

/** Every file of the device but the secure store, with the entries of zips and APKs unpacked. */
async function readDeviceFiles(deviceDirectory: string): Promise<[name: string, content: Buffer][]> {
  const files: [string, Buffer][] = [];
  for (const entry of await readdir(deviceDirectory, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (!entry.isFile() || entry.parentPath === join(deviceDirectory, 'secrets')) continue;
    const content = await readFile(path);
    files.push([path, content]);
    for (const [name, bytes] of Object.entries(/\.(zip|apk)$/.test(path) ? unzipSync(content) : {})) {
      files.push([`${path}!${name}`, Buffer.from(bytes)]);
    }
  }
  return files;
}

test('goes from a clone to two signed releases, and leaves no secret outside the secure store', async ({
  app,
  page,
  httpsServer,
}) => {
  test.slow();
  await publishBrokenApp(app, httpsServer);
  await app.open();

  await cloneApp(page, httpsServer);
  await fixError(page);
  await addPackage(page);
  await pressRun(page);
  await expect(getAppFrame(page).getByText(CAPTION)).toBeVisible();
  await commitAndPush(page);
  await createKeyAndRelease(page);
  await releaseAgainAndHandOver(page);
  await exportProjectAndKey(page);

  expect(await runGit(httpsServer.getRepositoryPath('shop.git'), 'log', '-1', '--format=%s')).toContain(
    'Fix the start-up',
  );
  expect((await readdir(app.system.exportDirectory)).sort()).toEqual([
    'shop-1.0.0+2-production-release.apk',
    'shop.zip',
    'upload-keystore.p12',
  ]);
  const { agent, projects } = await app.launchServices();
  const agentToken = (await agent.settings.getSettings(String((await projects.listProjects())[0]?.id))).token;
  const sources = await readDeviceFiles(app.system.directory);
  sources.push(['argv', Buffer.from(app.system.commandLog.flat().join('\n'))]);
  for (const secret of [
    KEY_PASSWORD,
    JSON.stringify(KEY_PASSWORD).slice(1, -1),
    httpsServer.writerCredential.token,
    agentToken,
  ]) {
    expect(sources.filter(([, content]) => content.includes(secret)).map(([name]) => name)).toEqual([]);
  }
});
