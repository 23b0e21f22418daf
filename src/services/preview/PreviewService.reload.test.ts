import { join } from 'pathe';

import { waitUntil } from '@dev/testing/waitUntil';

import { CAPTION, createPreviewFixture } from './__fixtures__/createPreviewFixture';
import { MachineClient } from './MachineClient';
import type { PreviewTarget } from './previewState';

const CONST_CONSTRUCTOR = 'const HomePage({super.key});';

async function createRunningFixture(target: PreviewTarget) {
  const fixture = await createPreviewFixture();
  await fixture.editMain(CONST_CONSTRUCTOR, `${CONST_CONSTRUCTOR} final int size;`);
  await fixture.start(target);
  return { ...fixture, closePage: target === 'web' ? await fixture.openPage() : null };
}

afterEach(() => jest.restoreAllMocks());

describe.each(['engine', 'web'] as const)('on the %s target', (target) => {
  test('a save changes the text and keeps the state', async () => {
    const { tapButton, editMain, emitSave, listTexts } = await createRunningFixture(target);
    await tapButton();
    await editMain(CAPTION, 'Taps');

    await emitSave();

    expect(await listTexts()).toEqual(expect.arrayContaining(['Taps', '1']));
  });

  test('a compile error is reported with its line and keeps the previous code', async () => {
    const { editMain, emitSave, listTexts, getState, findLineNumber } = await createRunningFixture(target);
    await editMain(`'${CAPTION}'`, 'missingName');

    await emitSave();

    expect(getState().lastReload).toMatchObject({
      kind: 'compileError',
      compileErrors: [
        { lineNumber: await findLineNumber('missingName'), message: "Undefined name 'missingName'." },
      ],
    });
    expect(await listTexts()).toContain(CAPTION);
  });

  test('removing a field of a const class is rejected', async () => {
    const { editMain, preview, project } = await createRunningFixture(target);
    await editMain('final int size;', '');

    expect(await preview.reloadPreview(project.id)).toMatchObject({ kind: 'rejected' });
  });

  test('a restart resets the state', async () => {
    const { tapButton, preview, project, listTexts } = await createRunningFixture(target);
    await tapButton();

    await preview.restartPreview(project.id);

    expect(await listTexts()).toContain('0');
  });
});

test('saves during a reload merge into one more', async () => {
  const { emitSave, preview } = await createRunningFixture('engine');
  const sendRequest = jest.spyOn(MachineClient.prototype, 'sendRequest');
  const firstSave = emitSave();
  await new Promise((resolve) => preview.store.subscribe(resolve));

  await Promise.all([firstSave, emitSave(), emitSave(), emitSave()]);

  expect(sendRequest.mock.calls.filter(([method]) => method === 'app.restart')).toHaveLength(2);
});

test('a save during the launch is loaded once the app runs', async () => {
  const { start, preview, editMain, emitSave, listTexts } = await createPreviewFixture();
  const started = start();
  await new Promise<void>((resolve) =>
    preview.store.subscribe(({ status }) => {
      if (status.phase === 'starting' && status.step === 'connecting') resolve();
    }),
  );

  await editMain(CAPTION, 'Taps');
  await Promise.all([emitSave(), started]);

  expect(await listTexts()).toContain('Taps');
});

test('a successful reload removes the previous compile error from the console', async () => {
  const { editMain, emitSave, listConsoleEntries } = await createRunningFixture('engine');
  await editMain(`'${CAPTION}'`, 'missingName');
  await emitSave();
  expect(listConsoleEntries()).toHaveLength(1);
  await editMain('missingName', "'Taps'");

  await emitSave();

  expect(listConsoleEntries()).toEqual([]);
});

test('saving a file that is not Dart reloads nothing', async () => {
  const { emitSave, project, getState } = await createRunningFixture('engine');

  await emitSave(join(project.appDirectory, 'README.md'));

  expect(getState().lastReload).toBeNull();
});

describe('after pubspec.yaml changes', () => {
  async function createChangedFixture() {
    const fixture = await createRunningFixture('engine');
    const pubspecPath = join(fixture.project.appDirectory, 'pubspec.yaml');
    await fixture.platform.fileSystem.appendText(pubspecPath, '# changed\n');
    await fixture.emitSave(pubspecPath);
    return fixture;
  }

  test('the state says so', async () => {
    const { getState } = await createChangedFixture();

    expect(getState().hasPubspecChanged).toBe(true);
  });

  test('a restart builds the bundle again', async () => {
    const { preview, project, system } = await createChangedFixture();

    await preview.restartPreview(project.id);

    expect(system.commandLog.filter((args) => args.includes('bundle'))).toHaveLength(2);
  });
});

describe('the Web page', () => {
  test('is relaunched, not reported as reloaded, when a reload finds it gone', async () => {
    const { closePage, preview, project, listWidgets, getState } = await createRunningFixture('web');
    const { webUrl } = getState();
    await closePage?.();
    await waitUntil(async () => (await Promise.allSettled([listWidgets()]))[0].status === 'rejected');

    const outcome = await preview.reloadPreview(project.id);

    expect(outcome.kind).toBe('restarted');
    expect(getState().webUrl).not.toBe(webUrl);
  });

  test('is not relaunched by a reload before it has loaded', async () => {
    const { start, preview, project } = await createPreviewFixture();
    await start('web');

    expect(await preview.reloadPreview(project.id)).toEqual({ kind: 'noPage' });
  });

  test('is relaunched when its view loses it', async () => {
    const { preview, getState } = await createRunningFixture('web');

    preview.handlePageLost();

    expect(getState().status.phase).toBe('starting');
    await waitUntil(() => getState().status.phase === 'running');
  });

  test('is reported as a crash when it never loads', async () => {
    const { start, preview, getState } = await createPreviewFixture();
    await start('web');

    preview.handlePageLost();

    expect(getState().status.phase).toBe('crashed');
  });
});
