import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { createTestApp } from '../testing/createTestApp';
import { createTestProject } from '../testing/testProjects';

test('creates a project offline', async () => {
  const app = await createTestApp({ isOnline: false });

  const { appDirectory } = await createTestProject(app);

  expect(existsSync(join(appDirectory, 'android/app/build.gradle.kts'))).toBe(true);
  expect(existsSync(join(appDirectory, 'pubspec.lock'))).toBe(app.processes.hasTool('dart'));
});

test('rejects an unknown flag with exit code 64', async () => {
  const { processes, system } = await createTestApp();

  const result = await processes.runCommand({
    tool: 'flutter',
    args: ['create', '--bogus', 'demo_app'],
    workingDirectory: system.directory,
  });

  expect(result.exitCode).toBe(64);
  expect(result.stderr).toContain('Could not find an option named "--bogus".');
});
