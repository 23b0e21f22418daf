import { z } from 'zod';

import { escapeRegExp } from '@/utils/escapeRegExp';
import { getByteOrderMark, normalizeText } from '@/utils/fileText';

import { ToolError } from '../ToolError';
import { defineTool } from './AgentTool';
import { FILE_TIMEOUT_MS, matchLineEndings, pathSchema, resolveExistingFile, resolveFile } from './textFiles';

const textSchema = z.string().max(1_000_000);

const writeFileTool = defineTool({
  name: 'write_file',
  description:
    'Creates a text file with its directories, or replaces one and keeps its line endings. ' +
    'Needs the "Allow changes" switch. Prefer edit_file for part of a file.',
  inputSchema: z.object({ path: pathSchema, content: textSchema }),
  timeoutMs: FILE_TIMEOUT_MS,
  run: async ({ path: agentPath, content }, context) => {
    const { editor, platform, events, project } = context;
    const { path, exists } = await resolveFile(context, agentPath);
    context.assertCanChange('write_file');
    if (exists) {
      await editor.editFile(
        project,
        path,
        (text) => getByteOrderMark(text) + matchLineEndings(content, text),
      );
      return { text: `Replaced ${agentPath}.` };
    }
    await platform.fileSystem.writeText(path, content);
    events.emit('fileSaved', { projectId: project.id, path });
    events.emit('filesChanged', { projectId: project.id });
    return { text: `Created ${agentPath}.` };
  },
});

const editFileTool = defineTool({
  name: 'edit_file',
  description:
    'Replaces old_text with new_text in a file and saves it. old_text must occur exactly once, unless replace_all is set. ' +
    'Needs the "Allow changes" switch.',
  inputSchema: z.object({
    path: pathSchema,
    old_text: z.string().min(1).max(30_000).describe('Exactly as read_file returns it, with its indentation'),
    new_text: textSchema,
    replace_all: z.boolean().optional(),
  }),
  timeoutMs: FILE_TIMEOUT_MS,
  run: async ({ path: agentPath, old_text: oldText, new_text: newText, replace_all: isGlobal }, context) => {
    const path = await resolveExistingFile(context, agentPath);
    context.assertCanChange('edit_file');
    const pattern = new RegExp(escapeRegExp(normalizeText(oldText)).replaceAll('\n', '\\r?\\n'), 'g');
    await context.editor.editFile(context.project, path, (text) => {
      const matchCount = text.match(pattern)?.length ?? 0;
      if (matchCount === 0)
        throw new ToolError(`old_text does not occur in ${agentPath}. Read the file again.`);
      if (matchCount > 1 && !isGlobal) {
        throw new ToolError(
          `old_text occurs ${matchCount} times in ${agentPath}. Add context or set replace_all.`,
        );
      }
      const replacement = matchLineEndings(newText, text);
      return text.replace(pattern, () => replacement);
    });
    return { text: `Edited ${agentPath}.` };
  },
});

export const writingTools = [writeFileTool, editFileTool];
