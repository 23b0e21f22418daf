import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';

async function createFixture(files: Record<string, string> = { 'lib/a.dart': 'a', 'lib/b.dart': 'b' }) {
  const app = await createTestApp();
  const project = await createProjectWithFiles(app, files);
  return { app, project, projectFiles: app.projectFiles, libDirectory: join(project.rootDirectory, 'lib') };
}

test('lists directories first and dotfiles last, without .git', async () => {
  const { projectFiles, project } = await createFixture({
    '.git/HEAD': '',
    '.env': '',
    'B.md': '',
    'a.md': '',
    'z/x': '',
  });

  const entries = await projectFiles.listDirectory(project.rootDirectory);

  expect(entries.map(({ name }) => name)).toEqual(['z', 'a.md', 'B.md', '.env']);
});

test('refuses to create a file over an existing one', async () => {
  const { projectFiles, project, libDirectory } = await createFixture();

  await expect(projectFiles.createFile(project, libDirectory, 'a.dart')).rejects.toMatchObject({
    code: 'fileExists',
  });
});

test('refuses to rename a file over an existing one', async () => {
  const { projectFiles, project, libDirectory } = await createFixture();

  const renaming = projectFiles.renamePath(project, join(libDirectory, 'a.dart'), 'b.dart');

  await expect(renaming).rejects.toMatchObject({ code: 'fileExists' });
});

test.each(['', '..', '../outside', '.git', 'line\nbreak', 'あ'.repeat(86)])(
  'refuses the file name %j',
  async (name) => {
    const { projectFiles, project, libDirectory } = await createFixture();

    await expect(projectFiles.createFile(project, libDirectory, name)).rejects.toMatchObject({
      code: 'invalidFileName',
    });
  },
);

test('moves a file to another directory', async () => {
  const { projectFiles, project, libDirectory } = await createFixture();

  await projectFiles.movePath(project, join(libDirectory, 'a.dart'), project.rootDirectory);

  expect(await readFile(join(project.rootDirectory, 'a.dart'), 'utf8')).toBe('a');
});

test('refuses to move a directory into itself', async () => {
  const { projectFiles, project, libDirectory } = await createFixture();

  await expect(projectFiles.movePath(project, libDirectory, libDirectory)).rejects.toMatchObject({
    code: 'moveIntoItself',
  });
});

test('adds a picked file under its own name', async () => {
  const { app, projectFiles, project, libDirectory } = await createFixture();
  app.system.nextPickedPath = join(app.system.directory, '写真 1.png');
  await writeFile(app.system.nextPickedPath, 'image');

  await projectFiles.addFileFromDevice(project, libDirectory);

  expect(await readFile(join(libDirectory, '写真 1.png'), 'utf8')).toBe('image');
});
