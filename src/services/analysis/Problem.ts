import type { Diagnostic } from 'vscode-languageserver-types';

import { getMessage, getSeverity } from './lspConversions';

export interface Problem {
  /** Absolute. */
  path: string;
  /** Both numbers are 1-based. */
  lineNumber: number;
  columnNumber: number;
  severity: 'error' | 'warning' | 'info';
  message: string;
  code: string | null;
}

const SEVERITY_RANKS = { error: 0, warning: 1, info: 2 };

/** Each file's problems are adjacent, worst first, and the files with the worst problems lead. */
export function listProblems(diagnosticsByPath: ReadonlyMap<string, Diagnostic[]>): Problem[] {
  return [...diagnosticsByPath]
    .map(([path, diagnostics]) => {
      const problems = diagnostics.map((diagnostic) => toProblem(path, diagnostic)).sort(compareProblems);
      return { path, problems, rank: SEVERITY_RANKS[problems[0]?.severity ?? 'info'] };
    })
    .sort((left, right) => left.rank - right.rank || (left.path < right.path ? -1 : 1))
    .flatMap(({ problems }) => problems);
}

function compareProblems(left: Problem, right: Problem): number {
  return SEVERITY_RANKS[left.severity] - SEVERITY_RANKS[right.severity] || left.lineNumber - right.lineNumber;
}

function toProblem(path: string, diagnostic: Diagnostic): Problem {
  const { range, code } = diagnostic;
  return {
    path,
    lineNumber: range.start.line + 1,
    columnNumber: range.start.character + 1,
    severity: getSeverity(diagnostic),
    message: getMessage(diagnostic),
    code: code === undefined ? null : String(code),
  };
}
