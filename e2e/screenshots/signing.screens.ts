import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { routes } from '@/routes';
import { createJksFile, JKS_PASSWORDS, KEY_REQUEST } from '@/services/signing/__fixtures__/keystores';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { expect, test } from '../support/test';

test('creating a key', async ({ app, page, i18n, capture }) => {
  await app.launchServices();
  await app.open(routes.keys);
  await expect(page.getByText(i18n.t('signing:list.emptyTitle'))).toBeVisible();
  await capture('keys-empty');

  await page.getByRole('button', { name: i18n.t('signing:list.create'), exact: true }).click();
  await capture('key-new');
  await page.getByLabel(i18n.t('signing:create.password'), { exact: true }).fill('ぱすわーどです');
  await page.getByRole('button', { name: i18n.t('signing:create.submit'), exact: true }).click();
  await expect(page.getByText(i18n.t('signing:validation.passwordNotAscii'))).toBeVisible();
  await capture('key-new-invalid');
  await page.getByRole('button', { name: i18n.t('ui:back'), exact: true }).click();
  await capture('key-new-discard');
});

test('importing a keystore', async ({ app, page, i18n, capture }) => {
  await app.launchServices();
  const keystorePath = await createJksFile(app.system.directory, ['release', 'staging']);
  const storePassword = page.getByLabel(i18n.t('signing:import.storePassword'), { exact: true });
  const importButton = page.getByRole('button', { name: i18n.t('signing:import.submit'), exact: true });
  await app.open('/keys/import');
  await expect(importButton).toBeVisible();
  await capture('key-import');

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: i18n.t('signing:import.chooseFile') }).click();
  await (await fileChooser).setFiles(keystorePath);
  await storePassword.fill('mistyped');
  await importButton.click();
  await expect(page.getByText(i18n.t('signing:errors.wrongStorePassword'))).toBeVisible();
  await capture('key-import-wrong-password');

  await storePassword.fill(JKS_PASSWORDS.storePassword);
  await importButton.click();
  await page.getByRole('radio', { name: /^release/ }).click();
  await importButton.click();
  await expect(page.getByText(i18n.t('signing:import.keyPasswordHint'))).toBeVisible();
  await capture('key-import-key-password');
});

test('a key and its actions', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  const { signing, projects } = services;
  const longAlias = 'a_very_long_alias_for_the_production_upload_key_of_2027';
  await signing.exportKeystore((await signing.createKey({ ...KEY_REQUEST, alias: longAlias })).id);
  const key = await signing.createKey(KEY_REQUEST);
  await projects.linkSigningKey((await createProjectWithFiles(services, {}, 'habit_tracker')).id, key.id);
  await createProjectWithFiles(services, {}, 'star_runner');
  await app.open(routes.keys);
  const keyRow = page.getByRole('button', { name: /^upload/ });
  await expect(keyRow).toBeVisible();
  await capture('keys');

  await keyRow.click();
  await capture('key-details');
  await page.getByRole('button', { name: i18n.t('signing:delete.action') }).click();
  await capture('key-delete');
  await page.getByRole('button', { name: i18n.t('ui:cancel') }).click();
  await page.getByRole('button', { name: i18n.t('signing:export.action') }).click();
  await expect(page.getByText(i18n.t('signing:badge.backedUp'), { exact: true })).toBeVisible();
  await capture('key-exported');
});

test('a key that cannot sign', async ({ app, page, i18n, capture }) => {
  const { signing, platform, directories } = await app.launchServices();
  const keystorePath = await createJksFile(app.system.directory, ['old'], ['-startdate', '-2y']);
  const [entry] = await signing.listKeystoreEntries(keystorePath, JKS_PASSWORDS.storePassword);
  const expiredKey = await signing.importKey(keystorePath, entry, JKS_PASSWORDS);
  const key = await signing.createKey(KEY_REQUEST);
  await platform.secretStore.removeItem(key.passwordRef);
  const captureStatus = async (keyId: string, status: 'expired' | 'locked' | 'missing') => {
    await app.open(routes.signingKey(keyId));
    await expect(page.getByText(i18n.t(`signing:notice.${status}.title`))).toBeVisible();
    await capture(`key-${status}`);
  };

  await captureStatus(expiredKey.id, 'expired');
  await captureStatus(key.id, 'locked');
  rmSync(join(directories.keystores, `${key.id}.keystore`));
  await captureStatus(key.id, 'missing');
});
