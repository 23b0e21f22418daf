import type { Command } from './commandLine';
import type { ProgramName } from './commandNames';

/** Subcommands of flutter and dart that never run the project's code, build scripts or analyzer plugins. */
const PASSIVE_SUBCOMMANDS = new Set(['help', 'doctor', 'devices', 'config', 'create', 'format']);
const PUB_SUBCOMMANDS_THAT_RUN_CODE = new Set(['run', 'global', 'test', 'pub']);
const PACKAGE_SUBCOMMANDS = new Set(['pub', 'packages', 'clean', 'build']);
/** Not `grep`, which colours parts of a word: that would split a secret and defeat masking. */
const COLORED_GIT_SUBCOMMANDS = new Set(['status', 'log', 'diff', 'show', 'branch', 'reflog']);
const LOCAL_GIT_SUBCOMMANDS = new Set(
  'init status log diff show blame grep ls-files rev-parse add rm mv commit branch tag stash merge rebase'.split(
    ' ',
  ),
);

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
export function runsProjectCode({ tool, args }: Program): boolean {
  if (tool === 'git' || tool === 'ssh') return tool === 'git';
  const [subcommand, ...operands] = listOperands(args);
  if (subcommand === 'pub') return operands.some((operand) => PUB_SUBCOMMANDS_THAT_RUN_CODE.has(operand));
  return subcommand !== undefined && !PASSIVE_SUBCOMMANDS.has(subcommand);
}

/** `pub run` changes no package and may run for hours, so it does not take the package lock. */
export function changesPackages({ tool, args }: Program): boolean {
  if (tool === 'git' || tool === 'ssh') return false;
  const [subcommand = '', nestedSubcommand = ''] = listOperands(args);
  return PACKAGE_SUBCOMMANDS.has(subcommand) && !PUB_SUBCOMMANDS_THAT_RUN_CODE.has(nestedSubcommand);
}

/** Project code and hooks inherit the environment, so a program that connects nowhere gets no credentials. */
export function needsCredentials({ tool, args }: Program): boolean {
  const [subcommand = ''] = listOperands(args);
  return tool === 'ssh' || (tool === 'git' && !LOCAL_GIT_SUBCOMMANDS.has(subcommand));
}

/** Leaves out options, and the value of git's `-c` and of git's and pub's `-C`. */
function listOperands(args: string[]): string[] {
  return args.filter((arg, index) => !arg.startsWith('-') && args[index - 1]?.toLowerCase() !== '-c');
}
