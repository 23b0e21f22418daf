import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTestApp } from '@dev/testing/createTestApp';
import { createTestProject } from '@dev/testing/testProjects';
import { waitUntil } from '@dev/testing/waitUntil';

import { getActiveBuffer, getActiveTab, insertText } from '../editor/__fixtures__/editorFixture';
import { formatDocument, goToDefinition, listCodeActions } from './codeCommands';
import { DartLanguageProvider } from './DartLanguageProvider';

const CURSOR_MARK = '‸';

/** The App template under the real `dart language-server`. `markedText` replaces lib/main.dart, unsaved. */
async function createServerFixture(markedText?: string) {
  const app = await createTestApp({ isOnline: false });
  await app.setup.runSetup();
  const { id } = await createTestProject(app);
  await app.projects.renameProject(id, '日本語 app');
  const project = await app.projects.getProject(id);
  await app.editor.openProject(project);
  const source = {
    path: join(project.rootDirectory, 'lib/main.dart'),
    buffer: getActiveBuffer(app, project),
  };
  const cursorOffset = Math.max(0, markedText?.indexOf(CURSOR_MARK) ?? 0);
  if (markedText !== undefined) source.buffer.setFileText(markedText.replace(CURSOR_MARK, ''));
  source.buffer.setSelection({ anchor: cursorOffset, head: cursorOffset });

  const initialProblems = await app.analysis.getProblems(project);
  const session = app.analysis.getSession(project);
  const getProblemCodes = async () => (await app.analysis.getProblems(project))?.map(({ code }) => code);
  const language = new DartLanguageProvider(session);
  return { app, project, source, cursorOffset, session, language, initialProblems, getProblemCodes };
}

async function applyCodeAction(markedText: string, title: string): Promise<string> {
  const { session, source } = await createServerFixture(markedText);
  const actions = await listCodeActions(session, source);
  expect(actions.map((action) => action.title)).toContain(title);
  await actions.find((action) => action.title === title)?.applyAction();
  return source.buffer.text.toString();
}

describe('problems', () => {
  test('finds none in the App template', async () => {
    const { initialProblems } = await createServerFixture();

    expect(initialProblems).toEqual([]);
  });

  test('locates an unsaved error that follows multi-byte text', async () => {
    const { app, project, source } = await createServerFixture('// 日本語 😀\n');
    insertText(source.buffer, "/* 😀 */ int x = 'a';\n");

    expect(await app.analysis.getProblems(project)).toContainEqual({
      path: source.path,
      lineNumber: 2,
      columnNumber: 18,
      severity: 'error',
      code: 'invalid_assignment',
      message: expect.stringContaining("'String'") as string,
    });
  });

  test('counts lines as the editor does in a file with a stray carriage return', async () => {
    const { initialProblems, source } = await createServerFixture('int a = 1;\rint b = 2;\nint c = d;\n');

    expect(initialProblems?.filter(({ path }) => path === source.path)).toMatchObject([
      { code: 'undefined_identifier', lineNumber: 2 },
    ]);
  });

  test('follows several edits that go out in one batch', async () => {
    const { source, getProblemCodes } = await createServerFixture();
    insertText(source.buffer, 'int a = 1\nint b = 2\n');
    await getProblemCodes();

    insertText(source.buffer, ';', source.buffer.text.length - 11);
    insertText(source.buffer, ';', source.buffer.text.length - 1);

    expect(await getProblemCodes()).toEqual([]);
  });

  test('reports an error in a file that a command wrote', async () => {
    const { app, project, getProblemCodes } = await createServerFixture();
    await writeFile(join(project.rootDirectory, 'lib/other.dart'), 'int x = y;\n');

    await app.events.emitAndWait('filesChanged', { projectId: project.id });

    expect(await getProblemCodes()).toEqual(['undefined_identifier']);
  });

  test('resumes with the unsaved text after a pause', async () => {
    const { app, project, source, session } = await createServerFixture();
    app.analysis.holdAnalysis(project);
    const resumeAnalysis = await app.analysis.pauseAnalysis();
    insertText(source.buffer, 'int x = y;\n');

    resumeAnalysis();

    await waitUntil(() => session.results.store.getState().problems.length > 0);
    expect(session.results.store.getState().problems).toMatchObject([{ code: 'undefined_identifier' }]);
  });

  test('stops the server when the project is deleted', async () => {
    const { app, project, session } = await createServerFixture();

    await app.projects.deleteProject(project.id);

    expect(session.isConnected()).toBe(false);
  });
});

describe('at the cursor', () => {
  test('completes a member', async () => {
    const { language, source, cursorOffset } = await createServerFixture("final x = 'a'.toUp‸;");

    const list = await language.getCompletions(source, cursorOffset);

    expect(list?.from).toBe(cursorOffset - 'toUp'.length);
    expect(list?.options[0]).toMatchObject({ label: 'toUpperCase()', detail: 'String' });
  });

  test('adds the import of an accepted completion', async () => {
    const { language, source, cursorOffset } = await createServerFixture('final x = sqrt‸;');
    const list = await language.getCompletions(source, cursorOffset);

    await language.resolveCompletion(source, list?.options.find(({ label }) => label === 'sqrt(…)')?.id ?? 0);

    expect(source.buffer.text.toString()).toContain("import 'dart:math';");
  });

  test('describes a symbol', async () => {
    const { language, source, cursorOffset } = await createServerFixture('/// Doc.\nint f() => ‸f();');

    expect(await language.getHover(source, cursorOffset)).toEqual({
      signature: 'int f()',
      documentation: 'Doc.',
    });
  });

  test('opens an SDK definition read-only', async () => {
    const { app, project, session, source } = await createServerFixture("void main() => pr‸int('');");

    await goToDefinition(session, source);

    const { text, selection } = getActiveBuffer(app, project);
    expect(text.lineAt(selection.head).text).toContain('void print(');
    expect(getActiveTab(app, project)?.isReadOnly).toBe(true);
  });

  test('applies a quick fix', async () => {
    const text = await applyCodeAction('final x = Ran‸dom();\n', "Import library 'dart:math'");

    expect(text).toContain("import 'dart:math';");
  });

  test('wraps a widget', async () => {
    const markedText = "import 'package:flutter/material.dart';\nWidget build() => Te‸xt('a');\n";

    expect(await applyCodeAction(markedText, 'Wrap with Center')).toContain("Center(child: Text('a'))");
  });

  test('applies an action that the server runs as a command', async () => {
    expect(await applyCodeAction("import 'dart:math';\n\nint x = 1;\n", 'Organize Imports')).not.toContain(
      'import',
    );
  });

  test('refuses an action that was computed for older text', async () => {
    const { session, source } = await createServerFixture('final x = Ran‸dom();\n');
    const [action] = await listCodeActions(session, source);
    insertText(source.buffer, '\n', 0);

    await expect(action?.applyAction()).rejects.toMatchObject({ code: 'editOutdated' });
  });

  test('formats a CRLF file and keeps its line endings', async () => {
    const { session, source } = await createServerFixture('void main(){print(1);}\r\n');

    await formatDocument(session, source);

    expect(source.buffer.getFileText()).toBe('void main() {\r\n  print(1);\r\n}\r\n');
  });
});
