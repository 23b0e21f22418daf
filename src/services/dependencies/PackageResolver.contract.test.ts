import { execFileSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { createTestApp, type TestApp } from '@dev/testing/createTestApp';
import {
  cachePackages,
  createOutdatedProject,
  readPubFiles,
  saveConstraints,
  waitForPackages,
} from '@dev/testing/testPackages';
import { createTestProject, writeProjectFiles } from '@dev/testing/testProjects';
import { waitUntil } from '@dev/testing/waitUntil';

import type { Project } from '../projects/Project';
import { getManifestPath } from '../pubspec/getManifestPath';
import { isResolutionCurrent } from './isResolutionCurrent';

const ENVIRONMENT = 'environment:\n  sdk: ^3.10.0\n';

const isCurrent = (app: TestApp, project: Project) => isResolutionCurrent(app.platform.fileSystem, project);
const countPubRuns = (app: TestApp) =>
  app.system.commandLog.filter((command) => command.includes('pub')).length;

async function importProject(app: TestApp, files: Record<string, string>, appSubdirectory = '') {
  const rootDirectory = join(app.directories.staging, 'imported');
  await writeProjectFiles(app, { rootDirectory }, files);
  const project = await app.projects.addExternalProject(rootDirectory, 'imported', appSubdirectory);
  await waitForPackages(app, project);
  return project;
}

async function removeCachedVersion({ packages }: TestApp, packageId: string) {
  const cached = (await packages.cache.listPackages()).find(({ cacheId }) => cacheId.endsWith(packageId));
  await packages.cache.removePackage(cached?.cacheId ?? '');
}

describe('up to date', () => {
  test('holds for a new project, which was resolved in the staging directory', async () => {
    const app = await createTestApp();

    expect(await isCurrent(app, await createTestProject(app))).toBe(true);
  });

  test('holds after a rename of a project with a path dependency', async () => {
    const app = await createTestApp();
    const { id } = await importProject(app, {
      'pubspec.yaml': `name: app\n${ENVIRONMENT}dependencies:\n  http: any\n  local:\n    path: 部品 1\n`,
      '部品 1/pubspec.yaml': `name: local\n${ENVIRONMENT}`,
    });

    await app.projects.renameProject(id, '新しい 名前');

    expect(await isCurrent(app, await app.projects.getProject(id))).toBe(true);
  });

  test('holds for a Git dependency', async () => {
    const app = await createTestApp();
    const rootDirectory = join(app.system.directory, 'charts');
    await writeProjectFiles(app, { rootDirectory }, { 'pubspec.yaml': `name: charts\n${ENVIRONMENT}` });
    const identity = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
    for (const args of [['init'], ['add', '.'], [...identity, 'commit', '-m', 'init']]) {
      execFileSync('git', args, { cwd: rootDirectory, stdio: 'ignore' });
    }

    const project = await importProject(app, {
      'pubspec.yaml': `name: app\n${ENVIRONMENT}dependencies:\n  charts:\n    git: file://${rootDirectory}\n`,
    });

    expect(await isCurrent(app, project)).toBe(true);
  });

  test.each([
    [true, 'a version change', 'version: 1.0.0', 'version: 2.0.0'],
    [true, 'a wider constraint', 'intl: 0.19.0', 'intl: any'],
    [false, 'a constraint that excludes the locked version', 'intl: 0.19.0', 'intl: ^0.20.0'],
    [false, 'an added dependency', 'intl: 0.19.0', 'intl: 0.19.0\n  http: any'],
    [false, 'a removed dependency', 'intl: 0.19.0', ''],
    [false, 'a move to dev_dependencies', 'dependencies:', 'dev_dependencies:'],
    [false, 'an override', 'version: 1.0.0', 'dependency_overrides:\n  intl: 0.20.2'],
    [false, 'another language version', '^3.10.0', '^3.11.0'],
    [false, 'another package name', 'name: app', 'name: other'],
  ])('is %s after %s', async (expected, _, searchText, replacement) => {
    const app = await createTestApp();
    const manifest = `name: app\nversion: 1.0.0\n${ENVIRONMENT}dependencies:\n  intl: 0.19.0\n`;
    const project = await importProject(app, { 'pubspec.yaml': manifest });

    await writeProjectFiles(app, project, { 'pubspec.yaml': manifest.replace(searchText, replacement) });

    expect(await isCurrent(app, project)).toBe(expected);
  });

  test('ends when a locked version leaves the cache', async () => {
    const app = await createTestApp();
    const project = await createOutdatedProject(app, { intl: '0.19.0' });

    await removeCachedVersion(app, 'intl-0.19.0');

    expect(await isCurrent(app, project)).toBe(false);
  });
});

describe('in a pub workspace', () => {
  const SHARED_MANIFEST = `name: shared\nresolution: workspace\n${ENVIRONMENT}`;
  const FILES = {
    'pubspec.yaml': `name: root\n${ENVIRONMENT}workspace:\n  - apps/mobile\n  - shared\n`,
    'apps/mobile/pubspec.yaml': `name: mobile\nresolution: workspace\n${ENVIRONMENT}dependencies:\n  shared: any\n  intl: ^0.19.0\n`,
    'shared/pubspec.yaml': SHARED_MANIFEST,
  };

  test('an imported app is up to date', async () => {
    const app = await createTestApp();

    expect(await isCurrent(app, await importProject(app, FILES, 'apps/mobile'))).toBe(true);
  });

  test("another member's new dependency needs resolving", async () => {
    const app = await createTestApp();
    const project = await importProject(app, FILES, 'apps/mobile');

    await writeProjectFiles(app, project, {
      'shared/pubspec.yaml': `${SHARED_MANIFEST}dependencies:\n  http: any\n`,
    });

    expect(await isCurrent(app, project)).toBe(false);
  });

  test("Roll back restores the root's lock file", async () => {
    const app = await createTestApp();
    const project = await importProject(app, FILES, 'apps/mobile');
    const originalFiles = await readPubFiles(project, project.rootDirectory);
    await app.packages.updatePackages(project, await app.packages.listUpdates(project));
    const [backup] = await app.packages.backups.listBackups(project.id);

    await app.packages.rollBack(project, backup?.id ?? '');

    expect(backup?.versionChanges).toEqual([{ name: 'intl', fromVersion: '0.19.0', toVersion: '0.20.2' }]);
    expect(await readPubFiles(project, project.rootDirectory)).toEqual(originalFiles);
  });
});

describe('automatic resolving', () => {
  test('follows a command that changed the manifest', async () => {
    const app = await createTestApp();
    const project = await createTestProject(app);
    await writeProjectFiles(app, project, {
      'pubspec.yaml': `name: app\n${ENVIRONMENT}dependencies:\n  intl: any\n`,
    });

    app.events.emit('filesChanged', { projectId: project.id });
    await waitForPackages(app, project);

    expect((await readPubFiles(project)).lock).toContain('0.20.2');
  });

  test('starts no process for a save that needs none', async () => {
    const app = await createTestApp();
    const project = await createTestProject(app);

    await app.editor.editFile(project, getManifestPath(project), (text) => `${text}# comment\n`);
    await waitForPackages(app, project);

    expect(countPubRuns(app)).toBe(0);
  });

  test('does not repeat a failure after its own filesChanged', async () => {
    const app = await createTestApp();
    const project = await createTestProject(app);

    await saveConstraints(app, project, { http: '^9.0.0' });
    await waitForPackages(app, project);
    await waitForPackages(app, project);

    expect(countPubRuns(app)).toBe(1);
  });

  test('tries again when the device comes online', async () => {
    const app = await createTestApp({ isOnline: false });
    const project = await createTestProject(app);
    await saveConstraints(app, project, { http: 'any' });

    app.system.setConditions({ isOnline: true });
    await waitForPackages(app, project);

    expect(await isCurrent(app, project)).toBe(true);
  });

  test('stops before its project is deleted', async () => {
    const app = await createTestApp({ registryMode: 'timeout' });
    const project = await createTestProject(app);
    const resolving = saveConstraints(app, project, { http: 'any' });
    await waitUntil(() => countPubRuns(app) === 1);

    await app.projects.deleteProject(project.id);
    await resolving;

    expect(app.packages.resolver.store.getState()[project.id]).toBeUndefined();
  });
});

describe('resolvePackages offline', () => {
  test('names a package that is not cached', async () => {
    const app = await createTestApp({ isOnline: false });
    const project = await createTestProject(app);
    await saveConstraints(app, project, { http: '^1.0.0' });

    expect(await app.packages.resolvePackages(project, {})).toEqual({
      status: 'failed',
      failure: { kind: 'missingPackage', packageName: 'http' },
    });
  });

  test('fails instead of taking an older version when the locked one left the cache', async () => {
    const app = await createTestApp();
    const project = await createTestProject(app);
    await saveConstraints(app, project, { intl: 'any' });
    await waitForPackages(app, project);
    const originalFiles = await readPubFiles(project);
    await cachePackages(app, ['intl-0.19.0']);
    await removeCachedVersion(app, 'intl-0.20.2');
    app.system.setConditions({ isOnline: false });

    const result = await app.packages.withPackageLock(project, () =>
      app.packages.resolvePackages(project, {}),
    );

    expect(result).toMatchObject({ failure: { kind: 'missingPackage', packageName: 'intl' } });
    expect(await readPubFiles(project)).toEqual(originalFiles);
  });

  test('writes .dart_tool again after a clean', async () => {
    const app = await createTestApp({ isOnline: false });
    const project = await createTestProject(app);
    await rm(join(project.appDirectory, '.dart_tool'), { recursive: true });

    expect(await app.packages.resolvePackages(project, {})).toEqual({ status: 'resolved' });
  });
});
