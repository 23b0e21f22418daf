import { existsSync } from 'node:fs';

import { createTestApp } from '@dev/testing/createTestApp';
import { createBuildOptions, createTestKey, insertTestBuild, runTestBuild } from '@dev/testing/testBuilds';
import { createProjectWithFiles, createTestProject } from '@dev/testing/testProjects';

import { getArtifactFileName, getBuildDirectory } from './BuildRecord';

async function createFixture() {
  const app = await createTestApp();
  return { app, project: await createProjectWithFiles(app, {}), history: app.builds.history };
}

test('pages from the newest build to the oldest', async () => {
  const { app, project, history } = await createFixture();
  for (let index = 0; index < 5; index++) await insertTestBuild(app, project);

  const page = await history.listBuilds({ beforeNumber: 4 }, 2);

  expect(page.map(({ number }) => number)).toEqual([3, 2]);
});

test('totals only the builds that match the filter', async () => {
  const { app, project, history } = await createFixture();
  await insertTestBuild(app, project, { mode: 'release', sizeBytes: 100 });
  await insertTestBuild(app, project, { mode: 'release', status: 'failed' });
  await insertTestBuild(app, project, { mode: 'debug', sizeBytes: 7 });

  expect(await history.getTotals({ mode: 'release' })).toEqual({ buildCount: 2, totalBytes: 100 });
});

test('estimates from the median of comparable builds', async () => {
  const { app, project, history } = await createFixture();
  for (const durationMs of [600_000, 50_000, 70_000]) {
    await insertTestBuild(app, project, { startedAt: new Date(0), finishedAt: new Date(durationMs) });
  }

  expect(await history.estimateDurationMs({ ...createBuildOptions(), projectId: project.id })).toBe(70_000);
});

test('has no estimate without a comparable build', async () => {
  const { app, project, history } = await createFixture();
  await insertTestBuild(app, project, { mode: 'release' });

  expect(await history.estimateDurationMs({ ...createBuildOptions(), projectId: project.id })).toBeNull();
});

test('deletes a record with its files', async () => {
  const { app, project, history } = await createFixture();
  const record = await insertTestBuild(app, project);
  await app.platform.fileSystem.writeText(record.logPath, 'log');

  await history.deleteBuilds([record.id]);

  expect(await history.findBuild(record.id)).toBeNull();
  expect(existsSync(getBuildDirectory(record))).toBe(false);
});

test('does not delete a running build', async () => {
  const { app, project, history } = await createFixture();
  const record = await insertTestBuild(app, project, { status: 'running' });

  await history.deleteBuilds([record.id]);

  expect(await history.findBuild(record.id)).not.toBeNull();
});

test('still reads correctly after the key is deleted and the project renamed', async () => {
  const app = await createTestApp();
  const [project, key] = await Promise.all([createTestProject(app), createTestKey(app)]);
  const { id } = await runTestBuild(app, project, { mode: 'release', signingKeyId: key.id });

  await app.signing.deleteKey(key.id);
  await app.projects.renameProject(project.id, 'renamed');

  const record = await app.builds.history.getBuild(id);
  expect(record).toMatchObject({ keyAlias: 'upload', keySha256: key.sha256 });
  expect(getArtifactFileName(record)).toBe('renamed-1.0.0+1-release.apk');
  expect(existsSync(String(record.outputPath))).toBe(true);
});
