import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { routes } from '@/routes';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { getEditorContent, replaceInEditor, saveEditor } from './support/editor';
import { expect, test } from './support/test';

test('saves an edit', async ({ app, page }) => {
  const project = await createProjectWithFiles(await app.launchServices(), {
    'lib/main.dart': "void main() {\n  print('one');\n}\n",
  });
  await app.open(routes.workspace(project.id));

  await replaceInEditor(page, 'one', 'two');
  await expect(getEditorContent(page)).toContainText('two');
  await saveEditor(page);

  expect(await readFile(join(project.rootDirectory, 'lib/main.dart'), 'utf8')).toContain('two');
});
