import { join } from 'pathe';

import { createPreviewFixture } from '../preview/__fixtures__/createPreviewFixture';
import { addMark } from './marks';

const BUTTON_CIRCLE = { x: 356, y: 556, radius: 40 };

async function createAnnotationFixture() {
  const fixture = await createPreviewFixture();
  const { annotations, project, platform } = fixture;
  await fixture.start();

  async function annotateButton() {
    const id = await annotations.captureAnnotation(project);
    const annotation = await annotations.openAnnotation(project, id);
    annotation?.document.applyEdit((marks) => addMark(marks, BUTTON_CIRCLE, annotation.widgets));
    await annotation?.document.saveChanges();
    return id;
  }

  async function listStoredIds() {
    const entries = await platform.fileSystem.listDirectory(join(project.dataDirectory, 'annotations'));
    return entries.map(({ name }) => name).sort();
  }

  return { ...fixture, annotateButton, listStoredIds };
}

test('reopens an annotation after an app kill, without a preview', async () => {
  const { project, annotateButton, restartApp } = await createAnnotationFixture();
  const id = await annotateButton();

  const annotation = await (await restartApp()).annotations.openAnnotation(project, id);

  expect(annotation?.screenshotUri).toMatch(/^data:image\/png;base64,iVBOR/);
  expect(annotation?.document.store.getState().value).toMatchObject([{ circle: BUTTON_CIRCLE }]);
});

test('stores paths relative to the project root for an app in a subdirectory', async () => {
  const { annotations, project } = await createAnnotationFixture();

  const id = await annotations.captureAnnotation({ ...project, appSubdirectory: 'apps/mobile' });

  const annotation = await annotations.openAnnotation(project, id);
  expect(annotation?.widgets[0]?.location.path).toBe('apps/mobile/lib/main.dart');
});

test('deletes a screenshot that got no mark at the next capture', async () => {
  const { annotations, project, annotateButton, listStoredIds } = await createAnnotationFixture();
  const markedId = await annotateButton();
  await annotations.captureAnnotation(project);

  const latestId = await annotations.captureAnnotation(project);

  expect(await listStoredIds()).toEqual([markedId, latestId].sort());
});

test('deletes the files of a deleted annotation', async () => {
  const { annotations, project, annotateButton, listStoredIds } = await createAnnotationFixture();

  await annotations.deleteAnnotation(project, await annotateButton());

  expect(await listStoredIds()).toEqual([]);
});

test('fails with diskFull when the screenshot cannot be stored', async () => {
  const { annotations, project, system } = await createAnnotationFixture();
  system.setConditions({ isDiskFull: true });

  await expect(annotations.captureAnnotation(project)).rejects.toMatchObject({ code: 'diskFull' });
});

test('fails with notRunning when the preview is stopped', async () => {
  const { annotations, project } = await createPreviewFixture();

  await expect(annotations.captureAnnotation(project)).rejects.toMatchObject({ code: 'notRunning' });
});
