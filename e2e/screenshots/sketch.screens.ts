import { getSketchRoute } from '@/components/organisms/sketch/getSketchRoute';
import { routes } from '@/routes';
import { createTestNode } from '@/services/sketch/__fixtures__/createTestNode';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import {
  getPointIn,
  getSketchWidget,
  openSketch,
  startDrag,
  storeSketch,
  tapCenter,
} from '../support/sketch';
import { expect, test } from '../support/test';

const signInNodes = [
  createTestNode('AppBar', { label: 'Sign in', properties: { leading: 'back', action: 'more' } }),
  createTestNode('Image', { x: 16, y: 80, label: 'Logo' }),
  createTestNode('Column', {
    x: 16,
    y: 232,
    properties: { spacing: '16' },
    children: [
      createTestNode('Text', { label: 'Welcome back', properties: { textStyle: 'headlineMedium' } }),
      createTestNode('TextField', { label: 'Email', properties: { input: 'email' } }),
      createTestNode('TextField', {
        label: 'Password',
        properties: { input: 'password', decoration: 'filled' },
      }),
      createTestNode('Row', {
        properties: { mainAxisAlignment: 'end', crossAxisAlignment: 'center' },
        children: [
          createTestNode('Button', { label: 'Cancel', width: 104, properties: { buttonStyle: 'outlined' } }),
          createTestNode('Button', { label: 'Continue', width: 120 }),
        ],
      }),
    ],
  }),
];

const habitNodes = [
  createTestNode('AppBar', { label: 'Habits', properties: { leading: 'menu', action: 'search' } }),
  createTestNode('List', {
    x: 16,
    y: 72,
    height: 616,
    label: 'Habit',
    properties: { itemTrailing: 'chevron' },
  }),
  createTestNode('Button', { x: 104, y: 704, label: 'Add', properties: { buttonStyle: 'tonal' } }),
];

test('first sketch', async ({ app, page, i18n, capture }) => {
  const project = await createProjectWithFiles(await app.launchServices(), {});
  await app.open(routes.projectPage(project.id, 'sketch'));
  await expect(page.getByText(i18n.t('sketch:empty.title'))).toBeVisible();
  await capture('sketch-list-empty');

  await page.getByRole('button', { name: i18n.t('sketch:new') }).click();
  await expect(page.getByTestId('phone-screen').last()).toBeVisible();
  await capture('sketch-empty');
});

test('sketch list', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  const project = await createProjectWithFiles(services, {});
  await storeSketch(services, project.id, []);
  await storeSketch(services, project.id, signInNodes);
  await services.sketches.renameSketch(
    await storeSketch(services, project.id, habitNodes),
    'Habit list with a long name',
  );
  await app.open(routes.projectPage(project.id, 'sketch'));
  await expect(getSketchWidget(page, 'List')).toBeVisible();
  await capture('sketch-list');

  await page.getByRole('button', { name: /^Habit list.*,/ }).click();
  await page.getByRole('button', { name: i18n.t('sketch:addWidget', { type: 'AppBar' }) }).click();
  await capture('sketch-tall-refused');
});

test('sketch editor', async ({ app, page, i18n, capture }) => {
  await openSketch(app, signInNodes);
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await tapCenter(getSketchWidget(page, 'TextField').first());
  await capture('sketch-selected');

  // On a tablet these are panes, which the capture above shows.
  const sheetButtons = {
    properties: i18n.t('sketch:editWidget', { type: 'TextField' }),
    layers: i18n.t('sketch:layers'),
  };
  for (const [sheetName, label] of Object.entries(sheetButtons)) {
    if (!(await getButton(label).isVisible())) continue;
    await getButton(label).click();
    await capture(`sketch-${sheetName}`);
    await getButton(i18n.t('ui:close')).click();
  }

  const paletteTile = getButton(i18n.t('sketch:addWidget', { type: 'Button' }));
  await startDrag(
    page,
    await getPointIn(paletteTile),
    await getPointIn(getSketchWidget(page, 'Text'), { x: 0.7, y: 0.7 }),
  );
  await capture('sketch-dragging');
  await page.mouse.up();

  await getButton(i18n.t('sketch:document.createPrompt')).click();
  await capture('sketch-prompt');
});

test('failed save', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  const project = await createProjectWithFiles(services, {});
  const sketchId = await storeSketch(services, project.id, signInNodes);
  await services.database.run(
    "CREATE TRIGGER fail_update BEFORE UPDATE ON sketches BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
  );
  await app.open(getSketchRoute(project.id, sketchId));

  await page.getByRole('button', { name: i18n.t('sketch:addWidget', { type: 'Button' }) }).click();

  await expect(page.getByText(i18n.t('sketch:document.saveFailed'))).toBeVisible();
  await capture('sketch-save-failed');
});
