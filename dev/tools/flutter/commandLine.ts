import { existsSync } from 'node:fs';
import { parseArgs, type ParseArgsOptionsConfig } from 'node:util';

/** Takes the arguments after the command's name and resolves to the exit code. */
export type CommandHandler = (args: string[]) => Promise<number> | number;

/** Ends the tool with `message` on stderr. */
export class ToolExit extends Error {
  constructor(
    message: string,
    readonly exitCode = 1,
  ) {
    super(message);
  }
}

export function createUsageError(message: string): ToolExit {
  const hint = "Run 'flutter -h' (or 'flutter <command> -h') for available flutter commands and options.";
  return new ToolExit(`${message}\n\n${hint}`, 64);
}

/** Rejects an unknown flag as the real tool does. Every boolean flag also has a `--no-` form. */
export function parseFlags<Options extends ParseArgsOptionsConfig>(args: string[], options: Options) {
  try {
    return parseArgs({ args, options, allowPositionals: true, allowNegative: true });
  } catch (error) {
    const { message } = error as Error;
    const unknownFlag = /^Unknown option '(.+?)'/.exec(message)?.[1];
    throw createUsageError(unknownFlag ? `Could not find an option named "${unknownFlag}".` : message);
  }
}

export function assertInProject(): void {
  if (existsSync('pubspec.yaml')) return;
  throw new ToolExit(
    'Error: No pubspec.yaml file found.\nThis command should be run from the root of your Flutter project.',
  );
}

export function getEnvironmentVariable(name: string): string {
  const environment = process.env;
  const value = environment[name];
  if (value === undefined) throw new ToolExit(`The environment variable ${name} is not set`);
  return value;
}
