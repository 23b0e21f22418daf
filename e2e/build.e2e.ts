import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { routes } from '@/routes';
import {
  appendToAppScript,
  createBuildOptions,
  createTestKey,
  declareDependency,
  editProjectFile,
  FLAVORS_SCRIPT,
  insertTestBuild,
  runTestBuild,
  TEST_KEY_PASSWORD,
} from '@dev/testing/testBuilds';
import { createTestProject } from '@dev/testing/testProjects';

import { getButton } from './support/buttons';
import { getActiveLineNumber } from './support/editor';
import { type AppDriver, expect, test } from './support/test';

const BUILD_TIMEOUT = { timeout: 120_000 };

const getVisibleText = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

async function createFixture(app: AppDriver) {
  const services = await app.launchServices();
  const project = await createTestProject(services);
  return { services, project, formRoute: routes.projectPage(project.id, 'build') };
}

test('acceptance 5: a release needs a key, and is then signed with it and listed', async ({ app, page }) => {
  const { formRoute } = await createFixture(app);
  await app.open(formRoute);

  await page.getByRole('radio', { name: 'Release' }).click();
  await expect(getButton(page, 'Build release APK')).toBeDisabled();
  await getButton(page, 'Create: A release needs a signing key').click();
  await page.getByLabel('Alias', { exact: true }).fill('upload');
  await page.getByLabel('Password', { exact: true }).fill(TEST_KEY_PASSWORD);
  await page.getByLabel('Confirm password', { exact: true }).fill(TEST_KEY_PASSWORD);
  await page.getByLabel('Name (CN)', { exact: true }).fill('Acceptance Five');
  await getButton(page, 'Create key').click();
  await expect(getButton(page, /^Signing key/)).toContainText('upload');
  await getButton(page, 'Build release APK').click();
  await expect(getVisibleText(page, 'Signed with upload')).toBeVisible(BUILD_TIMEOUT);

  await app.open(routes.builds);
  await expect(getButton(page, /demo_app/)).toContainText(/1\.0\.0\+1Release · APK · upload\d+\.\d MB/);
  const { builds, signing } = await app.launchServices();
  const outputPath = String((await builds.history.findLatestBuild({}))?.outputPath);
  const certificates = execFileSync('keytool', ['-printcert', '-jarfile', outputPath], { encoding: 'utf8' });
  expect(certificates.match(/Owner: .+|SHA256: .+/g)).toEqual([
    'Owner: CN=Acceptance Five',
    `SHA256: ${String((await signing.listKeys())[0]?.sha256)}`,
  ]);
});

test('acceptance 6: Open APK hands the build to the file manager', async ({ app, page }) => {
  const { services, project } = await createFixture(app);
  const record = await runTestBuild(services, project);
  app.system.setConditions({ hasSystemFilesApp: false, fileManagers: ['Material Files'] });
  await app.open(routes.builds);

  await getButton(page, /demo_app/).click();
  await getButton(page, 'Open APK').click();
  await getButton(page, 'Open Material Files').click();

  await expect
    .poll(() => app.system.eventLog)
    .toContainEqual({ kind: 'apkViewed', path: record.outputPath, viewerLabel: 'Material Files' });
});

test('acceptance 11: an offline build fails and names the missing package', async ({ app, page }) => {
  const { services, project, formRoute } = await createFixture(app);
  await declareDependency(services, project, 'http: ^1.0.0');
  await app.open(formRoute);
  await expect(page.getByText('1 package will be downloaded')).toBeVisible();

  app.system.setConditions({ isOnline: false });
  await expect(page.getByText('Offline — needs internet to fetch http')).toBeVisible();
  await getButton(page, 'Build debug APK').click();

  await expect(page.getByRole('alert').filter({ hasText: 'A package is missing' })).toContainText(
    'fetch http',
  );
  await getButton(page, /^Log/).click();
  await expect(getVisibleText(page, /could not find package http in cache/)).toBeVisible();
});

test('remembers the flavor and a define across a restart', async ({ app, page }) => {
  const { services, project, formRoute } = await createFixture(app);
  await appendToAppScript(services, project, FLAVORS_SCRIPT);
  await app.open(formRoute);
  await expect(getButton(page, 'Build debug APK')).toBeDisabled();

  await getButton(page, 'Choose: Choose a flavor').click();
  await page.getByRole('radio', { name: 'staging' }).click();
  await getButton(page, 'Advanced').click();
  await getButton(page, 'Add a --dart-define').click();
  await page.getByLabel('NAME=value').fill('API_URL=https://example.test');
  await getButton(page, 'Save').click();
  await getButton(page, 'Build debug APK').click();
  await expect(getVisibleText(page, 'Succeeded')).toBeVisible(BUILD_TIMEOUT);
  await app.open(formRoute);

  await expect(getButton(page, /^Flavor/)).toContainText('staging');
  await expect(getButton(page, /^API_URL/)).toContainText('https://example.test');
});

test('increments a used build number with one tap', async ({ app, page }) => {
  const { services, project, formRoute } = await createFixture(app);
  const key = await createTestKey(services);
  const release = { mode: 'release', signingKeyId: key.id } as const;
  await insertTestBuild(services, project, release);
  await services.builds.options.saveOptions(project, createBuildOptions(release));
  await app.open(formRoute);

  await getButton(page, 'Use 2: Build number 1 is used').click();

  await expect(page.getByText('demo_app · 1.0.0+2')).toBeVisible();
  await expect(page.getByText('Build number 1 is used')).toBeHidden();
});

