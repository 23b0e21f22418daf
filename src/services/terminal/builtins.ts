import type { i18n } from 'i18next';

import { colorize } from './ansi';
import { parseBuiltinArguments } from './builtinArguments';
import { BUILTIN_NAMES, type BuiltinName, PROGRAM_NAMES } from './commandNames';
import type { FileCommand, FileCommandContext } from './FileCommand';
import { listFiles, printFiles } from './readingCommands';
import { getExistingStat } from './SessionFiles';
import { createPathError } from './TerminalError';
import { copyPaths, createDirectories, createFiles, movePaths, removePaths } from './writingCommands';

const NAME_COLUMN_WIDTH = 9;

interface BuiltinContext extends FileCommandContext {
  i18n: i18n;
  history: readonly string[];
  /** Saves the open files before `task`, and announces changed files after it. */
  withSavedFiles: (task: () => Promise<void>) => Promise<void>;
  setWorkingDirectory: (directory: string) => void;
  clearScreen: () => void;
  closeSession: () => void;
}

type Builtin = (args: string[], context: BuiltinContext) => Promise<void> | void;

export const builtins: Record<BuiltinName, Builtin> = {
  cd: changeDirectory,
  pwd: (_args, { files, print }) => print(`${files.workingDirectory}\n`),
  ls: listFiles,
  cat: runOnSavedFiles(printFiles),
  mkdir: runOnSavedFiles(createDirectories),
  touch: runOnSavedFiles(createFiles),
  cp: runOnSavedFiles(copyPaths),
  mv: runOnSavedFiles(movePaths),
  rm: runOnSavedFiles(removePaths),
  echo: (args, { print }) => print(`${args.join(' ')}\n`),
  clear: (_args, { clearScreen }) => clearScreen(),
  history: printHistory,
  help: printHelp,
  exit: (_args, { closeSession }) => closeSession(),
};

function runOnSavedFiles(command: FileCommand): Builtin {
  return (args, context) => context.withSavedFiles(() => command(args, context));
}

async function changeDirectory(args: string[], { files, setWorkingDirectory }: BuiltinContext) {
  const { operands } = parseBuiltinArguments(args, { usage: 'cd [directory]', maxOperandCount: 1 });
  const [typedPath = '~'] = operands;
  const target = await files.resolveTarget(typedPath);
  if (getExistingStat(target, typedPath).kind !== 'directory') {
    throw createPathError('notDirectory', typedPath);
  }
  setWorkingDirectory(target.path);
}

function printHistory(_args: string[], { history, print }: BuiltinContext): void {
  print(
    history.map((line, index) => `${colorize('gray', String(index + 1).padStart(3))} ${line}\n`).join(''),
  );
}

function printHelp(_args: string[], { i18n, print }: BuiltinContext): void {
  for (const name of [...PROGRAM_NAMES, ...BUILTIN_NAMES]) {
    print(`${colorize('blue', name.padEnd(NAME_COLUMN_WIDTH))}${i18n.t(`terminal:commands.${name}`)}\n`);
  }
  print(`\n${i18n.t('terminal:syntaxHelp')}\n`);
}
