import { routes } from '@/routes';
import { BuildFailedError, type BuildFailure } from '@/services/build/BuildFailure';
import { classifyBuildFailure } from '@/services/build/classifyBuildFailure';
import { toStoredFailure } from '@/services/build/toStoredFailure';
import { seedBuilds } from '@dev/demo/seedBuilds';
import {
  appendToAppScript,
  createBuildOptions,
  createTestKey,
  declareDependency,
  editProjectFile,
  FLAVORS_SCRIPT,
  insertTestBuild,
  runTestBuild,
} from '@dev/testing/testBuilds';
import { createTestProject } from '@dev/testing/testProjects';
import { getFailureOutputs } from '@dev/tools/flutter/build/gradleFailures';

import { expect, test } from '../support/test';

const PLAYER_SOURCE =
  'class Player {\n  double x = 0, speed = 1;\n  void update(double dt) {\n    x += sped * dt;\n  }\n}\n';

/** The failures that do not come from Gradle's output alone. */
const OTHER_FAILURES: BuildFailure[] = [
  { kind: 'missingPackage', packageName: 'http' },
  { kind: 'undeclaredPackage', packageName: 'yaml' },
  { kind: 'missingGeneratedCode', fileName: 'player.g.dart' },
  { kind: 'unknownFlavor', flavor: 'beta' },
  { kind: 'flavorRequired' },
  { kind: 'missingKeyProperties' },
  { kind: 'insufficientStorage', shortfallBytes: 1_200_000_000 },
  { kind: 'keyUnusable', problem: 'expired' },
  { kind: 'invalidOutput', problem: 'wrongSigner' },
  {
    kind: 'invalidPubspec',
    detail: 'Map keys must be unique',
    location: { path: 'pubspec.yaml', lineNumber: 1 },
  },
  { kind: 'interrupted' },
];

test('build form', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  const project = await createTestProject(services, 'habit_tracker');
  const key = await createTestKey(services);
  const release = { mode: 'release', signingKeyId: key.id, flavor: 'production' } as const;
  await appendToAppScript(services, project, FLAVORS_SCRIPT);
  await insertTestBuild(services, project, release);
  await services.builds.options.saveOptions(project, createBuildOptions(release));
  await app.open(routes.projectPage(project.id, 'build'));
  await expect(page.getByText(i18n.t('build:checks.versionCodeHint'))).toBeVisible();
  await expect(page.getByText(i18n.t('build:checks.checking'))).toBeHidden({ timeout: 90_000 });
  await capture('build-form');

  await page.getByRole('button', { name: i18n.t('build:form.signingKey') }).click();
  await capture('build-form-key');
  await page.getByRole('radio', { name: 'upload' }).click();
  await page.getByRole('button', { name: i18n.t('build:form.flavor') }).click();
  await capture('build-form-flavor');
  await page.getByRole('radio', { name: 'production' }).click();

  await page.getByRole('button', { name: i18n.t('build:form.advanced') }).click();
  await page.getByRole('button', { name: i18n.t('build:form.addDefine') }).click();
  await page.getByRole('textbox').fill('API_URL=https://api.example.com/v2');
  await capture('build-form-define');
  await page.getByRole('button', { name: i18n.t('build:form.save') }).click();
  await page.getByText(i18n.t('build:form.advancedHint')).scrollIntoViewIfNeeded();
  await capture('build-form-advanced');
});

test('build form with problems', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  const project = await createTestProject(services, 'a_project_with_a_very_long_name_for_its_header');
  await appendToAppScript(services, project, 'android.ndkVersion = "27.0.12077973"\n');
  await declareDependency(services, project, 'http: ^1.0.0');
  await services.builds.options.saveOptions(project, createBuildOptions({ mode: 'release' }));
  app.system.setConditions({ isOnline: false, freeBytes: 800_000_000 });
  await app.open(routes.projectPage(project.id, 'build'));

  await page.getByText(i18n.t('build:checks.internetPermissionMissing')).scrollIntoViewIfNeeded();
  await capture('build-form-problems');
});

test('running and queued builds', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  const project = await createTestProject(services, 'habit_tracker');
  await insertTestBuild(services, project);
  app.system.setConditions({ buildDurationMs: 40_000 });
  await app.open(routes.builds);
  await page.getByRole('button', { name: /habit_tracker/ }).click();
  await page.getByRole('button', { name: i18n.t('build:details.menu') }).click();
  await page.getByRole('button', { name: i18n.t('build:buildAgain') }).click();
  await expect(page.getByText('> Task :app:mapDebugSourceSetPaths')).toBeVisible({ timeout: 60_000 });
  await capture('build-running');

  await page.getByRole('button', { name: i18n.t('build:log.open') }).click();
  await capture('build-log-live');
  await page.goBack();
  await page.goBack();
  await page.goBack();
  await capture('builds-running');
  await page.getByRole('tab', { name: i18n.t('tabs.projects') }).click();
  await capture('projects-building');
});

