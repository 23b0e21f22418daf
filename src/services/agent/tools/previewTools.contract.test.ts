import { createTestApp } from '@dev/testing/createTestApp';
import { createTestProject } from '@dev/testing/testProjects';
import { waitUntil } from '@dev/testing/waitUntil';

import { connectToProject } from '../__fixtures__/createAgentFixture';

const CAPTION = 'Times you tapped the button';

async function createAppFixture() {
  const app = await createTestApp();
  await app.components.installComponent('debugEngine');
  const fixture = await connectToProject(app, await createTestProject(app));
  async function editMain(oldText: string, newText: string) {
    fixture.allowChanges();
    await fixture.callTool('edit_file', { path: 'lib/main.dart', old_text: oldText, new_text: newText });
  }
  return { ...fixture, editMain, getTree: async () => (await fixture.callTool('get_widget_tree')).text };
}

async function createRunningFixture() {
  const fixture = await createAppFixture();
  await fixture.callTool('start_preview');
  return fixture;
}

test('the official client reads, previews, taps, edits, hot reloads and runs git status', async () => {
  const { callTool, runCommand, getTree, editMain, system } = await createAppFixture();
  system.lifecycleChanges.emit('background');

  expect((await callTool('read_file', { path: 'lib/main.dart' })).text).toContain(CAPTION);
  expect((await callTool('start_preview')).text).toBe('The preview is running.');
  expect(await getTree()).toContain('Text "0"');

  await callTool('tap_widget', { text: 'Increment' });
  expect(await getTree()).toContain('Text "1"');

  await editMain(CAPTION, 'Taps so far');
  expect((await callTool('reload_preview')).text).toContain('Hot reloaded');
  expect(await getTree()).toMatch(/Text "Taps so far" \[[\d,]+\] lib\/main\.dart:\d+\n *Text "1"/);

  expect((await runCommand('git', 'status', '--short', '-uall')).text).toMatch(
    /^Exit code 0\n[^]*lib\/main\.dart/,
  );
});

test('lists every tool with a description and a schema', async () => {
  const { client } = await createAppFixture();

  const { tools } = await client.listTools();

  expect(tools.filter(({ description }) => description).map(({ name }) => name)).toEqual([
    ...['list_files', 'read_file', 'search_files', 'analyze_files'],
    ...['start_preview', 'stop_preview', 'reload_preview', 'restart_preview'],
    ...['get_runtime_errors', 'get_widget_tree', 'take_screenshot', 'tap_widget'],
    ...['run_command', 'write_file', 'edit_file'],
  ]);
  expect(tools[1]?.inputSchema.required).toEqual(['path']);
});

test('analyze_files reports an error that an edit introduced', async () => {
  const { callTool, editMain } = await createAppFixture();
  expect((await callTool('analyze_files')).text).toBe('No problems.');

  await editMain(`'${CAPTION}'`, 'missingName');

  expect((await callTool('analyze_files', { paths: ['lib'] })).text).toMatch(
    /^lib\/main\.dart:\d+:\d+ error: .*missingName/m,
  );
});

test('tap_widget taps at coordinates', async () => {
  const { callTool, getTree } = await createRunningFixture();
  const [x = 0, y = 0] = (/"Increment" \[([\d,]+)/.exec(await getTree())?.[1] ?? '').split(',').map(Number);

  await callTool('tap_widget', { x: x + 10, y: y + 10 });

  expect(await getTree()).toContain('Text "1"');
});

test.each([
  [{ text: 'Missing' }, 'No visible widget'],
  [{ text: 'e' }, 'widgets match'],
  [{ x: 10 }, 'both x and y'],
  [{ x: 10, y: 99_999 }, 'is outside'],
])('tap_widget explains why %j taps nothing', async (input, expectedText) => {
  const { callTool } = await createRunningFixture();

  expect((await callTool('tap_widget', input)).text).toContain(expectedText);
});

test('take_screenshot returns a PNG', async () => {
  const { callTool } = await createRunningFixture();

  const [, image] = (await callTool('take_screenshot')).content;

  expect(Buffer.from(image?.type === 'image' ? image.data : '', 'base64').toString('ascii', 1, 4)).toBe(
    'PNG',
  );
});

test('restart_preview resets the state', async () => {
  const { callTool, getTree } = await createRunningFixture();
  await callTool('tap_widget', { text: 'Increment' });

  await callTool('restart_preview');

  expect(await getTree()).toContain('Text "0"');
});

test('reload_preview reports a compile error with its line', async () => {
  const { callTool, editMain } = await createRunningFixture();
  await editMain(`'${CAPTION}'`, 'missingName');

  expect((await callTool('reload_preview')).text).toMatch(/lib\/main\.dart:\d+: .*missingName/);
});

test('start_preview reports a compile error with its line', async () => {
  const { callTool, editMain } = await createAppFixture();
  await editMain(`'${CAPTION}'`, 'missingName');

  expect((await callTool('start_preview')).text).toMatch(/lib\/main\.dart:\d+:\d+: .*missingName/);
});

test('cancelling start_preview stops the start', async () => {
  const { callTool, packages, preview, project } = await createAppFixture();
  const getPhase = () => preview.store.getState().status.phase;
  void packages.withPackageLock(project, () => new Promise(() => undefined));
  const abortController = new AbortController();
  const start = callTool('start_preview', {}, abortController.signal);
  await waitUntil(() => getPhase() === 'starting');

  abortController.abort();

  await expect(start).rejects.toThrow();
  await waitUntil(() => getPhase() === 'stopped');
});

test('get_runtime_errors returns an exception of the app', async () => {
  const { callTool, editMain } = await createAppFixture();
  await editMain('setState(() => _count++);', "throw Exception('Broken button');");
  await callTool('start_preview');

  await callTool('tap_widget', { text: 'Increment' });

  await waitUntil(async () => (await callTool('get_runtime_errors')).text.includes('Broken button'));
  expect((await callTool('get_runtime_errors')).text).toMatch(/^Preview state: running\.\n\[error\]/);
});

test('after stop_preview the other tools say to start it', async () => {
  const { callTool, getTree } = await createRunningFixture();

  await callTool('stop_preview');

  expect(await getTree()).toBe('The preview is not running. Call start_preview.');
});

test('says to bring Pipit forward when the Web preview has no page', async () => {
  const { callTool, getTree, components } = await createAppFixture();
  await components.installComponent('webPreview');

  await callTool('start_preview', { target: 'web' });

  expect(await getTree()).toMatch(/bring Pipit forward .* split screen/);
});

test('says to bring Pipit forward when the hidden app does not answer', async () => {
  const { getTree, preview, system } = await createRunningFixture();
  jest.spyOn(preview, 'getWidgetTree').mockReturnValue(new Promise(() => undefined));

  system.lifecycleChanges.emit('background');

  expect(await getTree()).toMatch(/bring Pipit forward .* split screen/);
});
