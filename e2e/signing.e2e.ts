import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { routes } from '@/routes';
import { createJksFile, JKS_PASSWORDS, KEY_REQUEST } from '@/services/signing/__fixtures__/keystores';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { getButton } from './support/buttons';
import { expect, test } from './support/test';

const getField = (page: Page, label: string) => page.getByLabel(label, { exact: true });

async function fillKeyForm(page: Page, passwordConfirmation = KEY_REQUEST.password) {
  await getField(page, 'Alias').fill('upload');
  await getField(page, 'Password').fill(KEY_REQUEST.password);
  await getField(page, 'Confirm password').fill(passwordConfirmation);
  await getField(page, 'Name (CN)').fill('山田, Inc.');
}

async function chooseKeystore(page: Page, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(path);
}

test('creates a key and lists it as not backed up', async ({ app, page }) => {
  await app.launchServices();
  await app.open(routes.keys);

  await getButton(page, 'Create key').click();
  await fillKeyForm(page);
  await getButton(page, 'Create key').click();
  await expect(page.getByRole('heading', { name: 'upload', exact: true })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: /^upload/ })).toContainText('山田, Inc.Not backed up');
});

test('links a key that was created for a project, and goes back', async ({ app, page }) => {
  const project = await createProjectWithFiles(await app.launchServices(), {});
  await app.open(routes.newSigningKeyForProject(project.id));

  await fillKeyForm(page);
  await getButton(page, 'Create key').click();

  await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
  const { projects, signing } = await app.launchServices();
  expect((await projects.getProject(project.id)).signingKeyId).toBe((await signing.listKeys())[0]?.id);
});

test('refuses passwords that do not match', async ({ app, page }) => {
  await app.launchServices();
  await app.open('/keys/new');

  await fillKeyForm(page, 'another password');
  await getButton(page, 'Create key').click();

  await expect(page.getByText('The passwords do not match.')).toBeVisible();
});

test('asks before typed text is discarded', async ({ app, page }) => {
  await app.launchServices();
  await app.open(routes.keys);
  await getButton(page, 'Create key').click();
  await getField(page, 'Alias').fill('upload');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByText('No signing keys yet')).toBeVisible();
});

test('imports one of several keys that has its own password', async ({ app, page }) => {
  await app.launchServices();
  await app.open('/keys/import');
  await chooseKeystore(page, await createJksFile(app.system.directory, ['first', 'second']));

  await getField(page, 'Keystore password').fill(JKS_PASSWORDS.storePassword);
  await getButton(page, 'Import').click();
  await page.getByRole('radio', { name: /^second/ }).click();
  await getButton(page, 'Import').click();
  await getField(page, 'Key password').fill(JKS_PASSWORDS.keyPassword);
  await getButton(page, 'Import').click();

  await expect(page.getByRole('heading', { name: 'second' })).toBeVisible();
});

test('says that a file is not a keystore', async ({ app, page }) => {
  await app.launchServices();
  await app.open('/keys/import');
  await chooseKeystore(page, app.system.conditionsPath);

  await getField(page, 'Keystore password').fill('password');
  await getButton(page, 'Import').click();

  await expect(page.getByText(/^That file is not a PKCS12 or JKS keystore/)).toBeVisible();
});

test('exports the keystore and marks the key as backed up', async ({ app, page }) => {
  const key = await (await app.launchServices()).signing.createKey(KEY_REQUEST);
  await app.open(routes.signingKey(key.id));

  await getButton(page, 'Export keystore').click();

  await expect(page.getByText('Backed up', { exact: true })).toBeVisible();
  expect(readdirSync(app.system.exportDirectory)).toEqual(['upload-keystore.p12']);
});

test('copies the SHA-256 fingerprint', async ({ app, page }) => {
  const key = await (await app.launchServices()).signing.createKey(KEY_REQUEST);
  await app.open(routes.signingKey(key.id));

  await getButton(page, 'Copy SHA-256').click();

  await expect.poll(() => app.system.clipboardText).toBe(key.sha256);
});

test('unlocks a key whose saved password is gone', async ({ app, page }) => {
  const { signing, platform } = await app.launchServices();
  const key = await signing.createKey(KEY_REQUEST);
  await platform.secretStore.removeItem(key.passwordRef);
  await app.open(routes.signingKey(key.id));

  await getButton(page, 'Enter password').click();
  await getField(page, 'Keystore password').fill(KEY_REQUEST.password);
  await getButton(page, 'Unlock').click();

  await expect(page.getByText('This key does not unlock')).toBeHidden();
});

test('names the linked project and requires the alias before deleting', async ({ app, page }) => {
  const services = await app.launchServices();
  await createProjectWithFiles(services, {});
  await services.signing.createKey(KEY_REQUEST);
  await app.open(routes.keys);
  await page.getByRole('button', { name: /^upload/ }).click();
  await page.getByRole('button', { name: /^Link a project/ }).click();
  await getButton(page, 'demo_app').click();
  await expect(getButton(page, 'Unlink demo_app')).toBeVisible();

  await getButton(page, 'Delete key').click();
  await expect(page.getByText('Linked projects: demo_app')).toBeVisible();
  await expect(getButton(page, 'Delete')).toBeDisabled();
  await getField(page, 'Type upload to confirm').fill('upload');
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No signing keys yet')).toBeVisible();
});
