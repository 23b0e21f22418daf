import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { createTestApp, type TestApp } from '@dev/testing/createTestApp';
import {
  cachePackages,
  createOutdatedProject,
  readPubFiles,
  waitForPackages,
} from '@dev/testing/testPackages';
import { createTestProject, writeProjectFiles } from '@dev/testing/testProjects';
import { waitUntil } from '@dev/testing/waitUntil';

import type { Project } from '../projects/Project';
import { getManifestPath } from '../pubspec/getManifestPath';
import { selectUpdates } from './packageUpdates';

async function createFixture(versions: Record<string, string> = {}) {
  const app = await createTestApp();
  const project = await createOutdatedProject(app, versions);
  return { app, packages: app.packages, project, originalFiles: await readPubFiles(project) };
}

async function updatePackages({ packages }: TestApp, project: Project, optInNames: string[] = []) {
  await packages.updatePackages(project, selectUpdates(await packages.listUpdates(project), optInNames));
  const [backup] = await packages.backups.listBackups(project.id);
  if (!backup) throw new Error(`Project ${project.name} has no backup`);
  return backup;
}

function convertToWindowsText(text: string): string {
  return `\uFEFF${text.replaceAll('\n', '\r\n')}`;
}

describe('addPackage', () => {
  test.each([
    ['dependencies', 'cupertino_icons: ^1.0.8\n'],
    ['dev_dependencies', 'flutter_lints: ^6.0.0\n'],
  ] as const)('adds one line with the newest version to %s', async (section, previousLine) => {
    const { packages, project, originalFiles } = await createFixture();

    await packages.addPackage(project, 'http', section);

    const { manifest } = await readPubFiles(project);
    expect(manifest).toBe(originalFiles.manifest.replace(previousLine, `${previousLine}  http: ^1.6.0\n`));
  });

  test('leaves the project up to date', async () => {
    const { packages, project } = await createFixture();

    await packages.addPackage(project, 'provider', 'dependencies');

    expect(await packages.resolvePackages(project, {})).toEqual({ status: 'upToDate' });
  });

  test('keeps the unsaved text of an open tab', async () => {
    const { app, packages, project } = await createFixture();
    await app.editor.openFile(project, getManifestPath(project));
    const content = app.editor.getSession(project).store.getState().activeTab?.content;
    if (content?.kind === 'text') content.buffer.setFileText(`# unsaved\n${content.buffer.getFileText()}`);

    await packages.addPackage(project, 'http', 'dependencies');

    expect((await readPubFiles(project)).manifest).toMatch(/^# unsaved\n[^]*http: \^1\.6\.0/);
  });

  test('explains a conflict and leaves both files as they were', async () => {
    const { packages, project, originalFiles } = await createFixture({ http: '1.6.0' });

    await expect(packages.addPackage(project, 'http_legacy_adapter', 'dependencies')).rejects.toMatchObject({
      code: 'versionConflict',
      parameters: { detail: expect.stringContaining('http_parser ^3.0.0') as string },
    });

    expect(await readPubFiles(project)).toEqual(originalFiles);
  });

  test.each([
    { isOnline: false },
    { registryMode: 'serverError' as const },
    { registryMode: 'timeout' as const },
  ])('names the package that it cannot fetch under %j', async (conditions) => {
    const { app, packages, project, originalFiles } = await createFixture();
    app.system.setConditions(conditions);

    await expect(packages.addPackage(project, 'http', 'dependencies')).rejects.toMatchObject({
      code: 'offline',
      parameters: { resource: 'http' },
    });

    expect(await readPubFiles(project)).toEqual(originalFiles);
  });

  test('adds a cached package offline', async () => {
    const { app, packages, project } = await createFixture();
    await cachePackages(app, ['intl-0.19.0']);
    app.system.setConditions({ isOnline: false });

    await packages.addPackage(project, 'intl', 'dependencies');

    expect((await readPubFiles(project)).manifest).toContain('intl: ^0.19.0');
  });

  test('restores the manifest when it is cancelled', async () => {
    const { app, packages, project, originalFiles } = await createFixture();
    app.system.setConditions({ registryMode: 'timeout' });
    const addition = packages.addPackage(project, 'http', 'dependencies');
    await waitUntil(() => Boolean(packages.operations.store.getState()[project.id]?.log));

    packages.operations.cancelOperation(project.id);

    await expect(addition).rejects.toMatchObject({ code: 'cancelled' });
    expect(await readPubFiles(project)).toEqual(originalFiles);
  });

  test.each([
    ['flutter_lints', 'alreadyAdded'],
    ['a: b', 'invalidPackageName'],
  ])('refuses %j with %s', async (name, code) => {
    const { packages, project } = await createFixture();

    await expect(packages.addPackage(project, name, 'dependencies')).rejects.toMatchObject({ code });
  });
});

test('removePackage offline undoes addPackage', async () => {
  const { app, packages, project, originalFiles } = await createFixture();
  await packages.addPackage(project, 'http', 'dependencies');
  app.system.setConditions({ isOnline: false });

  await packages.removePackage(project, 'http', 'dependencies');

  expect(await readPubFiles(project)).toEqual(originalFiles);
});

describe('updatePackages', () => {
  test.each([
    [[], '14.8.1'],
    [['go_router'], '17.0.0'],
  ])('with the opt-ins %j takes go_router to %s', async (optInNames, toVersion) => {
    const { app, project } = await createFixture({ go_router: '14.6.0', intl: '0.19.0' });

    const { versionChanges } = await updatePackages(app, project, optInNames);

    expect(versionChanges).toEqual([{ name: 'go_router', fromVersion: '14.6.0', toVersion }]);
  });

  test('leaves an unselected major upgrade alone, even when its constraint allows it', async () => {
    const { app, project } = await createFixture({ http: '1.2.2', intl: '0.19.0' });
    await app.editor.editFile(project, getManifestPath(project), (text) => text.replace('^0.19.0', 'any'));

    const { versionChanges } = await updatePackages(app, project);

    expect(versionChanges).toEqual([{ name: 'http', fromVersion: '1.2.2', toVersion: '1.6.0' }]);
  });

  test('restores both files when the registry fails after the preview', async () => {
    const { app, packages, project, originalFiles } = await createFixture({ intl: '0.19.0' });
    const updates = await packages.listUpdates(project);
    app.system.setConditions({ registryMode: 'serverError' });

    await expect(packages.updatePackages(project, updates)).rejects.toMatchObject({ code: 'offline' });

    expect(await readPubFiles(project)).toEqual(originalFiles);
  });
});

describe('rollBack', () => {
  test('restores a manifest with a BOM and CRLF byte for byte, with its tab open', async () => {
    const { app, packages, project } = await createFixture({ go_router: '14.6.0' });
    await app.editor.editFile(project, getManifestPath(project), convertToWindowsText);
    await app.editor.openFile(project, getManifestPath(project));
    const originalFiles = await readPubFiles(project);
    const backup = await updatePackages(app, project, ['go_router']);

    await packages.rollBack(project, backup.id);
    await waitForPackages(app, project);

    expect(await readPubFiles(project)).toEqual(originalFiles);
  });

  test('works when the manifest had an unresolved dependency at the time of the update', async () => {
    const { app, packages, project, originalFiles } = await createFixture({ http: '1.2.2' });
    const manifest = originalFiles.manifest.replace('  http:', '  mocktail: any\n  http:');
    await writeProjectFiles(app, project, { 'pubspec.yaml': manifest });
    const backup = await updatePackages(app, project);

    await packages.rollBack(project, backup.id);

    expect((await readPubFiles(project)).lock).toContain('version: "1.2.2"');
  });

  test('works offline after Remove unused', async () => {
    const { app, packages, project, originalFiles } = await createFixture({ http: '1.2.2' });
    const backup = await updatePackages(app, project);
    await waitForPackages(app, project);
    await packages.cache.removeUnusedPackages();
    app.system.setConditions({ isOnline: false });

    await packages.rollBack(project, backup.id);

    expect(await readPubFiles(project)).toEqual(originalFiles);
    expect(await packages.resolvePackages(project, {})).toEqual({ status: 'upToDate' });
  });

  test('changes nothing offline when a version of the backup left the cache', async () => {
    const { app, packages, project } = await createFixture({ http: '1.2.2' });
    const backup = await updatePackages(app, project);
    await waitForPackages(app, project);
    const updatedFiles = await readPubFiles(project);
    const oldVersion = (await packages.cache.listPackages()).find(({ version }) => version === '1.2.2');
    await packages.cache.removePackage(oldVersion?.cacheId ?? '');
    app.system.setConditions({ isOnline: false });

    await expect(packages.rollBack(project, backup.id)).rejects.toMatchObject({
      parameters: { resource: 'http' },
    });

    expect(await readPubFiles(project)).toEqual(updatedFiles);
  });
});

describe('generateCode', () => {
  test('runs build_runner in the app', async () => {
    const { app, packages, project } = await createFixture({ build_runner: '2.10.4' });
    await writeProjectFiles(app, project, { 'lib/user.dart': "part 'user.g.dart';\n" });

    await packages.generateCode(project);

    expect(existsSync(join(project.appDirectory, 'lib/user.g.dart'))).toBe(true);
  });

  test('refuses a project that is not trusted', async () => {
    const app = await createTestApp();
    const rootDirectory = join(app.directories.staging, 'imported');
    await writeProjectFiles(app, { rootDirectory }, { 'lib/main.dart': '' });
    const project = await app.projects.addExternalProject(rootDirectory, 'imported', '');

    await expect(app.packages.generateCode(project)).rejects.toMatchObject({ code: 'notTrusted' });
  });
});

test('listNativePlugins names the Android implementation of a federated plugin', async () => {
  const app = await createTestApp();
  const project = await createTestProject(app);
  await app.packages.addPackage(project, 'sqflite', 'dependencies');

  expect(await app.packages.listNativePlugins(project)).toEqual(['sqflite_android']);
});