test('shows a running build on Projects, and cancels it from there', async ({ app, page }) => {
  await createFixture(app);
  app.system.setConditions({ buildDurationMs: 600_000 });
  await app.open(routes.builds);
  await getButton(page, 'New build').click();
  await getButton(page, 'Build debug APK').click();
  await expect(getVisibleText(page, /Running Gradle task/)).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, /Another build is running/)).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Projects' }).click();
  await getButton(page, 'Building demo_app').click();
  await getButton(page, 'Cancel build').click();

  await expect(getButton(page, 'Build again')).toBeVisible();
  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
});

test('opens the line of a compile error from its card', async ({ app, page }) => {
  const { services, project } = await createFixture(app);
  await editProjectFile(services, project, 'lib/main.dart', () => 'void main() {\n\n  print(1)\n}\n');
  await app.open(routes.build((await runTestBuild(services, project)).id));

  await getButton(page, 'Open main.dart, line 3').click();

  await expect.poll(() => getActiveLineNumber(page)).toBe(3);
});

test('adds key.properties and builds again from the failure card', async ({ app, page }) => {
  const { services, project } = await createFixture(app);
  await appendToAppScript(services, project, 'val keyFile = rootProject.file("key.properties")\n');
  await app.open(routes.build((await runTestBuild(services, project)).id));

  await getButton(page, 'Add it and build again').click();

  await expect(getVisibleText(page, 'Succeeded')).toBeVisible(BUILD_TIMEOUT);
});

test('copies a failure as a prompt', async ({ app, page }) => {
  const { services, project } = await createFixture(app);
  app.system.setConditions({ buildFailure: 'kotlinError' });
  await app.open(routes.build((await runTestBuild(services, project)).id));

  await getButton(page, /^Copy as a prompt/).click();

  await expect.poll(() => app.system.clipboardText).toContain('class MainActivity : FlutterActivity()');
});

test('opens a build from its notification', async ({ app, page }) => {
  const { services, project } = await createFixture(app);
  await runTestBuild(services, project);
  await app.open();
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();

  app.system.tapNotification(`build-${project.id}`, 'body');

  await expect(page.getByRole('heading', { name: 'Build #1' })).toBeVisible();
});

test('deletes the selected builds of a filter', async ({ app, page }) => {
  const { services, project } = await createFixture(app);
  for (const status of ['failed', 'succeeded', 'failed'] as const)
    await insertTestBuild(services, project, { status });
  await app.open(routes.builds);

  await page.getByRole('radio', { name: 'Failed' }).click();
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete 2 builds').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await getButton(page, 'Show all builds').click();

  await expect(page.getByText('1 build uses 18.6 MB')).toBeVisible();
});

test('loads older builds as the history scrolls', async ({ app, page }) => {
  const { services, project } = await createFixture(app);
  for (let versionCode = 1; versionCode <= 100; versionCode++)
    await insertTestBuild(services, project, { versionCode });
  await app.open(routes.builds);
  await getButton(page, /1\.0\.0\+100/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('1.0.0+1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test.describe('the log', () => {
  async function openFailedLog(app: AppDriver) {
    const { services, project } = await createFixture(app);
    app.system.setConditions({ buildFailure: 'compileError', buildLogLineCount: 5000 });
    await app.open(`${routes.build((await runTestBuild(services, project)).id)}/log`);
  }

  test('opens at the first error, whose link opens the source', async ({ app, page }) => {
    await openFailedLog(app);
    const link = page.getByRole('link', { name: /^lib\/main\.dart:4:10/ });
    await expect(link).toBeInViewport();

    await link.click();

    await expect.poll(() => getActiveLineNumber(page)).toBe(4);
  });

  test('steps through matches far from the loaded lines', async ({ app, page }) => {
    await openFailedLog(app);

    await getButton(page, 'Search the log').click();
    await page.getByRole('searchbox').fill('777.AAR');
    await expect(page.getByText('1 of 5')).toBeVisible();
    await getButton(page, 'Next match').click();

    await expect(page.getByText('Transforming library-1777.aar')).toBeInViewport();
  });

  test('loads earlier lines on scrolling up', async ({ app, page }) => {
    await openFailedLog(app);
    await page.getByRole('link').first().hover();

    await expect(async () => {
      await page.mouse.wheel(0, -500);
      await expect(page.getByText(/library-47\d\d\.aar/).first()).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [0] });
  });

  test('follows a running build to its last line', async ({ app, page }) => {
    const { formRoute } = await createFixture(app);
    app.system.setConditions({ buildDurationMs: 8000, buildLogLineCount: 3000 });
    await app.open(formRoute);
    await getButton(page, 'Build debug APK').click();

    await getButton(page, 'Open the whole log').click();

    await expect(getVisibleText(page, /^Signer SHA-256/)).toBeInViewport(BUILD_TIMEOUT);
  });

  test('stops following when the user scrolls up', async ({ app, page }) => {
    const { formRoute } = await createFixture(app);
    app.system.setConditions({ buildDurationMs: 120_000, buildLogLineCount: 12_000 });
    await app.open(formRoute);
    await getButton(page, 'Build debug APK').click();
    await getButton(page, 'Open the whole log').click();
    await expect(getVisibleText(page, /^#1 · \d{3,} lines/)).toBeVisible();
    await expect(getButton(page, 'Following')).toBeVisible();

    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, -600);

    await expect(getButton(page, 'Go to the end')).toBeEnabled();
  });
});
