import { Buffer } from 'buffer';
import { z } from 'zod';

import { routes } from '@/routes';
import type { DiffSource } from '@/services/git/GitDiffs';
import type { FileChange } from '@/services/git/parseGitStatus';

export type DiffTarget = { source: DiffSource; file: FileChange };

const diffTargetSchema: z.ZodType<DiffTarget> = z.object({
  source: z.union([z.enum(['staged', 'unstaged']), z.object({ commitHash: z.string() })]),
  file: z.object({
    path: z.string(),
    kind: z.enum(['added', 'modified', 'deleted', 'renamed', 'untracked']),
    originalPath: z.string().optional(),
    isSubmodule: z.boolean().optional(),
  }),
});

export const gitRoutes = {
  commit: (projectId: string, hash: string) => `${routes.projectPage(projectId, 'git')}/commits/${hash}`,
  /** The target is in hexadecimal, so that no URL decoding can alter a path that contains `%`, `+` or `#`. */
  diff: (projectId: string, target: DiffTarget) =>
    `${routes.projectPage(projectId, 'git')}/diff?target=${Buffer.from(JSON.stringify(target)).toString('hex')}`,
};

/** Null when `parameter` did not come from `gitRoutes.diff`. */
export function parseDiffTarget(parameter: string | undefined): DiffTarget | null {
  try {
    return diffTargetSchema.parse(JSON.parse(Buffer.from(parameter ?? '', 'hex').toString()));
  } catch {
    return null;
  }
}
