import { existsSync } from 'node:fs';
import { mkdir, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';

const FILES = { 'pubspec.yaml': 'name: demo_app\n', 'lib/main.dart': 'void main() {}\n' };

async function createFixture() {
  const app = await createTestApp();
  return { app, project: await createProjectWithFiles(app, FILES) };
}

test('keeps a project across a restart', async () => {
  const { app, project } = await createFixture();

  const { projects } = await app.restartApp();

  expect(await projects.listProjects()).toEqual([project]);
});

test('renames the directory and leaves the package name', async () => {
  const { app, project } = await createFixture();

  await app.projects.renameProject(project.id, '家計簿 2');

  const pubspecPath = join(app.directories.projects, '家計簿 2', 'pubspec.yaml');
  expect(await app.platform.fileSystem.readText(pubspecPath)).toBe('name: demo_app\n');
});

test.each([
  ['other_app', 'nameTaken'],
  ['../escape', 'invalidName'],
  ['', 'invalidName'],
])('refuses to rename to "%s" with %s', async (name, code) => {
  const { app, project } = await createFixture();
  await createProjectWithFiles(app, FILES, 'other_app');

  await expect(app.projects.renameProject(project.id, name)).rejects.toMatchObject({ code });
});

test('waits for projectClosing listeners before it deletes the directory', async () => {
  const { app, project } = await createFixture();
  let existedWhileClosing = false;
  app.events.subscribe('projectClosing', async () => {
    existedWhileClosing = (await app.platform.fileSystem.getStat(project.rootDirectory)) !== null;
  });

  await app.projects.deleteProject(project.id);

  expect(existedWhileClosing).toBe(true);
});

test('deletes the directory and the data directory', async () => {
  const { app, project } = await createFixture();
  await app.platform.fileSystem.writeText(join(project.dataDirectory, 'build.log'), 'log');

  await app.projects.deleteProject(project.id);

  expect([project.rootDirectory, project.dataDirectory].filter((path) => existsSync(path))).toEqual([]);
});

test('leaves the target of a symlink when it deletes a project', async () => {
  const { app, project } = await createFixture();
  const cachedPackage = join(app.system.directory, 'cached_package');
  await mkdir(cachedPackage);
  await writeFile(join(cachedPackage, 'pubspec.yaml'), '');
  await symlink(cachedPackage, join(project.rootDirectory, 'link'));

  await app.projects.deleteProject(project.id);

  expect(existsSync(join(cachedPackage, 'pubspec.yaml'))).toBe(true);
});

describe('after an app kill', () => {
  test('completes a rename whose directory had moved', async () => {
    const { app, project } = await createFixture();
    await rename(project.rootDirectory, join(app.directories.projects, 'renamed'));

    const { projects } = await app.restartApp();

    expect(await projects.listProjects()).toMatchObject([{ id: project.id, name: 'renamed' }]);
  });

  test('completes a deletion whose directory had gone', async () => {
    const { app, project } = await createFixture();
    await rm(project.rootDirectory, { recursive: true });

    const { projects } = await app.restartApp();

    expect(await projects.listProjects()).toEqual([]);
  });

  test('lists a directory that had no record yet, as untrusted', async () => {
    const app = await createTestApp();
    await mkdir(join(app.directories.projects, 'cloned'));

    const { projects } = await app.restartApp();

    expect(await projects.listProjects()).toMatchObject([{ name: 'cloned', isTrusted: false }]);
  });
});
