import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { routes } from '@/routes';
import type { Point } from '@/services/preview/widgetTree';
import type { Project } from '@/services/projects/Project';

import { createPreviewProject, runPreview, waitUntilLaidOut } from './preview';
import { dragPointer, getPointIn } from './sketch';
import { type AppDriver, expect } from './test';

/** In fractions of the screenshot's size. */
export const INCREMENT_BUTTON = { x: 0.89, y: 0.93 };

/** Runs the App template in the Preview tab and freezes it. */
export async function startAnnotation(app: AppDriver, page: Page, i18n: i18n): Promise<Project> {
  const project = await createPreviewProject(app);
  await app.open(routes.workspace(project.id));
  await runPreview(page);
  // A tablet has no tabs, and shows the preview at full height already.
  const previewTab = page.getByRole('tab', { name: i18n.t('workspace:panes.preview') });
  if (await previewTab.isVisible()) await previewTab.click();
  await waitUntilLaidOut(page);
  await page.getByRole('button', { name: i18n.t('preview:annotate') }).click();
  await expect(page.getByText(i18n.t('annotate:drawHint.title'))).toBeVisible();
  return project;
}

/** Draws a loop whose centre is given in fractions of the screenshot's size. */
export async function drawLoop(page: Page, center: Point, radius = 36): Promise<void> {
  const { x, y } = await getPointIn(page.getByTestId('screenshot').last(), center);
  const points = Array.from({ length: 16 }, (_, index) => {
    const angle = ((index + 1) * Math.PI) / 8;
    return { x: x - radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
  await dragPointer(page, { x: x - radius, y }, ...points);
}

export async function saveNote(page: Page, i18n: i18n, note: string): Promise<void> {
  await page.getByRole('textbox', { name: i18n.t('annotate:note.label') }).fill(note);
  await page.getByRole('button', { name: i18n.t('annotate:note.save'), exact: true }).click();
}
