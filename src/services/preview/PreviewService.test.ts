import { join } from 'pathe';

import { createTestProject } from '@dev/testing/testProjects';
import { createBuildOptions } from '@dev/testing/testBuilds';
import { waitUntil } from '@dev/testing/waitUntil';

import { CAPTION, createPreviewFixture, INCREMENT_STATEMENT } from './__fixtures__/createPreviewFixture';

describe('starting', () => {
  test('runs the App template on the engine, offline', async () => {
    const { start, listTexts, components, system } = await createPreviewFixture();
    await components.installComponent('debugEngine');
    system.setConditions({ isOnline: false });

    await start();

    expect(await listTexts()).toEqual(expect.arrayContaining(['demo_app', CAPTION, '0']));
  });

  test.each([
    ['engine', 35, 'engineMissing'],
    ['engine', 29, 'engineUnsupported'],
    ['web', 35, 'webComponentMissing'],
  ] as const)('refuses the %s target at API level %i with %s', async (target, apiLevel, code) => {
    const { preview, project } = await createPreviewFixture({ apiLevel });

    await expect(preview.startPreview(project, target)).rejects.toMatchObject({ code });
  });

  test.each(['engine', 'web'] as const)(
    'reports the line of a compile error on the %s target',
    async (target) => {
      const { start, editMain, findLineNumber, getState } = await createPreviewFixture();
      await editMain(`'${CAPTION}'`, 'missingName');

      await expect(start(target)).rejects.toMatchObject({ code: 'compileFailed' });

      expect(getState().status).toMatchObject({
        phase: 'failed',
        compileErrors: [{ path: 'lib/main.dart', lineNumber: await findLineNumber('missingName') }],
      });
    },
  );

  test('refuses the Web target for a project without a web directory', async () => {
    const { start, platform, project } = await createPreviewFixture();
    await platform.fileSystem.remove(join(project.appDirectory, 'web'));

    await expect(start('web')).rejects.toMatchObject({ code: 'webNotConfigured' });
  });

  test('fails with diskFull and starts once there is space', async () => {
    const { start, preview, project, components, system, getState } = await createPreviewFixture();
    await components.installComponent('debugEngine');
    system.setConditions({ isDiskFull: true });
    await expect(preview.startPreview(project)).rejects.toMatchObject({ code: 'diskFull' });
    system.setConditions({ isDiskFull: false });

    await start();

    expect(getState().status.phase).toBe('running');
  });

  test('launches once for two simultaneous starts', async () => {
    const { preview, project, components, system } = await createPreviewFixture();
    await components.installComponent('debugEngine');

    await Promise.all([preview.startPreview(project), preview.startPreview(project)]);

    expect(system.commandLog.filter((args) => args.includes('attach'))).toHaveLength(1);
  });

  test("replaces another project's preview", async () => {
    const fixture = await createPreviewFixture();
    const otherProject = await createTestProject(fixture, 'other_app');
    await fixture.start();

    await fixture.preview.startPreview(otherProject);

    expect(fixture.getState()).toMatchObject({ projectId: otherProject.id, status: { phase: 'running' } });
  });

  test('binds the Web server to the loopback address', async () => {
    const { start, system } = await createPreviewFixture();

    await start('web');

    expect(system.commandLog.at(-1)?.join(' ')).toContain('--web-hostname 127.0.0.1');
  });

  test("passes the Build form's flavor to the Web preview", async () => {
    const { start, builds, project, system } = await createPreviewFixture();
    await builds.options.saveOptions(project, createBuildOptions({ flavor: 'staging' }));

    await start('web');

    expect(system.commandLog.at(-1)?.join(' ')).toContain('--flavor staging');
  });

  test('names a flavor that the engine cannot apply', async () => {
    const { start, builds, project, getState } = await createPreviewFixture();
    await builds.options.saveOptions(project, createBuildOptions({ flavor: 'staging' }));

    await start();

    expect(getState().unappliedFlavor).toBe('staging');
  });

  test('names the plugins that the engine does not host', async () => {
    const { start, packages, getState } = await createPreviewFixture();
    jest.spyOn(packages, 'listNativePlugins').mockResolvedValue(['camera_android']);

    await start();

    expect(getState().unhostedPlugins).toEqual(['camera_android']);
  });

  test('starts again after the app is killed while it runs', async () => {
    const { start, restartApp, project } = await createPreviewFixture();
    await start();
    const { preview } = await restartApp();

    await preview.startPreview(project);

    expect(preview.store.getState().status.phase).toBe('running');
  });
});

