import { z } from 'zod';

import { getLineEnding, normalizeText } from '@/utils/fileText';

import { resolveAgentPath } from '../policy/agentPaths';
import { ToolError } from '../ToolError';
import type { ToolContext } from './AgentTool';

const MAX_FILE_BYTES = 2_000_000;

export const FILE_TIMEOUT_MS = 30_000;
export const pathSchema = z.string().min(1).max(1000).describe('Relative to the project root: lib/main.dart');

/** Refuses a directory and a file too large to handle as text. */
export async function resolveFile({ platform, project }: ToolContext, agentPath: string) {
  const path = await resolveAgentPath(platform.fileSystem, project, agentPath);
  const stat = await platform.fileSystem.getStat(path);
  if (stat?.kind === 'directory') throw new ToolError(`${agentPath} is a directory. Use list_files.`);
  if (stat && stat.sizeBytes > MAX_FILE_BYTES) {
    throw new ToolError(`${agentPath} has ${stat.sizeBytes} bytes. The limit is ${MAX_FILE_BYTES}.`);
  }
  return { path, exists: stat !== null };
}

export async function resolveExistingFile(context: ToolContext, agentPath: string): Promise<string> {
  const { path, exists } = await resolveFile(context, agentPath);
  if (!exists) throw new ToolError(`${agentPath} does not exist. Use list_files to find it.`);
  return path;
}

/** Gives `text` the line ending of the first line of `fileText`. */
export function matchLineEndings(text: string, fileText: string): string {
  return normalizeText(text).replaceAll('\n', getLineEnding(fileText));
}
