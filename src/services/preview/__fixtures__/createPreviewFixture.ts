import { join } from 'pathe';

import type { DeviceConditions } from '@dev/device/conditions';
import { createTestApp } from '@dev/testing/createTestApp';
import { createTestProject } from '@dev/testing/testProjects';
import { waitUntil } from '@dev/testing/waitUntil';

import type { PreviewTarget } from '../previewState';

export const CAPTION = 'Times you tapped the button';
export const INCREMENT_STATEMENT = 'setState(() => _count++);';

/** The App template in a project, with no component installed. */
export async function createPreviewFixture(conditions: Partial<DeviceConditions> = {}) {
  const app = await createTestApp(conditions);
  const project = await createTestProject(app);
  const { preview, platform } = app;
  const mainPath = join(project.appDirectory, 'lib/main.dart');
  const getState = () => preview.store.getState();
  const listWidgets = async () => (await preview.getWidgetTree(project.id)).widgets;

  /** Changes the file without the `fileSaved` event, so that no reload starts. */
  async function editMain(oldText: string, newText: string) {
    const source = await platform.fileSystem.readText(mainPath);
    await platform.fileSystem.writeText(mainPath, source.replace(oldText, newText));
  }

  /** Connects to the Web preview as a browser would, and returns the function that disconnects. */
  async function openPage() {
    const { body } = await fetch(new URL('/frames', getState().webUrl ?? ''));
    await waitUntil(() => getState().isAppResponding);
    return () => body?.cancel();
  }

  return {
    ...app,
    project,
    mainPath,
    getState,
    listWidgets,
    editMain,
    openPage,
    emitSave: (path = mainPath) => app.events.emitAndWait('fileSaved', { projectId: project.id, path }),
    listTexts: async () => (await listWidgets()).map(({ text }) => text),
    listConsoleEntries: () => preview.console.store.getState().entries,
    findLineNumber: async (text: string) =>
      (await platform.fileSystem.readText(mainPath)).split('\n').findIndex((line) => line.includes(text)) + 1,
    // The centre of the button in the stand-in's default view.
    tapButton: () => preview.injectTap(project.id, { x: 356, y: 556 }),
    start: async (target: PreviewTarget = 'engine') => {
      await app.components.installComponent(target === 'web' ? 'webPreview' : 'debugEngine');
      await preview.startPreview(project, target);
    },
  };
}