describe('stopping', () => {
  test('cancels a start and reports no failure', async () => {
    const { start, preview, getState } = await createPreviewFixture();
    const result = Promise.allSettled([start()]);
    await new Promise<void>((resolve) =>
      preview.store.subscribe(({ status }) => {
        if (status.phase === 'starting' && status.step === 'compiling') resolve();
      }),
    );

    await preview.stopPreview();

    expect(await result).toMatchObject([{ reason: { code: 'cancelled' } }]);
    expect(getState().status).toEqual({ phase: 'stopped' });
  });

  test('does not wait for a build that holds the package lock', async () => {
    const { start, preview, packages, project, getState } = await createPreviewFixture();
    void packages.withPackageLock(project, () => new Promise(() => undefined));
    void Promise.allSettled([start()]);
    await waitUntil(() => getState().status.phase === 'starting');

    await preview.stopPreview();

    expect(getState().status).toEqual({ phase: 'stopped' });
  });

  test('releases the foreground service', async () => {
    const { start, preview, system } = await createPreviewFixture();
    await start();
    expect(system.foregroundServiceTitle).toBe('Previewing demo_app');

    await preview.stopPreview();

    await waitUntil(() => system.foregroundServiceTitle === null);
  });

  test('stops when the project is deleted', async () => {
    const { start, projects, project, getState } = await createPreviewFixture();
    await start();

    await projects.deleteProject(project.id);

    expect(getState().status).toEqual({ phase: 'stopped' });
  });

  test("reports a crash with the engine's reason", async () => {
    const { start, editMain, tapButton, getState } = await createPreviewFixture();
    await editMain(INCREMENT_STATEMENT, 'exit(0);');
    await start();

    await Promise.allSettled([tapButton()]);

    expect(getState().status).toEqual({ phase: 'crashed', reason: 'The app called exit().' });
  });

  test('rejects requests with notRunning', async () => {
    const { start, preview, project } = await createPreviewFixture();
    await start();

    await preview.stopPreview();

    await expect(preview.getWidgetTree(project.id)).rejects.toMatchObject({ code: 'notRunning' });
  });
});

describe('the running app', () => {
  test('sends its output and exceptions to the console', async () => {
    const { start, editMain, tapButton, listConsoleEntries } = await createPreviewFixture();
    await editMain(INCREMENT_STATEMENT, "print('押した'); throw StateError('boom');");
    await start();

    await tapButton();
    await waitUntil(() => listConsoleEntries().length === 2);

    expect(listConsoleEntries()).toMatchObject([
      { level: 'log', text: '押した' },
      { level: 'error', locations: [{ path: 'lib/main.dart' }] },
    ]);
  });

  test('gives a PNG screenshot', async () => {
    const { start, preview, project } = await createPreviewFixture();
    await start();

    const { pngBase64 } = await preview.captureScreenshot(project.id);

    expect(Buffer.from(pngBase64, 'base64').toString('ascii', 1, 4)).toBe('PNG');
  });

  test('rejects requests at once while the Web preview has no page', async () => {
    const { start, listWidgets } = await createPreviewFixture();
    await start('web');

    await expect(listWidgets()).rejects.toMatchObject({ code: 'pageNotLoaded' });
  });
});
