// SKELETON: the owner replaces this file and keeps these signatures working.
import type { CoreServices } from '../core/CoreServices';
import type { ProjectService } from '../projects/ProjectService';
import type { EditorService } from '../editor/EditorService';
import type { Project } from '../projects/Project';

export interface Problem {
  path: string;
  /** 1-based. */ lineNumber: number;
  columnNumber: number;
  severity: 'error' | 'warning' | 'info';
  message: string;
  code: string | null;
}

interface Dependencies extends CoreServices {
  projects: ProjectService;
  editor: EditorService;
}

export class AnalysisService {
  constructor(readonly dependencies: Dependencies) {}

  /** Starts the language server if needed and waits until it is idle. Null when analysis is unavailable. */
  async getProblems(project: Project, signal?: AbortSignal): Promise<Problem[] | null> {
    return null;
  }
  /** Stops the language server to free memory, until the returned function is called. */
  async pauseAnalysis(): Promise<() => void> {
    return () => {};
  }
}