test('queued build', async ({ app, page, i18n, capture }) => {
  const project = await createTestProject(await app.launchServices(), 'habit_tracker');
  app.system.setConditions({ buildDurationMs: 600_000 });
  await app.open(routes.projectPage(project.id, 'build'));
  await page.getByRole('button', { name: i18n.t('build:form.submit.debug.apk') }).click();
  await expect(page.getByText(i18n.t('build:running.hint'))).toBeVisible();
  await page.getByRole('button', { name: i18n.t('ui:back') }).click();
  await page.getByRole('radio', { name: i18n.t('build:modes.profile') }).click();
  await page.getByRole('button', { name: i18n.t('build:form.submit.profile.apk') }).click();
  await expect(page.getByText(i18n.t('build:running.waiting'))).toBeVisible();
  await capture('build-queued');
});

test('history and successful builds', async ({ app, page, i18n, capture }) => {
  test.slow();
  const services = await app.launchServices();
  const names = ['habit_tracker', 'star_runner', 'recipe_box'];
  await seedBuilds(
    services,
    app.system,
    await Promise.all(names.map((name) => createTestProject(services, name))),
  );
  await app.open(routes.builds);
  const rows = page.getByRole('button', { name: /habit_tracker/ });
  await expect(rows).toHaveCount(4);
  await capture('builds');

  for (const [rowIndex, name] of ['build-succeeded', 'build-cancelled', 'build-bundle'].entries()) {
    await rows.nth(rowIndex).click();
    await capture(name);
    await page.getByRole('button', { name: i18n.t('ui:back') }).click();
  }

  await rows.first().click({ delay: 800 });
  await capture('builds-menu');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: i18n.t('build:history.select') })
    .click();
  await capture('builds-selection');
  await page.getByRole('button', { name: i18n.t('build:history.deleteSelected', { count: 1 }) }).click();
  await capture('builds-delete');
});

test('empty history', async ({ app, page, i18n, capture }) => {
  const project = await createTestProject(await app.launchServices());
  await app.open(routes.projectPage(project.id, 'builds'));
  await expect(page.getByText(i18n.t('build:history.emptyTitle'))).toBeVisible();
  await capture('builds-empty');
});

test('version that Gradle overrides', async ({ app, page, capture }) => {
  const services = await app.launchServices();
  const project = await createTestProject(services);
  await appendToAppScript(services, project, `${FLAVORS_SCRIPT}android.defaultConfig.versionCode = 2001\n`);
  await app.open(routes.build((await runTestBuild(services, project, { flavor: 'staging' })).id));
  await expect(page.getByText('1.0.0+2001')).toBeVisible();
  await capture('build-version-override');
});

test('log', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  app.system.setConditions({ buildFailure: 'compileError', buildLogLineCount: 300 });
  const record = await runTestBuild(services, await createTestProject(services));
  await app.open(`${routes.build(record.id)}/log`);
  await expect(page.getByRole('link').first()).toBeVisible();
  await capture('build-log');

  await page.getByRole('button', { name: i18n.t('build:log.search') }).click();
  await page.getByRole('searchbox').fill('task :app');
  await capture('build-log-search');
});

test('every kind of failure', async ({ app, page, i18n, capture }) => {
  test.slow();
  const services = await app.launchServices();
  const project = await createTestProject(services);
  await editProjectFile(services, project, 'lib/main.dart', () => PLAYER_SOURCE);
  const { appDirectory } = project;
  const gradleFailures = Object.values(getFailureOutputs(appDirectory)).map((output) =>
    classifyBuildFailure({
      output,
      exitCode: 1,
      appDirectory,
      flavor: null,
      heapMb: 2560,
      isKeyPropertiesMissing: false,
    }),
  );
  const request = { projectId: project.id, dartDefines: [] };
  const records = await Promise.all(
    [...gradleFailures, ...OTHER_FAILURES].map(async (failure) =>
      insertTestBuild(services, project, {
        status: 'failed',
        failure: await toStoredFailure(services, request, new BuildFailedError(failure)),
      }),
    ),
  );

  for (const { id, failure } of records) {
    await app.open(routes.build(id));
    await expect(page.getByText(i18n.t('build:details.copyPrompt'))).toBeVisible();
    await capture(`build-failed-${String(failure?.kind)}`);
  }
});
