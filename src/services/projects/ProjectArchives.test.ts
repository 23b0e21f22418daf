import { execFileSync } from 'node:child_process';
import { chmod, readdir, readFile, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { createTestApp, type TestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import type { Project } from './Project';

const APP_FILES = { 'pubspec.yaml': 'name: demo_app\n', 'lib/main.dart': 'void main() {}\n' };

function runGit({ rootDirectory }: Project, ...args: string[]): string {
  const identity = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  return execFileSync('git', [...identity, ...args], { cwd: rootDirectory, encoding: 'utf8', stdio: 'pipe' });
}

function commitAllFiles(project: Project): void {
  runGit(project, 'init');
  runGit(project, 'add', '.');
  runGit(project, 'commit', '-m', 'init');
}

function createZip(files: Record<string, string>): Uint8Array {
  return zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));
}

async function exportZip(app: TestApp, project: Project): Promise<Uint8Array> {
  return readFile(join(app.system.directory, await app.projectArchives.exportToDownloads(project)));
}

async function importZip(app: TestApp, zipBytes: Uint8Array, fileName = 'picked.zip'): Promise<Project> {
  app.system.nextPickedPath = join(app.system.directory, fileName);
  await writeFile(app.system.nextPickedPath, zipBytes);
  const project = await app.projectArchives.importProject((choices) =>
    Promise.resolve(choices.at(-1) ?? null),
  );
  if (!project) throw new Error(`The import of ${fileName} was abandoned`);
  return project;
}

describe('export', () => {
  test('leaves out build output only beside a pubspec or a Gradle script', async () => {
    const app = await createTestApp();
    const sourceFiles = { ...APP_FILES, 'lib/features/build/page.dart': '', 'android/build.gradle.kts': '' };
    const outputFiles = { 'build/app.apk': '', '.dart_tool/version': '', 'android/.gradle/cache': '' };
    const project = await createProjectWithFiles(app, { ...sourceFiles, ...outputFiles });

    const entryNames = Object.keys(unzipSync(await exportZip(app, project)));

    expect(entryNames.sort()).toEqual(
      Object.keys(sourceFiles)
        .map((path) => `demo_app/${path}`)
        .sort(),
    );
  });

  test('does not follow a symlink out of the project', async () => {
    const app = await createTestApp();
    const project = await createProjectWithFiles(app, APP_FILES);
    await symlink(app.system.conditionsPath, join(project.rootDirectory, 'link'));

    expect(Object.keys(unzipSync(await exportZip(app, project)))).not.toContain('demo_app/link');
  });
});

describe('round trip', () => {
  test('gives a repository that passes git fsck, although its refs directory was empty', async () => {
    const app = await createTestApp();
    const project = await createProjectWithFiles(app, APP_FILES);
    commitAllFiles(project);
    runGit(project, 'gc');

    const imported = await importZip(app, await exportZip(app, project));

    expect(runGit(imported, 'fsck', '--strict') + runGit(imported, 'log', '--format=%s')).toBe('init\n');
  });

  test('shows no change for Japanese names, executables and symlinks', async () => {
    const app = await createTestApp();
    const project = await createProjectWithFiles(app, {
      ...APP_FILES,
      'assets/写真 1.txt': 'a\r\n',
      'run.sh': '',
    });
    await chmod(join(project.rootDirectory, 'run.sh'), 0o755);
    await symlink('lib/main.dart', join(project.rootDirectory, 'entry.dart'));
    commitAllFiles(project);

    const imported = await importZip(app, await exportZip(app, project));

    expect(runGit(imported, 'status', '--porcelain', '--untracked-files=no')).toBe('');
  });

  test('adds an untrusted project under a free name', async () => {
    const app = await createTestApp();
    const project = await createProjectWithFiles(app, APP_FILES);

    const imported = await importZip(app, await exportZip(app, project));

    expect(imported).toMatchObject({ name: 'demo_app_2', isTrusted: false });
  });
});

describe('import', () => {
  test('takes the name of the one top-level directory and ignores __MACOSX', async () => {
    const zipBytes = createZip({ '家計簿/pubspec.yaml': 'name: a\n', '__MACOSX/家計簿/._pubspec.yaml': '' });

    expect(await importZip(await createTestApp(), zipBytes)).toMatchObject({
      name: '家計簿',
      appSubdirectory: '',
    });
  });

  test('takes the name of the zip when the files are at its root', async () => {
    expect(await importZip(await createTestApp(), createZip(APP_FILES), 'My App.zip')).toMatchObject({
      name: 'My App',
    });
  });

  test('opens the app that the user picks in a repository of several', async () => {
    const zipBytes = createZip({
      'repo/apps/admin/pubspec.yaml': 'name: a\n',
      'repo/apps/shop/pubspec.yaml': 'name: b\n',
    });

    expect(await importZip(await createTestApp(), zipBytes)).toMatchObject({ appSubdirectory: 'apps/shop' });
  });

  const ENCRYPTION_FLAG_OFFSET = 6;
  test.each([
    ['noPubspec', createZip({ 'notes.txt': '' })],
    ['archiveCorrupt', createZip(APP_FILES).slice(0, 60)],
    ['archiveEncrypted', createZip(APP_FILES).fill(1, ENCRYPTION_FLAG_OFFSET, ENCRYPTION_FLAG_OFFSET + 1)],
    ['archiveUnsafePath', createZip({ ...APP_FILES, '../../projects/other/file': '' })],
  ])('fails with %s and leaves nothing behind', async (code, zipBytes) => {
    const app = await createTestApp();
    await app.platform.fileSystem.createDirectory(app.directories.staging);

    await expect(importZip(app, zipBytes)).rejects.toMatchObject({ code });

    const directories = [
      app.directories.projects,
      app.directories.staging,
      app.platform.config.cacheDirectory,
    ];
    expect(await Promise.all(directories.map((directory) => readdir(directory)))).toEqual([[], [], []]);
  });

  test('fails with insufficientStorage before it extracts', async () => {
    const app = await createTestApp({ freeBytes: 100_000_000 });

    await expect(importZip(app, createZip(APP_FILES))).rejects.toMatchObject({ code: 'insufficientStorage' });
  });

  test('leaves nothing behind when the app is killed during the import', async () => {
    const app = await createTestApp();
    app.system.nextPickedPath = join(app.system.directory, 'picked.zip');
    await writeFile(app.system.nextPickedPath, createZip(APP_FILES));
    await new Promise<void>((reachedChoice) => {
      void app.projectArchives.importProject(() => new Promise(() => reachedChoice()));
    });

    const { projects, platform, directories } = await app.restartApp();

    expect([await projects.listProjects(), await platform.fileSystem.getStat(directories.staging)]).toEqual([
      [],
      null,
    ]);
  });
});
