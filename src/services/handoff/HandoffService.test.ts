import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { DeviceConditions } from '@dev/device/conditions';
import { createTestApp } from '@dev/testing/createTestApp';

import type { Artifact } from './HandoffService';

const FILE_NAME = 'demo_app-1.0.0+1-release.apk';

async function createHandoffFixture(conditions: Partial<DeviceConditions> = {}, nameOnDisk = FILE_NAME) {
  const app = await createTestApp(conditions);
  const artifact: Artifact = {
    path: join(app.system.directory, nameOnDisk),
    fileName: FILE_NAME,
    format: 'apk',
  };
  writeFileSync(artifact.path, 'ten bytes.');
  return { ...app, artifact };
}

describe('listFileManagers', () => {
  test('leaves out the package installer', async () => {
    const { handoff, artifact } = await createHandoffFixture({ fileManagers: ['Explorer'] });

    const fileManagers = await handoff.listFileManagers(artifact);

    expect(fileManagers).toMatchObject([{ kind: 'systemFiles' }, { viewer: { label: 'Explorer' } }]);
  });

  test('rejects with noFileManager when only the installer matches', async () => {
    const { handoff, artifact } = await createHandoffFixture({ hasSystemFilesApp: false });

    await expect(handoff.listFileManagers(artifact)).rejects.toMatchObject({ code: 'noFileManager' });
  });
});

describe('findDefaultFileManager', () => {
  test('returns the only file manager', async () => {
    const { handoff, artifact } = await createHandoffFixture();
    const fileManagers = await handoff.listFileManagers(artifact);

    expect(handoff.findDefaultFileManager(fileManagers)).toBe(fileManagers[0]);
  });

  test('returns the remembered one of several', async () => {
    const { handoff, settings, artifact } = await createHandoffFixture({ fileManagers: ['Explorer'] });
    const fileManagers = await handoff.listFileManagers(artifact);

    await settings.updateSettings({ rememberedFileManager: fileManagers[1]?.id });

    expect(handoff.findDefaultFileManager(fileManagers)).toBe(fileManagers[1]);
  });

  test.each([null, 'uninstalled.app/View'])('returns null for several when %s is remembered', async (id) => {
    const { handoff, settings, artifact } = await createHandoffFixture({ fileManagers: ['Explorer'] });
    await settings.updateSettings({ rememberedFileManager: id });

    expect(handoff.findDefaultFileManager(await handoff.listFileManagers(artifact))).toBeNull();
  });
});

describe('openApk', () => {
  const onlyExplorer = { hasSystemFilesApp: false, fileManagers: ['Explorer'] };

  test('hands the file itself to a file manager', async () => {
    const { handoff, system, artifact } = await createHandoffFixture(onlyExplorer);
    const [explorer] = await handoff.listFileManagers(artifact);

    await handoff.openApk(artifact, explorer);

    expect(system.eventLog).toEqual([{ kind: 'apkViewed', path: artifact.path, viewerLabel: 'Explorer' }]);
  });

  test('opens the system Files app on a copy in Downloads', async () => {
    const { handoff, system, artifact } = await createHandoffFixture();
    const [systemFiles] = await handoff.listFileManagers(artifact);

    await handoff.openApk(artifact, systemFiles);

    expect(system.eventLog).toEqual([
      { kind: 'fileExported', path: join(system.exportDirectory, FILE_NAME) },
      { kind: 'exportDirectoryOpened', path: system.exportDirectory },
    ]);
  });

  test('forgets a file manager that does not start', async () => {
    const { handoff, settings, system, artifact } = await createHandoffFixture(onlyExplorer);
    const [explorer] = await handoff.listFileManagers(artifact);
    await settings.updateSettings({ rememberedFileManager: explorer.id });
    system.setConditions({ fileManagers: [] });

    await expect(handoff.openApk(artifact, explorer)).rejects.toMatchObject({ code: 'noFileManager' });

    expect(settings.store.getState().rememberedFileManager).toBeNull();
  });
});

describe('exportArtifact', () => {
  test('keeps an earlier export and returns the location of the new one', async () => {
    const { handoff, system, artifact } = await createHandoffFixture();
    await handoff.exportArtifact(artifact);

    const location = await handoff.exportArtifact(artifact);

    expect(location).toBe('Download/Pipit/demo_app-1.0.0+1-release (1).apk');
    expect(readdirSync(system.exportDirectory)).toHaveLength(2);
  });

  test('reports the shortfall and writes nothing when the file does not fit', async () => {
    const { handoff, system, artifact } = await createHandoffFixture({ freeBytes: 4 });

    await expect(handoff.exportArtifact(artifact)).rejects.toMatchObject({
      parameters: { shortfallBytes: 6 },
    });

    expect(existsSync(system.exportDirectory)).toBe(false);
  });
});

test('shareArtifact shares the content under fileName when the name on disk differs', async () => {
  const { handoff, system, artifact } = await createHandoffFixture({}, 'app.apk');

  await handoff.shareArtifact(artifact);

  const sharedPaths = system.eventLog.flatMap((event) => (event.kind === 'fileShared' ? event.path : []));
  expect(sharedPaths.map((path) => [basename(path), readFileSync(path, 'utf8')])).toEqual([
    [FILE_NAME, 'ten bytes.'],
  ]);
});

test.each(['listFileManagers', 'shareArtifact', 'exportArtifact'] as const)(
  '%s rejects with artifactMissing when the file is gone',
  async (method) => {
    const { handoff, artifact } = await createHandoffFixture();
    rmSync(artifact.path);

    await expect(handoff[method](artifact)).rejects.toMatchObject({ code: 'artifactMissing' });
  },
);
