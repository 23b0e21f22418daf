import { relative } from 'pathe';
import { z } from 'zod';

import { normalizeText } from '@/utils/fileText';

import { isInsideDirectory } from '../../core/files';
import { isProtectedPath, resolveAgentPath } from '../policy/agentPaths';
import { ToolError } from '../ToolError';
import { defineTool, type ToolContext } from './AgentTool';
import { joinLines, takeFittingLines } from './boundedText';
import { FILE_TIMEOUT_MS, pathSchema, resolveExistingFile } from './textFiles';

const MAX_MATCH_COUNT = 200;

const directorySchema = z.string().max(1000).optional().describe('Only under this directory: lib/features');

const listFilesTool = defineTool({
  name: 'list_files',
  description: 'Lists the project’s files, one path per line. Build output, .git and keystores are left out.',
  inputSchema: z.object({ directory: directorySchema }),
  isReadOnly: true,
  timeoutMs: FILE_TIMEOUT_MS,
  run: async ({ directory }, context) => {
    const isIncluded = await createPathFilter(context, directory);
    const paths = (await context.search.listSourceFiles(context.project)).filter(isIncluded);
    return { text: joinLines(paths, 'Pass a directory to narrow the list.') || 'No files.' };
  },
});

const readFileTool = defineTool({
  name: 'read_file',
  description:
    'Returns a UTF-8 file’s text with LF line endings, including the user’s unsaved edits. ' +
    'A partial result ends with a bracketed note that says where to continue.',
  inputSchema: z.object({
    path: pathSchema,
    start_line: z.int().min(1).optional().describe('1-based'),
    line_count: z.int().min(1).optional(),
  }),
  isReadOnly: true,
  timeoutMs: FILE_TIMEOUT_MS,
  run: async ({ path, start_line: startLine = 1, line_count: lineCount = Infinity }, context) => {
    const fileText = await context.editor.readFile(context.project, await resolveExistingFile(context, path));
    return { text: selectLines(normalizeText(fileText), startLine, lineCount) };
  },
});

const searchFilesTool = defineTool({
  name: 'search_files',
  description: `Finds plain text in the saved files, ignoring case. Returns up to ${MAX_MATCH_COUNT} lines as path:line: text.`,
  inputSchema: z.object({ query: z.string().min(1).max(500), directory: directorySchema }),
  isReadOnly: true,
  timeoutMs: FILE_TIMEOUT_MS,
  run: async ({ query, directory }, context) => {
    const { search, project, signal } = context;
    const isIncluded = await createPathFilter(context, directory);
    const matches = await search.searchText(project, query, {
      maxMatchCount: MAX_MATCH_COUNT + 1,
      signal,
      isIncluded,
    });
    const lines = matches.map(
      ({ relativePath, lineNumber, excerpt }) => `${relativePath}:${lineNumber}: ${excerpt}`,
    );
    const hint = 'Use a longer query or a directory.';
    if (lines.length > MAX_MATCH_COUNT) lines[MAX_MATCH_COUNT] = `[More matches exist. ${hint}]`;
    return { text: joinLines(lines, hint) || 'No matches.' };
  },
});

export const readingTools = [listFilesTool, readFileTool, searchFilesTool];

/** Accepts the unprotected relative paths at or under `agentPath`. */
export async function createPathFilter({ platform, project }: ToolContext, agentPath = '.') {
  const path = await resolveAgentPath(platform.fileSystem, project, agentPath);
  if (!(await platform.fileSystem.getStat(path))) throw new ToolError(`${agentPath} does not exist.`);
  const prefix = relative(project.rootDirectory, path);
  return (relativePath: string) =>
    (prefix === '' || isInsideDirectory(prefix, relativePath)) && !isProtectedPath(relativePath);
}

function selectLines(text: string, startLine: number, lineCount: number): string {
  const lines = text.replace(/\n$/, '').split('\n');
  if (startLine > lines.length) {
    throw new ToolError(`start_line is ${startLine}, but the file has ${lines.length} lines.`);
  }
  const shownLines = takeFittingLines(lines.slice(startLine - 1, startLine - 1 + lineCount));
  if (shownLines.length === lines.length) return text;

  const endLine = startLine + shownLines.length - 1;
  const continuation = endLine < lines.length ? ` Continue with start_line=${endLine + 1}.` : '';
  return `${shownLines.join('\n')}\n[Lines ${startLine}-${endLine} of ${lines.length}.${continuation}]`;
}
