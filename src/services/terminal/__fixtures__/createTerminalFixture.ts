import { stripVTControlCharacters } from 'node:util';

import { join } from 'pathe';

import { readTextIfExists } from '@/services/core/files';
import { createTestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';
import { waitUntil } from '@dev/testing/waitUntil';

const DEFAULT_FILES = { 'README.md': 'Hello\n', 'lib/main.dart': 'void main() {}\n' };

export async function createTerminalFixture(files: Record<string, string> = DEFAULT_FILES) {
  const app = await createTestApp();
  const project = await createProjectWithFiles(app, files);
  const session = app.terminal.openSession(project);
  const { scrollback } = session.output;

  /** As plain text with LF line endings. */
  const getOutput = (offset = 0) =>
    stripVTControlCharacters(scrollback.readSlice(offset, Infinity).text).replaceAll('\r\n', '\n');

  /** Resolves to what the line printed after its own echo. */
  async function run(line: string): Promise<string> {
    const offset = scrollback.getEndOffset();
    await session.runLine(line);
    return getOutput(offset).replace(/^.*\n/, '');
  }

  return {
    ...app,
    project,
    session,
    run,
    getOutput,
    waitForOutput: (pattern: RegExp) => waitUntil(() => pattern.test(getOutput())),
    readFile: (path: string) => readTextIfExists(app.platform.fileSystem, join(project.rootDirectory, path)),
  };
}
