import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { DeviceConditions } from '@dev/device/conditions';

import { expect, test } from '../support/test';

const GIB = 2 ** 30;

const DEVICES: [string, Partial<DeviceConditions>][] = [
  ['unsupported-processor', { supportedAbis: ['armeabi-v7a'] }],
  ['secondary-user', { isPrimaryUser: false }],
  ['low-memory', { totalMemoryBytes: 2.8 * GIB }],
  ['low-storage', { freeBytes: 3_500_000_000 }],
  ['payload-missing', { payload: 'missing' }],
];

for (const [name, conditions] of DEVICES) {
  test(`setup on a device with ${name}`, async ({ app, page, i18n, capture }) => {
    app.system.setConditions(conditions);
    await app.open();
    await expect(page.getByText(i18n.t('setup:checks.processor'), { exact: true })).toBeVisible();
    await capture(`setup-${name}`);
  });
}

test('setup from start to end, with an interruption', async ({ app, page, i18n, capture }) => {
  app.system.setConditions({ totalMemoryBytes: 5.6 * GIB, unpackDurationMs: 15_000 });
  await app.open();
  const startButton = page.getByRole('button', { name: i18n.t('setup:start') });
  await expect(startButton).toBeVisible();
  await capture('setup-start');

  await startButton.click();
  await expect(page.getByText(i18n.t('setup:sections.flutter'))).toBeVisible();
  await capture('setup-unpacking');

  app.system.setConditions({ unpackDurationMs: 0 });
  await app.open();
  await expect(page.getByText(i18n.t('setup:interrupted.title'))).toBeVisible();
  await capture('setup-interrupted');

  await page.getByRole('button', { name: i18n.t('setup:interrupted.action') }).click();
  await expect(page.getByText(i18n.t('setup:complete.title'))).toBeVisible();
  await capture('setup-complete');
});

test('setup failures', async ({ app, page, i18n, capture }) => {
  app.system.setConditions({ payload: 'corrupt' });
  await app.open();
  await page.getByRole('button', { name: i18n.t('setup:start') }).click();
  await expect(page.getByText(i18n.t('setup:errors.payloadCorrupt'))).toBeVisible();
  await capture('setup-payload-corrupt');

  app.system.setConditions({ payload: 'valid' });
  const toolPath = join(app.system.directory, 'files/usr/opt/flutter/bin/apksigner');
  writeFileSync(toolPath, '#!/bin/sh\nsleep 3\necho "Bad system call" >&2\nexit 1\n');
  await page.getByRole('button', { name: i18n.t('ui:retry') }).click();
  await expect(page.getByText(i18n.t('setup:progress.checkingTools'))).toBeVisible();
  await capture('setup-checking-tools');
  await expect(page.getByText(/Bad system call/)).toBeVisible();
  await capture('setup-tool-failed');
});
