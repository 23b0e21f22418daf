import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { DeviceConditions } from '@dev/device/conditions';
import { createTestApp, type TestApp } from '@dev/testing/createTestApp';
import {
  appendToAppScript,
  createBuildOptions,
  createTestKey,
  FLAVORS_SCRIPT,
  runTestBuild,
  TEST_KEY_PASSWORD,
  editProjectFile,
} from '@dev/testing/testBuilds';
import { createTestProject } from '@dev/testing/testProjects';
import { waitUntil } from '@dev/testing/waitUntil';

import { getBuildDirectory } from './BuildRecord';

const LONG_BUILD = { buildDurationMs: 600_000 };

async function createFixture(conditions: Partial<DeviceConditions> = {}) {
  const app = await createTestApp(conditions);
  return { app, project: await createTestProject(app) };
}

function waitUntilCompiling({ builds }: TestApp, buildId: string): Promise<void> {
  const getTail = () => builds.findJob(buildId)?.store.getState().log.tailLines ?? [];
  return waitUntil(() => getTail().some((line) => line.startsWith('Running Gradle task')));
}

function getBuildCommand({ system }: TestApp): string[] {
  return system.commandLog.find((command) => command.includes('build')) ?? [];
}

describe('a successful build', () => {
  test('records its own copy of the artifact, with version and size', async () => {
    const { app, project } = await createFixture();

    const record = await runTestBuild(app, project);

    expect(record).toMatchObject({
      status: 'succeeded',
      failure: null,
      versionName: '1.0.0',
      versionCode: 1,
    });
    expect(readdirSync(getBuildDirectory(record)).sort()).toEqual([
      'build.log',
      'demo_app-1.0.0+1-debug.apk',
    ]);
    expect(record.sizeBytes).toBe(statSync(String(record.outputPath)).size);
  });

  test.each(['apk', 'aab'] as const)('signs a release %s with only the selected key', async (format) => {
    const { app, project } = await createFixture();
    const key = await createTestKey(app);

    const record = await runTestBuild(app, project, { mode: 'release', format, signingKeyId: key.id });

    expect(record).toMatchObject({ status: 'succeeded', keyAlias: 'upload', keySha256: key.sha256 });
    expect(await app.signing.listSigners(String(record.outputPath), format)).toEqual([key.sha256]);
  });

  test('gives the user key to neither flutter nor the log', async () => {
    const { app, project } = await createFixture();
    const key = await createTestKey(app);

    const record = await runTestBuild(app, project, { mode: 'release', signingKeyId: key.id });

    expect(getBuildCommand(app).join(' ')).not.toContain(key.id);
    expect(app.system.commandLog.flat().join(' ')).not.toContain(TEST_KEY_PASSWORD);
    expect(readFileSync(record.logPath, 'utf8')).not.toContain(TEST_KEY_PASSWORD);
  });

  test('passes each define as one argument and keeps its value out of the log', async () => {
    const { app, project } = await createFixture();

    const record = await runTestBuild(app, project, { dartDefines: ['GREETING=a b, "$HOME"; 日本語'] });

    expect(getBuildCommand(app)).toContain('--dart-define=GREETING=a b, "$HOME"; 日本語');
    expect(readFileSync(record.logPath, 'utf8')).toContain('--dart-define=GREETING=**** ');
  });

  test("uses pubspec's default-flavor when none is given", async () => {
    const { app, project } = await createFixture();
    await appendToAppScript(app, project, FLAVORS_SCRIPT);
    await editProjectFile(app, project, 'pubspec.yaml', (text) => `${text}  default-flavor: staging\n`);

    const record = await runTestBuild(app, project);

    expect(basename(String(record.outputPath))).toBe('demo_app-1.0.0+1-staging-debug.apk');
  });

  test('records the version that Gradle reports when it differs from pubspec', async () => {
    const { app, project } = await createFixture();
    await appendToAppScript(app, project, 'android.defaultConfig.versionCode = 2001\n');

    const record = await runTestBuild(app, project);

    expect(record).toMatchObject({ versionCode: 1, gradleVersionOverride: { versionCode: 2001 } });
  });

  test('notifies with the route of the build and releases the foreground service', async () => {
    const { app, project } = await createFixture();

    const record = await runTestBuild(app, project);

    expect([...app.system.notifications.values()]).toMatchObject([
      { title: 'demo_app is built', route: `/builds/${record.id}` },
    ]);
    await waitUntil(() => app.system.foregroundServiceTitle === null);
  });

  test('runs without a daemon below 6 GB of memory', async () => {
    const { app, project } = await createFixture({ totalMemoryBytes: 3.6 * 2 ** 30 });

    await runTestBuild(app, project);

    expect(getBuildCommand(app)).toContain('--no-android-gradle-daemon');
  });

  test('pauses the analyzer during the build below 6 GB of memory', async () => {
    const { app, project } = await createFixture({ totalMemoryBytes: 3.6 * 2 ** 30 });
    const resumeAnalysis = jest.fn();
    jest.spyOn(app.analysis, 'pauseAnalysis').mockResolvedValue(resumeAnalysis);

    await runTestBuild(app, project);

    expect(resumeAnalysis).toHaveBeenCalledTimes(1);
  });

  test('records the Git state at the start', async () => {
    const { app, project } = await createFixture();

    const { git } = await runTestBuild(app, project);

    expect(git).toMatchObject({ branchName: 'main', headCommit: null });
    expect(git?.changeCount).toBeGreaterThan(0);
  });

  test('saves unsaved files first', async () => {
    const { app, project } = await createFixture();
    const path = join(project.appDirectory, 'pubspec.yaml');
    await app.editor.openFile(project, path);
    const content = app.editor.getSession(project).store.getState().tabs[0]?.content;
    if (content?.kind !== 'text') throw new Error('pubspec.yaml did not open as text');
    content.buffer.setFileText(readFileSync(path, 'utf8').replace('1.0.0+1', '2.0.0+5'));

    const record = await runTestBuild(app, project);

    expect(record).toMatchObject({ versionName: '2.0.0', versionCode: 5, gradleVersionOverride: null });
  });
});

