import type { Page } from '@playwright/test';

import { routes } from '@/routes';
import { createTestNode } from '@/services/sketch/__fixtures__/createTestNode';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { getButton } from './support/buttons';
import { dragPointer, getPointIn, getSketchWidget, openSketch, tapCenter } from './support/sketch';
import { expect, test } from './support/test';

const button = createTestNode('Button', { x: 16, y: 400 });
const column = createTestNode('Column', {
  x: 16,
  y: 80,
  children: [createTestNode('Text'), createTestNode('TextField')],
});

/** Creates the prompt and returns the lines under its Scaffold. */
async function readWidgetTree(page: Page): Promise<string[]> {
  await getButton(page, 'Create prompt').click();
  await expect(page.getByRole('dialog', { name: 'Prompt copied' })).toContainText('Scaffold');
  const prompt = await page.evaluate(() => navigator.clipboard.readText());
  return prompt.split('\nScaffold\n')[1]?.split('\n') ?? [];
}

async function readWidgetNames(page: Page): Promise<string[]> {
  return (await readWidgetTree(page)).map((line) => line.replace(/ \(.*/, ''));
}

test('builds a screen by taps and copies its widget tree', async ({ app, page }) => {
  const project = await createProjectWithFiles(await app.launchServices(), {});
  await app.open(routes.projectPage(project.id, 'sketch'));
  await getButton(page, 'New sketch').click();

  for (const type of ['AppBar', 'Column', 'TextField', 'Button'])
    await getButton(page, `Add ${type}`).click();
  await getButton(page, 'Create prompt').click();

  await expect
    .poll(() => app.system.clipboardText)
    .toMatch(/Scaffold\n {2}AppBar\n {2}Column .*\n {4}TextField .*\n {4}FilledButton /);
});

test('drags a widget from the palette to where it is dropped', async ({ app, page }) => {
  await openSketch(app);

  await dragPointer(
    page,
    await getPointIn(getButton(page, 'Add Button')),
    await getPointIn(page.getByTestId('phone-screen'), { x: 0.6, y: 0.25 }),
  );

  expect(await readWidgetTree(page)).toEqual([expect.stringMatching(/FilledButton .*x: 144, y: (136|144)/)]);
});

test('adds nothing when a drag from the palette ends outside the screen', async ({ app, page }) => {
  await openSketch(app, [button]);

  await dragPointer(page, await getPointIn(getButton(page, 'Add Image')), { x: 4, y: 300 });

  expect(await readWidgetNames(page)).toEqual(['  FilledButton']);
});

test('nests a dragged widget between the children of a Column', async ({ app, page }) => {
  await openSketch(app, [column, button]);

  await dragPointer(
    page,
    await getPointIn(getSketchWidget(page, 'Button')),
    await getPointIn(getSketchWidget(page, 'Text'), { x: 0.5, y: 0.9 }),
  );

  expect(await readWidgetNames(page)).toEqual(['  Column', '    Text', '    FilledButton', '    TextField']);
});

test('drags a child out of its Column', async ({ app, page }) => {
  await openSketch(app, [column]);

  await dragPointer(
    page,
    await getPointIn(getSketchWidget(page, 'Text')),
    await getPointIn(page.getByTestId('phone-screen'), { x: 0.5, y: 0.8 }),
  );

  expect(await readWidgetNames(page)).toEqual(['  Column', '    TextField', '  Text']);
});

test('nests a widget from its properties', async ({ app, page }) => {
  await openSketch(app, [column, button]);
  await tapCenter(getSketchWidget(page, 'Button'));
  await getButton(page, 'Edit Button').click();

  await page.getByRole('button', { name: /^Inside/ }).click();
  await page.getByRole('radio', { name: /^Column/ }).click();
  await getButton(page, 'Close').click();

  expect(await readWidgetNames(page)).toContain('    FilledButton');
});

test('resizes a widget by its handle', async ({ app, page }) => {
  await openSketch(app, [button]);
  await tapCenter(getSketchWidget(page, 'Button'));

  await dragPointer(
    page,
    await getPointIn(page.getByTestId('resize-handle')),
    await getPointIn(page.getByTestId('phone-screen'), { x: 0.6, y: 0.75 }),
  );

  expect(await readWidgetTree(page)).toEqual([expect.stringContaining('size: 200x80')]);
});

test('reorders a widget that is selected in Layers', async ({ app, page }) => {
  await openSketch(app, [column]);
  await getButton(page, 'Layers').click();
  await page.getByRole('radio', { name: 'TextField' }).click();

  await getButton(page, 'Move earlier').click();

  expect(await readWidgetNames(page)).toEqual(['  Column', '    TextField', '    Text']);
});

test('puts the label and the properties in the prompt', async ({ app, page }) => {
  await openSketch(app, [button]);
  await tapCenter(getSketchWidget(page, 'Button'));
  await getButton(page, 'Edit Button').click();

  await page.getByRole('radio', { name: 'Outlined' }).click();
  await page.getByRole('button', { name: /^Label/ }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Say "はい"');
  await getButton(page, 'Save').click();
  await getButton(page, 'Close').click();

  expect(await readWidgetTree(page)).toEqual([
    expect.stringContaining(String.raw`OutlinedButton (label: "Say \"はい\""`),
  ]);
});

test('restores a deleted widget with Undo', async ({ app, page }) => {
  await openSketch(app, [button]);
  await tapCenter(getSketchWidget(page, 'Button'));
  await getButton(page, 'Delete widget').click();
  await expect(getSketchWidget(page, 'Button')).toHaveCount(0);

  await getButton(page, 'Undo').click();

  await expect(getSketchWidget(page, 'Button')).toBeVisible();
});

test('refuses a second AppBar', async ({ app, page }) => {
  await openSketch(app, [createTestNode('AppBar')]);

  await getButton(page, 'Add AppBar').click();

  await expect(page.getByRole('alert')).toHaveText('This screen already has an AppBar.');
});

test('keeps the sketch across an app kill', async ({ app, page }) => {
  const route = await openSketch(app);
  await getButton(page, 'Add Image').click();
  await expect(getSketchWidget(page, 'Image')).toBeVisible();

  await app.open(route);

  await expect(getSketchWidget(page, 'Image')).toBeVisible();
});

test('shows a renamed sketch and its new widget in the list', async ({ app, page }) => {
  const project = await createProjectWithFiles(await app.launchServices(), {});
  await app.open(routes.projectPage(project.id, 'sketch'));
  await getButton(page, 'New sketch').click();
  await getButton(page, 'Add Image').click();
  await getButton(page, 'Rename sketch').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Profile');
  await getButton(page, 'Rename').click();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: /^Profile/ }).getByTestId('sketch-Image')).toBeVisible();
});

test('deletes a sketch', async ({ app, page }) => {
  const services = await app.launchServices();
  const project = await createProjectWithFiles(services, {});
  await services.sketches.createSketch(project.id);
  await app.open(routes.projectPage(project.id, 'sketch'));

  await getButton(page, 'Options for Screen 1').click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete Screen 1?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('Sketch your next screen')).toBeVisible();
});
