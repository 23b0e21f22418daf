import { isAbsolute, relative, resolve } from 'pathe';

import type { FileSystem } from '@/platform/fileSystem';

import type { Project } from '../../projects/Project';
import { resolveConfinedPath } from '../../terminal/projectPaths';
import { ToolRefusal } from '../ToolError';

const PROTECTED_NAME_PATTERN = /^(\.git|key\.properties|.*\.(jks|keystore|p12|pfx|bks))$/i;

/** Git's internals, keystores and the file that holds their passwords. */
export function isProtectedPath(relativePath: string): boolean {
  return relativePath.split('/').some((name) => PROTECTED_NAME_PATTERN.test(name));
}

/** Resolves a path from the agent to a real, absolute path inside the project, or refuses it. */
export async function resolveAgentPath(
  fileSystem: FileSystem,
  { rootDirectory }: Project,
  agentPath: string,
  baseDirectory = rootDirectory,
): Promise<string> {
  if (isAbsolute(agentPath) || /^~(\/|$)/.test(agentPath)) {
    throw new ToolRefusal(`${agentPath} is absolute. Use a path relative to the project root.`);
  }
  if (agentPath.split(/[/\\]/).includes('..')) {
    throw new ToolRefusal(`${agentPath} contains "..". Use a path relative to the project root.`);
  }

  const path = resolve(baseDirectory, agentPath);
  const realPath = await resolveConfinedPath(fileSystem, rootDirectory, path);
  if (realPath === null)
    throw new ToolRefusal(`${agentPath} goes through a symlink that leads out of the project.`);
  if ([path, realPath].some((candidate) => isProtectedPath(relative(rootDirectory, candidate)))) {
    throw new ToolRefusal(`${agentPath} is protected: .git, keystores and key.properties are never shared.`);
  }
  return realPath;
}
