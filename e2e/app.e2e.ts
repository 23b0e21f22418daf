import { expect, test } from './support/test';

test('leads from an unknown route back to Projects', async ({ app, page }) => {
  await app.launchServices();
  await app.open('/no/such/screen');

  await page.getByRole('button', { name: 'Go to Projects' }).click();

  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
});
