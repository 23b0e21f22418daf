import { createTestApp } from '@dev/testing/createTestApp';
import { readPubFiles } from '@dev/testing/testPackages';
import { createProjectWithFiles, writeProjectFiles } from '@dev/testing/testProjects';
import { waitUntil } from '@dev/testing/waitUntil';

const MANIFEST = '\uFEFFname: app # 名前\r\n';

async function createFixture() {
  const app = await createTestApp();
  const project = await createProjectWithFiles(app, {
    'pubspec.yaml': MANIFEST,
    'pubspec.lock': '# old\r\n',
  });
  // The automatic resolving waits for this lock, so only the transaction changes the files.
  void app.packages.withPackageLock(project, () => new Promise(jest.fn()));
  const runTransaction = (finishResolve: () => Promise<void>) =>
    app.packages.backups.runTransaction(project, {
      keepsBackup: true,
      editManifest: (text) => `${text}version: 2.0.0\r\n`,
      resolve: async () => {
        await writeProjectFiles(app, project, { 'pubspec.lock': '# new\n' });
        await finishResolve();
      },
    });
  return { app, project, runTransaction, originalFiles: await readPubFiles(project) };
}

test('keeps exact copies of both files from before the change', async () => {
  const { app, project, runTransaction } = await createFixture();

  await runTransaction(() => Promise.resolve());

  expect(await app.packages.backups.listBackups(project.id)).toMatchObject([
    { manifestCopy: MANIFEST, lockCopy: '# old\r\n' },
  ]);
});

test('restores both files when resolving fails', async () => {
  const { project, runTransaction, originalFiles } = await createFixture();

  await expect(runTransaction(() => Promise.reject(new Error('pub failed')))).rejects.toThrow('pub failed');

  expect(await readPubFiles(project)).toEqual(originalFiles);
});

test('restores both files at start-up after an app kill', async () => {
  const { app, project, runTransaction, originalFiles } = await createFixture();
  void runTransaction(() => new Promise(jest.fn()));
  await waitUntil(async () => (await readPubFiles(project)).lock === '# new\n');

  await app.restartApp();

  expect(await readPubFiles(project)).toEqual(originalFiles);
});

test('restores both files at the next start when the disk filled up halfway', async () => {
  const { app, project, runTransaction, originalFiles } = await createFixture();
  const fillDisk = () => {
    app.system.setConditions({ isDiskFull: true });
    return Promise.reject(new Error('pub failed'));
  };
  await expect(runTransaction(fillDisk)).rejects.toMatchObject({ code: 'diskFull' });

  app.system.setConditions({ isDiskFull: false });
  await app.restartApp();

  expect(await readPubFiles(project)).toEqual(originalFiles);
});

test('keeps a manifest that the user saved while the failing change ran', async () => {
  const { app, project, runTransaction } = await createFixture();
  const saveAndFail = async () => {
    await writeProjectFiles(app, project, { 'pubspec.yaml': 'name: edited\n' });
    throw new Error('pub failed');
  };

  await expect(runTransaction(saveAndFail)).rejects.toThrow('pub failed');

  expect((await readPubFiles(project)).manifest).toBe('name: edited\n');
});

test('deletes the backups with their project', async () => {
  const { app, project, runTransaction } = await createFixture();
  await runTransaction(() => Promise.resolve());

  await app.projects.deleteProject(project.id);

  expect(await app.packages.backups.listBackups()).toEqual([]);
});
