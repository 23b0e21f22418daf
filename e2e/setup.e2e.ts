import { expect, test } from './support/test';

test('leads from the first launch to Projects, and offers the debug engine', async ({ app, page }) => {
  await app.open();

  await page.getByRole('button', { name: 'Unpack the tools' }).click();
  await page.getByRole('button', { name: 'Install Debug engine' }).click();
  await expect(page.getByText('Preview is ready too')).toBeVisible();
  await page.getByRole('button', { name: 'Go to Projects' }).click();

  await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
});

test('offers the Web preview on a device that is too old for the engine', async ({ app, page }) => {
  app.system.setConditions({ apiLevel: 29 });
  await app.open();

  await page.getByRole('button', { name: 'Unpack the tools' }).click();

  await expect(page.getByRole('button', { name: 'Install Web preview' })).toBeVisible();
});

test('continues once the storage shortfall is freed', async ({ app, page }) => {
  app.system.setConditions({ freeBytes: 3_500_000_000 });
  await app.open();
  await expect(page.getByText('Not enough storage. Free up 1.2 GB and try again.')).toBeVisible();

  app.system.setConditions({ freeBytes: 5_000_000_000 });
  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(page.getByRole('button', { name: 'Unpack the tools' })).toBeVisible();
});

test('keeps a warning on Projects when memory is below 4 GB', async ({ app, page }) => {
  app.system.setConditions({ totalMemoryBytes: 2.8 * 2 ** 30 });
  await app.launchServices();

  await app.open();

  await expect(page.getByText(/^Only 3 GB of memory/)).toBeVisible();
});
