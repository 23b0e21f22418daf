import { readFile } from 'node:fs/promises';

import { createTestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { getManifestPath } from './getManifestPath';
import { saveManifest } from './saveManifest';

const BASE = 'name: app\ndescription: Old\n';

async function createFixture(currentText: string) {
  const app = await createTestApp();
  const project = await createProjectWithFiles(app, { 'pubspec.yaml': currentText });
  return {
    system: app.system,
    saveText: (text: string) => saveManifest(app.editor, project, BASE, text),
    readText: () => readFile(getManifestPath(project), 'utf8'),
  };
}

test('keeps a change that was made elsewhere since the draft began', async () => {
  const { saveText, readText } = await createFixture('name: renamed\ndescription: Old\n');

  await saveText('name: app\ndescription: New\n');

  expect(await readText()).toBe('name: renamed\ndescription: New\n');
});

test.each([
  ['change one line', 'name: app\ndescription: Theirs\n', 'name: app\ndescription: Mine\n'],
  ['add one key', `version: 1.0.0\n${BASE}`, `${BASE}version: 2.0.0\n`],
])('writes nothing when both sides %s', async (_, currentText, editedText) => {
  const { saveText, readText } = await createFixture(currentText);

  await expect(saveText(editedText)).rejects.toMatchObject({ code: 'editConflict' });

  expect(await readText()).toBe(currentText);
});

test('leaves the file whole when the disk is full', async () => {
  const { system, saveText, readText } = await createFixture(BASE);
  system.setConditions({ isDiskFull: true });

  await expect(saveText('name: other\n')).rejects.toMatchObject({ code: 'diskFull' });

  expect(await readText()).toBe(BASE);
});
