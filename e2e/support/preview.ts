import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { FrameLocator, Locator, Page } from '@playwright/test';

import type { Project } from '@/services/projects/Project';
import { createTestProject } from '@dev/testing/testProjects';

import { type AppDriver, expect } from './test';

export const CAPTION = 'Times you tapped the button';
export const INCREMENT_STATEMENT = 'setState(() => _count++);';

/** The App template on a device that has both preview components. */
export async function createPreviewProject(app: AppDriver): Promise<Project> {
  const services = await app.launchServices();
  await services.components.installComponent('debugEngine');
  await services.components.installComponent('webPreview');
  return createTestProject(services);
}

export async function editMainFile(project: Project, oldText: string, newText: string): Promise<void> {
  const path = join(project.appDirectory, 'lib/main.dart');
  await writeFile(path, (await readFile(path, 'utf8')).replace(oldText, newText));
}

/** Declares a plugin of the fixture registry that has Android code. */
export async function addNativePlugin(project: Project): Promise<void> {
  const path = join(project.appDirectory, 'pubspec.yaml');
  const pubspec = await readFile(path, 'utf8');
  await writeFile(path, pubspec.replace(/^dependencies:$/m, '$&\n  shared_preferences: any'));
}

export async function findMainLineNumber(project: Project, text: string): Promise<number> {
  const source = await readFile(join(project.appDirectory, 'lib/main.dart'), 'utf8');
  return source.split('\n').findIndex((line) => line.includes(text)) + 1;
}

export function getAppFrame(page: Page): FrameLocator {
  return page.frameLocator('iframe');
}

export function getIncrementButton(page: Page): Locator {
  return getAppFrame(page).getByRole('button', { name: 'Increment' });
}

/** Presses the header's Run button. */
export async function pressRun(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^(Run|実行)$/ })
    .first()
    .click();
}

export async function runPreview(page: Page): Promise<void> {
  await pressRun(page);
  await waitUntilLaidOut(page);
}

/** Waits until the app, stand-in or real, has drawn a frame at its view's size. */
export async function waitUntilLaidOut(page: Page): Promise<void> {
  const root = getAppFrame(page).locator('body > svg, flutter-view');
  await expect.poll(() => root.evaluate(({ clientHeight }) => clientHeight - window.innerHeight)).toBe(0);
}

/** Taps where the App template's button is, whatever lies over it. */
export async function tapIncrementButton(page: Page): Promise<void> {
  await waitUntilLaidOut(page);
  const { right, bottom } = await page.locator('iframe').evaluate((frame) => frame.getBoundingClientRect());
  await page.mouse.click(right - 44, bottom - 44);
}

export async function inspectIncrementButton(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(Inspect|インスペクト)$/ }).click();
  await tapIncrementButton(page);
}
