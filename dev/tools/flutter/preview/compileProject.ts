import { readFile } from 'node:fs/promises';

import { compileProgram, type Program } from './app/compileProgram';
import { CompileError } from './app/parseDart';

/** Compiles lib/main.dart of the working directory. Prints a compile error and returns null, as flutter does. */
export async function compileProject(): Promise<Program | null> {
  try {
    return compileProgram(await readFile('lib/main.dart', 'utf8'));
  } catch (error) {
    if (!(error instanceof CompileError)) throw error;
    console.error(error.message);
    return null;
  }
}
