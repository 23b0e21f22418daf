import { createTestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { createTestNode } from './__fixtures__/createTestNode';

async function createSketchFixture() {
  const app = await createTestApp();
  const project = await createProjectWithFiles(app, {});
  return { ...app, app, project, sketchId: await app.sketches.createSketch(project.id) };
}

test('keeps an edit across an app kill', async () => {
  const { sketches, project, sketchId, restartApp } = await createSketchFixture();
  const nodes = [createTestNode('Text', { label: 'こんにちは' })];
  const sketch = await sketches.openSketch(sketchId);
  sketch?.document.applyEdit(() => nodes);
  await sketch?.document.saveChanges();

  const restartedApp = await restartApp();

  expect(await restartedApp.sketches.listSketches(project.id)).toMatchObject([{ nodes }]);
});

test('names a new sketch with the first unused number', async () => {
  const { sketches, project } = await createSketchFixture();

  const sketch = await sketches.openSketch(await sketches.createSketch(project.id));

  expect(sketch?.name).toBe('Screen 2');
});

test("does not list another project's sketches", async () => {
  const { app, sketches } = await createSketchFixture();

  const otherProject = await createProjectWithFiles(app, {}, 'other_app');

  expect(await sketches.listSketches(otherProject.id)).toEqual([]);
});

test('refuses a blank name', async () => {
  const { sketches, sketchId } = await createSketchFixture();

  await expect(sketches.renameSketch(sketchId, '  ')).rejects.toMatchObject({ code: 'invalidName' });
});

test('deletes the sketches of a deleted project', async () => {
  const { sketches, projects, project, sketchId } = await createSketchFixture();

  await projects.deleteProject(project.id);

  expect(await sketches.openSketch(sketchId)).toBeNull();
});
