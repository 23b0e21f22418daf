import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTestApp } from '@dev/testing/createTestApp';
import { createTestProject } from '@dev/testing/testProjects';

test.each(['app', 'game', 'empty'] as const)(
  'creates the %s template offline, under its own name',
  async (template) => {
    const app = await createTestApp({ isOnline: false });

    const project = await createTestProject(app, 'my_app', template);

    const testSource = await readFile(join(project.appDirectory, 'test/widget_test.dart'), 'utf8');
    expect(testSource).toContain("import 'package:my_app/main.dart';");
  },
);

test('initializes a Git repository', async () => {
  const app = await createTestApp();

  const project = await createTestProject(app);

  expect(await app.git.getSummary(project)).toMatchObject({ branchName: 'main' });
});

test('leaves nothing behind when the disk fills up', async () => {
  const app = await createTestApp();
  app.system.setConditions({ isDiskFull: true });

  await expect(createTestProject(app)).rejects.toMatchObject({ code: 'diskFull' });

  expect([await readdir(app.directories.projects), await readdir(app.directories.staging)]).toEqual([[], []]);
});

test('creates one project when the same request arrives twice at once', async () => {
  const app = await createTestApp();

  await Promise.allSettled([createTestProject(app), createTestProject(app)]);

  expect(await app.projects.listProjects()).toHaveLength(1);
});

test('refuses a name that would be read as an option, before it starts a tool', async () => {
  const app = await createTestApp();

  await expect(createTestProject(app, '--overwrite')).rejects.toMatchObject({ code: 'invalidName' });

  expect(app.system.commandLog).toEqual([]);
});
