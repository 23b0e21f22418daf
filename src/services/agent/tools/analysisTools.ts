import { relative } from 'pathe';
import { z } from 'zod';

import type { Problem } from '../../analysis/AnalysisService';
import { ToolError } from '../ToolError';
import { defineTool } from './AgentTool';
import { joinLines } from './boundedText';
import { createPathFilter } from './readingTools';
import { pathSchema } from './textFiles';

const SEVERITIES: Problem['severity'][] = ['error', 'warning', 'info'];

const analyzeFilesTool = defineTool({
  name: 'analyze_files',
  description:
    'Returns the Dart analyzer’s problems, errors first, as path:line:column severity: message. ' +
    'It asks the running language server, so it is much faster than flutter analyze.',
  inputSchema: z.object({
    paths: z
      .array(pathSchema)
      .max(100)
      .optional()
      .describe('Files or directories. Default: the whole project'),
  }),
  isReadOnly: true,
  timeoutMs: 180_000,
  run: async ({ paths = [] }, context) => {
    const { analysis, project, signal } = context;
    const filters = await Promise.all(
      (paths.length > 0 ? paths : ['.']).map((path) => createPathFilter(context, path)),
    );
    const problems = await analysis.getProblems(project, signal);
    if (!problems)
      throw new ToolError('Dart analysis is unavailable now. Try run_command with flutter analyze.');

    const lines = problems
      .map((problem) => ({ ...problem, path: relative(project.rootDirectory, problem.path) }))
      .filter(({ path }) => filters.some((isIncluded) => isIncluded(path)))
      .sort((a, b) => SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity))
      .map(formatProblem);
    return { text: joinLines(lines, 'Pass paths to narrow the list.') || 'No problems.' };
  },
});

export const analysisTools = [analyzeFilesTool];

function formatProblem({ path, lineNumber, columnNumber, severity, message, code }: Problem): string {
  return `${path}:${lineNumber}:${columnNumber} ${severity}: ${message}${code === null ? '' : ` (${code})`}`;
}
