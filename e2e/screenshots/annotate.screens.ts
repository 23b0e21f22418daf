import { routes } from '@/routes';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { drawLoop, INCREMENT_BUTTON, saveNote, startAnnotation } from '../support/annotate';
import { getPointIn, startDrag } from '../support/sketch';
import { expect, test } from '../support/test';

test('no annotations', async ({ app, page, i18n, capture }) => {
  const project = await createProjectWithFiles(await app.launchServices(), {});
  await app.open(routes.projectPage(project.id, 'annotate'));
  await expect(page.getByText(i18n.t('annotate:empty.title'))).toBeVisible();
  await capture('annotate-list-empty');
});

test('annotation', async ({ app, page, i18n, capture }) => {
  await startAnnotation(app, page, i18n);
  await capture('annotate-empty');

  const { x, y } = await getPointIn(page.getByTestId('screenshot'));
  await startDrag(
    page,
    { x: x - 60, y },
    { x: x - 40, y: y - 45 },
    { x: x + 20, y: y - 55 },
    { x: x + 60, y },
    { x, y: y + 55 },
  );
  await capture('annotate-drawing');
  await page.mouse.up();
  await capture('annotate-note');

  await saveNote(page, i18n, 'Show the count in a large ring that fills up as it nears the daily goal');
  await drawLoop(page, INCREMENT_BUTTON, 30);
  await saveNote(page, i18n, 'Make this button green');
  await capture('annotate-notes');

  await page.getByRole('button', { name: i18n.t('sketch:document.createPrompt') }).click();
  await capture('annotate-prompt');
  await page.getByRole('button', { name: i18n.t('ui:close') }).click();

  await page.getByRole('button', { name: i18n.t('annotate:saved') }).click();
  await capture('annotate-list');
});
