import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { ChangeSet } from '@codemirror/state';

import type { Services } from '@/createServices';
import { createTestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import type { Project } from '../../projects/Project';
import type { EditorTab } from '../TabSet';
import type { TextBuffer } from '../TextBuffer';

/** A project whose lib/main.dart holds `mainText` and is open. */
export async function createEditorFixture(mainText = 'one\n', otherFiles: Record<string, string> = {}) {
  const app = await createTestApp();
  const project = await createProjectWithFiles(app, { 'lib/main.dart': mainText, ...otherFiles });
  await app.editor.openProject(project);
  const mainPath = join(project.rootDirectory, 'lib/main.dart');
  return {
    app,
    project,
    mainPath,
    session: app.editor.getSession(project),
    buffer: getActiveBuffer(app, project),
    readMainFile: () => readFile(mainPath, 'utf8'),
  };
}

export function getTabs({ editor }: Services, project: Project): EditorTab[] {
  return editor.getSession(project).store.getState().tabs;
}

export function getActiveTab({ editor }: Services, project: Project): EditorTab | null {
  return editor.getSession(project).store.getState().activeTab;
}

export function getActiveBuffer(services: Services, project: Project): TextBuffer {
  const content = getActiveTab(services, project)?.content;
  if (content?.kind !== 'text') throw new Error(`The active tab's content kind is ${String(content?.kind)}`);
  return content.buffer;
}

/** Inserts as the editor view would. The default offset is the end of the text. */
export function insertText(buffer: TextBuffer, insert: string, offset = buffer.text.length): void {
  buffer.applyChanges(ChangeSet.of({ from: offset, insert }, buffer.text.length), 'view');
}
