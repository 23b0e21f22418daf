import type { Command } from './commandLine';
import type { ProgramName } from './commandNames';

/** Subcommands of flutter and dart that never run the project's code, build scripts or analyzer plugins. */
const PASSIVE_SUBCOMMANDS = new Set(['help', 'doctor', 'devices', 'config', 'create', 'format', 'pub']);
const PUB_SUBCOMMANDS_THAT_RUN_CODE = new Set(['run', 'global', 'test', 'pub']);
const PACKAGE_SUBCOMMANDS = new Set(['pub', 'packages', 'clean', 'build']);
/** Not `grep`, which colours parts of a word: that would split a secret and defeat masking. */
const COLORED_GIT_SUBCOMMANDS = new Set(['status', 'log', 'diff', 'show', 'branch', 'reflog']);

export interface Program {
  tool: Exclude<ProgramName, 'pub'>;
  args: string[];
}

/** `pub` is `flutter pub`, which also resolves the Flutter SDK's own packages. */
export function toProgram(name: ProgramName, args: Command['args']): Program {
  return name === 'pub' ? { tool: 'flutter', args: ['pub', ...args] } : { tool: name, args };
}

/** git turns colour off on a pipe. It is forced only for subcommands that run no hook, since hooks inherit `-c`. */
export function addDisplayOptions({ tool, args }: Program): Program {
  if (tool !== 'git') return { tool, args };
  const colorArgs = COLORED_GIT_SUBCOMMANDS.has(args[0] ?? '') ? ['-c', 'color.ui=always'] : [];
  return { tool, args: ['-c', 'core.quotePath=false', ...colorArgs, ...args] };
}

/** git counts too: an imported repository brings its own hooks and configuration. */
export function runsProjectCode(program: Program): boolean {
  if (program.tool === 'git') return true;
  const [subcommand] = listDartSubcommands(program);
  return subcommand !== undefined && (!PASSIVE_SUBCOMMANDS.has(subcommand) || isPubRun(program));
}

/** `pub run` changes no package and may run for hours, so it does not take the package lock. */
export function changesPackages(program: Program): boolean {
  const [subcommand = ''] = listDartSubcommands(program);
  return PACKAGE_SUBCOMMANDS.has(subcommand) && !isPubRun(program);
}

function isPubRun(program: Program): boolean {
  const [subcommand, ...operands] = listDartSubcommands(program);
  return subcommand === 'pub' && operands.some((operand) => PUB_SUBCOMMANDS_THAT_RUN_CODE.has(operand));
}

function listDartSubcommands({ tool, args }: Program): string[] {
  return tool === 'flutter' || tool === 'dart' ? args.filter((arg) => !arg.startsWith('-')) : [];
}
