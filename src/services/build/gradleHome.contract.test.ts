import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { createTestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';
import { waitUntil } from '@dev/testing/waitUntil';
import { findExecutable } from '@dev/tools/findExecutable';

import { classifyBuildFailure } from './classifyBuildFailure';
import { configureGradleHome, killGradleDaemon, prepareGradleRun } from './gradleHome';

const HEAP_MB = 512;

/** Real Gradle, started as flutter starts it, on a project that asks for the Flutter template's 8 GB heap. */
async function createFixture({ isOnline = true, isLowMemory = true } = {}) {
  const app = await createTestApp();
  const { platform } = app;
  const { rootDirectory, dataDirectory: workDirectory } = await createProjectWithFiles(app, {
    'settings.gradle': '',
    'gradle.properties': `org.gradle.jvmargs=-Xmx8G\nrepositoryUrl=${platform.config.registryUrl}\n`,
    'build.gradle': readFileSync(join(__dirname, '__fixtures__/gradle/build.gradle'), 'utf8'),
  });
  await configureGradleHome(platform, { heapMb: HEAP_MB, workerCount: 2, isLowMemory });
  const environment = await prepareGradleRun(platform, workDirectory, { isOnline });

  async function startGradle(taskName: string) {
    let output = '';
    const handle = await platform.toolchain.spawnProcess({
      executablePath: findExecutable('gradle') ?? 'gradle',
      args: ['-q', taskName],
      workingDirectory: rootDirectory,
      environment: { ...platform.toolchain.layout.environment, ...environment },
      onOutput: (_, text) => (output += text),
    });
    return { handle, getOutput: () => handle.waitForExit().then(() => output) };
  }
  const runGradle = async (taskName: string) => (await startGradle(taskName)).getOutput();
  return { platform, rootDirectory, workDirectory, startGradle, runGradle };
}

test('prints task lines under --quiet', async () => {
  const { runGradle } = await createFixture();

  expect(await runGradle('printHeap')).toContain('> Task :printHeap');
});

test("overrides the project's heap", async () => {
  const { runGradle } = await createFixture();

  const heapMb = Number(/heapMb=(\d+)/.exec(await runGradle('printHeap'))?.[1]);

  expect(heapMb).toBeGreaterThan(HEAP_MB * 0.85);
  expect(heapMb).toBeLessThanOrEqual(HEAP_MB);
});

test('resolves offline, and the failure names the artifact', async () => {
  const { rootDirectory, runGradle } = await createFixture({ isOnline: false });

  const output = await runGradle('resolveLibrary');

  const run = {
    output,
    exitCode: 1,
    appDirectory: rootDirectory,
    flavor: null,
    heapMb: HEAP_MB,
    isKeyPropertiesMissing: false,
  };
  expect(output).toContain('available for offline mode');
  expect(classifyBuildFailure(run)).toEqual({
    kind: 'missingArtifact',
    artifactName: 'com.example:missing-library:1.2.3',
  });
});

test('stops a busy daemon on cancellation', async () => {
  const { platform, rootDirectory, workDirectory, startGradle } = await createFixture({ isLowMemory: false });
  const progressPath = join(rootDirectory, 'progress.txt');
  const { handle } = await startGradle('writeForever');
  await waitUntil(() => existsSync(progressPath), 100_000);

  await handle.killProcessGroup();
  await killGradleDaemon(platform, workDirectory);

  await platform.fileSystem.remove(progressPath);
  // Only elapsed time can show that nothing writes any more.
  await delay(500);
  expect(existsSync(progressPath)).toBe(false);
});

test('runs no task when the build is cancelled before the daemon reports its pid', async () => {
  const { platform, workDirectory, runGradle } = await createFixture();
  await killGradleDaemon(platform, workDirectory);

  const output = await runGradle('printHeap');

  expect(output).toContain('The build was cancelled');
  expect(output).not.toContain('heapMb=');
});
