import { ChangeSet } from '@codemirror/state';

import { DartLanguageProvider } from '../analysis/DartLanguageProvider';
import { createEditorFixture } from './__fixtures__/editorFixture';
import { ViewConnection } from './ViewConnection';
import type { HostMessage, ViewMessage } from './viewProtocol';

async function createConnectionFixture(mainText = 'one\n') {
  const fixture = await createEditorFixture(mainText);
  const language = new DartLanguageProvider(fixture.app.analysis.getSession(fixture.project));
  const connection = new ViewConnection(fixture.session, language);
  const messages: HostMessage[] = [];
  connection.connect((message) => messages.push(message));

  async function loadView() {
    messages.length = 0;
    await connection.handleMessage({ type: 'ready' });
    const snapshot = messages.find((message) => message.type === 'open')?.snapshot;
    if (!snapshot) throw new Error('The host sent no open message after ready');
    return snapshot;
  }
  return { ...fixture, connection, messages, loadView };
}

function createInsertion(documentId: number, textLength: number, insert: string): ViewMessage {
  const changes: unknown = ChangeSet.of({ from: textLength, insert }, textLength).toJSON();
  const head = textLength + insert.length;
  return {
    type: 'update',
    documentId,
    change: { changes, receivedCount: 0 },
    selection: { anchor: head, head },
  };
}

test('sends nothing before the view is ready', async () => {
  const { connection, messages } = await createConnectionFixture();

  connection.sendCommand('focus');

  expect(messages).toEqual([]);
});

test('gives a reloaded WebView the unsaved text and the cursor', async () => {
  const { connection, loadView } = await createConnectionFixture();
  const { documentId } = await loadView();
  await connection.handleMessage(createInsertion(documentId, 4, 'two'));

  const snapshot = await loadView();

  expect(snapshot).toMatchObject({ text: 'one\ntwo', selection: { anchor: 7, head: 7 } });
});

test('ignores an edit to a replica from before the reload', async () => {
  const { connection, buffer, loadView } = await createConnectionFixture();
  const { documentId } = await loadView();
  await loadView();

  await connection.handleMessage(createInsertion(documentId, 4, 'stale'));

  expect(buffer.getFileText()).toBe('one\n');
});

test('keeps a keystroke that crosses a change from the host', async () => {
  const { app, project, mainPath, connection, buffer, loadView } = await createConnectionFixture();
  const { documentId } = await loadView();
  await app.editor.editFile(project, mainPath, (text) => `// header\n${text}`);

  await connection.handleMessage(createInsertion(documentId, 4, 'typed'));

  expect(buffer.getFileText()).toBe('// header\none\ntyped');
});

test('sends the view nothing in return for a keystroke', async () => {
  const { connection, messages, loadView } = await createConnectionFixture();
  const { documentId } = await loadView();
  messages.length = 0;

  await connection.handleMessage(createInsertion(documentId, 4, 'x'));

  expect(messages).toEqual([]);
});

test('sends only the changed line of a large file', async () => {
  const fixture = await createConnectionFixture(`first\n${'line\n'.repeat(10_000)}`);
  await fixture.loadView();
  fixture.messages.length = 0;

  await fixture.app.editor.editFile(fixture.project, fixture.mainPath, (text) =>
    text.replace('first', 'new'),
  );

  expect(JSON.stringify(fixture.messages).length).toBeLessThan(200);
});