describe('the queue', () => {
  test('keeps a second build queued while the first runs', async () => {
    const { app, project } = await createFixture(LONG_BUILD);
    const firstId = await app.builds.enqueueBuild(project, createBuildOptions());

    const secondId = await app.builds.enqueueBuild(project, createBuildOptions({ mode: 'profile' }));
    await waitUntilCompiling(app, firstId);

    expect((await app.builds.history.getBuild(firstId)).status).toBe('running');
    expect((await app.builds.history.getBuild(secondId)).status).toBe('queued');
  });

  test('starts one build for a double tap', async () => {
    const { app, project } = await createFixture(LONG_BUILD);

    const buildIds = await Promise.all(
      [1, 2].map(() => app.builds.enqueueBuild(project, createBuildOptions())),
    );

    expect(new Set(buildIds).size).toBe(1);
  });

  test('queues an equal request again once the first has been running for a while', async () => {
    const { app, project } = await createFixture(LONG_BUILD);
    const firstId = await app.builds.enqueueBuild(project, createBuildOptions());
    await waitUntilCompiling(app, firstId);
    app.builds.findJob(firstId)?.store.setState({ startedAtMs: Date.now() - 10_000 });

    expect(await app.builds.enqueueBuild(project, createBuildOptions())).not.toBe(firstId);
  });

  test('cancels a queued build without touching the running one', async () => {
    const { app, project } = await createFixture(LONG_BUILD);
    const firstId = await app.builds.enqueueBuild(project, createBuildOptions());
    const secondId = await app.builds.enqueueBuild(project, createBuildOptions({ mode: 'profile' }));
    await waitUntilCompiling(app, firstId);

    await app.builds.cancelBuild(secondId);

    expect((await app.builds.history.getBuild(secondId)).status).toBe('cancelled');
    expect((await app.builds.history.getBuild(firstId)).status).toBe('running');
  });

  test('records a cancelled build although flutter exits with code 0, then runs the next', async () => {
    const { app, project } = await createFixture(LONG_BUILD);
    const firstId = await app.builds.enqueueBuild(project, createBuildOptions());
    const secondId = await app.builds.enqueueBuild(project, createBuildOptions({ mode: 'profile' }));
    await waitUntilCompiling(app, firstId);
    app.system.setConditions({ buildDurationMs: 0 });

    await app.builds.cancelBuild(firstId);

    expect(await app.builds.history.getBuild(firstId)).toMatchObject({
      status: 'cancelled',
      outputPath: null,
    });
    expect((await app.builds.waitUntilFinished(secondId)).status).toBe('succeeded');
  });

  test('stops the build of a project that is deleted', async () => {
    const { app, project } = await createFixture(LONG_BUILD);
    await waitUntilCompiling(app, await app.builds.enqueueBuild(project, createBuildOptions()));

    await app.projects.deleteProject(project.id);

    expect(app.builds.hasActiveBuild()).toBe(false);
    expect(existsSync(project.dataDirectory)).toBe(false);
  });

  test('refuses a project that is not trusted', async () => {
    const { app, project } = await createFixture();
    const copyDirectory = join(app.directories.staging, 'copy');
    await app.platform.fileSystem.copy(project.rootDirectory, copyDirectory);
    const importedProject = await app.projects.addExternalProject(copyDirectory, 'imported', '');

    await expect(runTestBuild(app, importedProject)).rejects.toMatchObject({ code: 'notTrusted' });
  });

  test.each([
    [{ flavor: '../dev' }, 'invalidFlavor'],
    [{ dartDefines: ['--verbose'] }, 'invalidDefine'],
  ])('refuses the options %j', async (changes, code) => {
    const { app, project } = await createFixture();

    await expect(runTestBuild(app, project, changes)).rejects.toMatchObject({ code });
  });
});

describe('after an app kill', () => {
  async function killDuringBuild() {
    const { app, project } = await createFixture(LONG_BUILD);
    const runningId = await app.builds.enqueueBuild(project, createBuildOptions());
    await app.builds.enqueueBuild(project, createBuildOptions({ mode: 'profile' }));
    await waitUntilCompiling(app, runningId);
    app.system.setConditions({ buildDurationMs: 0 });
    return { app: await app.restartApp(), project, runningId };
  }

  test('running and queued builds are interrupted', async () => {
    const { app } = await killDuringBuild();

    const interrupted = { status: 'failed', failure: { kind: 'interrupted' } };
    expect(await app.builds.history.listBuilds({}, 10)).toMatchObject([interrupted, interrupted]);
  });

  test('only the log is left', async () => {
    const { app, runningId } = await killDuringBuild();

    expect(readdirSync(getBuildDirectory(await app.builds.history.getBuild(runningId)))).toEqual([
      'build.log',
    ]);
  });

  test('the next build works', async () => {
    const { app, project } = await killDuringBuild();

    expect((await runTestBuild(app, project)).status).toBe('succeeded');
  });
});
