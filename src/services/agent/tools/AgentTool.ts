import type { Semaphore } from 'async-mutex';
import type { z } from 'zod';

import type { AnalysisService } from '../../analysis/AnalysisService';
import type { PreviewService } from '../../preview/PreviewService';
import type { Project } from '../../projects/Project';
import type { ProjectSearch } from '../../projects/ProjectSearch';
import type { ProgramDependencies } from '../../terminal/ProgramRunner';

export interface AgentDependencies extends ProgramDependencies {
  search: ProjectSearch;
  analysis: AnalysisService;
  preview: PreviewService;
}

export interface ToolContext extends AgentDependencies {
  project: Project;
  /** Aborts on a cancellation, a timeout or a disconnect. */
  signal: AbortSignal;
  /** One permit per command that may run at the same time. */
  commandPermits: Semaphore;
  /** Throws a refusal that names the "Allow changes" switch, unless that is on. */
  assertCanChange: (action: string) => void;
  isAppInBackground: () => boolean;
}

export interface ToolOutput {
  text: string;
  pngBase64?: string;
}

export interface AgentTool<Schema extends z.ZodObject = z.ZodObject> {
  name: string;
  description: string;
  inputSchema: Schema;
  /** True when the tool changes neither the files nor the running app. */
  isReadOnly?: boolean;
  timeoutMs: number;
  run(input: z.output<Schema>, context: ToolContext): Promise<ToolOutput>;
}

/** Types the input of `run` from the schema. */
export function defineTool<Schema extends z.ZodObject>(tool: AgentTool<Schema>): AgentTool {
  return tool;
}
