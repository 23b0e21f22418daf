import { createTestApp } from '@dev/testing/createTestApp';
import { createBuildOptions, createTestKey, FLAVORS_SCRIPT } from '@dev/testing/testBuilds';
import { createProjectWithFiles } from '@dev/testing/testProjects';

async function createFixture(files: Record<string, string> = {}) {
  const app = await createTestApp();
  const project = await createProjectWithFiles(app, {
    'pubspec.yaml': 'name: demo_app\n',
    'lib/main.dart': '',
    'lib/main_dev.dart': '',
    ...files,
  });
  return { app, project, options: app.builds.options };
}

test('remembers the options across a restart, for Preview too', async () => {
  const { app, project, options } = await createFixture();
  const runOptions = { flavor: 'dev', entryFile: 'lib/main_dev.dart', dartDefines: ['A=1'] };
  await options.saveOptions(project, createBuildOptions(runOptions));

  const { builds } = await app.restartApp();

  expect(await builds.getRunOptions(project)).toEqual(runOptions);
});

test('falls back to lib/main.dart when the remembered entry file is gone', async () => {
  const { project, options } = await createFixture();
  await options.saveOptions(project, createBuildOptions({ entryFile: 'lib/main_old.dart' }));

  expect((await options.getOptions(project)).entryFile).toBe('lib/main.dart');
});

test("selects pubspec's default-flavor", async () => {
  const { project, options } = await createFixture({
    'pubspec.yaml': 'name: demo_app\nflutter:\n  default-flavor: production\n',
    'android/app/build.gradle.kts': FLAVORS_SCRIPT,
  });

  expect((await options.getOptions(project)).flavor).toBe('production');
});

test('selects a key that was linked after the options were saved', async () => {
  const { app, project, options } = await createFixture();
  await options.saveOptions(project, createBuildOptions());
  const key = await createTestKey(app);

  await app.projects.linkSigningKey(project.id, key.id);

  expect((await options.getOptions(project)).signingKeyId).toBe(key.id);
});

test('keeps the choice of the debug key over the linked key', async () => {
  const { app, project, options } = await createFixture();
  await app.projects.linkSigningKey(project.id, (await createTestKey(app)).id);

  await options.saveOptions(project, createBuildOptions({ signingKeyId: null }));

  expect((await options.getOptions(project)).signingKeyId).toBeNull();
});

test('drops a remembered key that was deleted', async () => {
  const { app, project, options } = await createFixture();
  const key = await createTestKey(app);
  await options.saveOptions(project, createBuildOptions({ signingKeyId: key.id }));

  await app.signing.deleteKey(key.id);

  expect((await options.getOptions(project)).signingKeyId).toBeNull();
});
