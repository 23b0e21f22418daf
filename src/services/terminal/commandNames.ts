import { TerminalError } from './TerminalError';

export const PROGRAM_NAMES = ['flutter', 'dart', 'pub', 'git', 'ssh'] as const;

export const BUILTIN_NAMES = [
  'cd',
  'pwd',
  'ls',
  'cat',
  'mkdir',
  'touch',
  'cp',
  'mv',
  'rm',
  'echo',
  'clear',
  'history',
  'help',
  'exit',
] as const;

export type ProgramName = (typeof PROGRAM_NAMES)[number];
export type BuiltinName = (typeof BUILTIN_NAMES)[number];

export function isProgramName(name: string): name is ProgramName {
  return PROGRAM_NAMES.some((programName) => programName === name);
}

export function isBuiltinName(name: string): name is BuiltinName {
  return BUILTIN_NAMES.some((builtinName) => builtinName === name);
}

export function createUnknownCommandError(name: string): TerminalError {
  const allowedNames = [...PROGRAM_NAMES, ...BUILTIN_NAMES].join(', ');
  return new TerminalError('unknownCommand', `${name} is not an allowed command`, { name, allowedNames });
}
