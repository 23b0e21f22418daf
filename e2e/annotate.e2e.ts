import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { routes } from '@/routes';

import { drawLoop, INCREMENT_BUTTON, saveNote, startAnnotation } from './support/annotate';
import { pressButton } from './support/buttons';
import { findMainLineNumber } from './support/preview';
import { tapCenter } from './support/sketch';
import { type AppDriver, expect, test } from './support/test';

const MARK_COLOR = [216, 27, 74];
const APP_BACKGROUND_COLOR = [254, 247, 255];

const findSharedFile = (app: AppDriver) => app.system.eventLog.find((event) => event.kind === 'fileShared');

function countPixels(page: Page, pngBase64: string, color: number[]): Promise<number> {
  return page.evaluate(
    async ({ pngBase64, color }) => {
      const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${pngBase64}`)).blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context?.drawImage(image, 0, 0);
      const pixels = new Uint32Array(
        context?.getImageData(0, 0, image.width, image.height).data.buffer ?? new ArrayBuffer(),
      );
      const [expectedPixel] = new Uint32Array(Uint8Array.from([...color, 255]).buffer);
      return pixels.filter((pixel) => pixel === expectedPixel).length;
    },
    { pngBase64, color },
  );
}

test("copies a prompt with the note and the circled widget's line", async ({ app, page, i18n }) => {
  const project = await startAnnotation(app, page, i18n);
  await drawLoop(page, INCREMENT_BUTTON);
  await saveNote(page, i18n, 'Make it green 緑');

  await pressButton(page, 'Create prompt');

  const lineNumber = await findMainLineNumber(project, 'FloatingActionButton(');
  await expect
    .poll(() => app.system.clipboardText)
    .toContain(
      `1. Make it green 緑\n   Widgets in the circle:\n   - FloatingActionButton "Increment" (lib/main.dart:${lineNumber})`,
    );
});

test('shares a PNG of the app with the circle drawn on it', async ({ app, page, i18n }) => {
  await startAnnotation(app, page, i18n);
  await drawLoop(page, { x: 0.5, y: 0.5 }, 80);
  await saveNote(page, i18n, 'Larger');

  await pressButton(page, 'Create prompt');

  await expect.poll(() => findSharedFile(app)).toMatchObject({ mimeType: 'image/png' });
  const pngBase64 = await readFile(findSharedFile(app)?.path ?? '', 'base64');
  // The number alone has under 450 pixels of the colour.
  expect(await countPixels(page, pngBase64, MARK_COLOR)).toBeGreaterThan(900);
  expect(await countPixels(page, pngBase64, APP_BACKGROUND_COLOR)).toBeGreaterThan(10_000);
});

test('still copies the prompt when the image cannot be written', async ({ app, page, i18n }) => {
  await startAnnotation(app, page, i18n);
  await drawLoop(page, INCREMENT_BUTTON);
  await saveNote(page, i18n, 'Larger');
  app.system.setConditions({ isDiskFull: true });

  await pressButton(page, 'Create prompt');

  await expect(page.getByRole('alert')).toContainText('The storage is full');
  expect(app.system.clipboardText).toContain('1. Larger');
});

test('edits the note of a tapped circle', async ({ app, page, i18n }) => {
  await startAnnotation(app, page, i18n);
  await tapCenter(page.getByTestId('screenshot'));
  await saveNote(page, i18n, 'Larger');

  await tapCenter(page.getByTestId('screenshot'));

  await expect(page.getByRole('textbox')).toHaveValue('Larger');
});

test('restores a deleted note with Undo', async ({ app, page, i18n }) => {
  await startAnnotation(app, page, i18n);
  await drawLoop(page, INCREMENT_BUTTON);
  await saveNote(page, i18n, 'Larger');
  await pressButton(page, 'Delete note 1');
  await expect(page.getByText('Larger')).toBeHidden();

  await pressButton(page, 'Undo');

  await expect(page.getByText('Larger')).toBeVisible();
});

test('circles a widget chosen by name', async ({ app, page, i18n }) => {
  await startAnnotation(app, page, i18n);

  await pressButton(page, 'Circle a widget by name');
  await page.getByRole('dialog').getByText('Increment').click();

  await expect(page.getByRole('dialog', { name: 'Note 1' })).toContainText('FloatingActionButton');
});

test('reopens an annotation after an app kill', async ({ app, page, i18n }) => {
  const project = await startAnnotation(app, page, i18n);
  await drawLoop(page, INCREMENT_BUTTON);
  await saveNote(page, i18n, 'Larger');
  await pressButton(page, 'Saved annotations');
  await expect(page.getByRole('button', { name: 'Delete Larger' })).toBeVisible();

  await app.open(routes.projectPage(project.id, 'annotate'));
  await page.getByRole('button', { name: /^Larger/ }).click();

  await expect(page.getByRole('button', { name: /Larger.*FloatingActionButton/ })).toBeVisible();
});

test('deletes a saved annotation', async ({ app, page, i18n }) => {
  await startAnnotation(app, page, i18n);
  await drawLoop(page, INCREMENT_BUTTON);
  await saveNote(page, i18n, 'Larger');
  await pressButton(page, 'Saved annotations');

  await pressButton(page, 'Delete Larger');
  await pressButton(page, 'Delete');

  await expect(page.getByText('No annotations yet')).toBeVisible();
});
