import { basename, dirname, join } from 'pathe';

import { isInsideDirectory, pathExists } from '../core/files';
import { parseBuiltinArguments } from './builtinArguments';
import type { FileCommand } from './FileCommand';
import { getExistingStat, type ResolvedPath, type SessionFiles } from './SessionFiles';
import { createPathError } from './TerminalError';

export const createDirectories: FileCommand = async (args, { files }) => {
  const syntax = { usage: 'mkdir [-p] directory…', flags: 'p', minOperandCount: 1 };
  const { flags, operands } = parseBuiltinArguments(args, syntax);
  for (const typedPath of operands) {
    const { path, stat } = await files.resolveTarget(typedPath);
    if (stat && !(flags.has('p') && stat.kind === 'directory')) {
      throw createPathError('alreadyExists', typedPath);
    }
    if (!flags.has('p')) await assertParentExists(files, path, typedPath);
    await files.fileSystem.createDirectory(path);
  }
};

export const createFiles: FileCommand = async (args, { files }) => {
  const { operands } = parseBuiltinArguments(args, { usage: 'touch file…', minOperandCount: 1 });
  for (const typedPath of operands) {
    const { path, stat } = await files.resolveTarget(typedPath);
    await assertParentExists(files, path, typedPath);
    if (!stat) await files.fileSystem.writeText(path, '');
  }
};

export const removePaths: FileCommand = async (args, { project, files, editor }) => {
  const syntax = { usage: 'rm [-rf] path…', flags: 'rRf', minOperandCount: 1 };
  const { flags, operands } = parseBuiltinArguments(args, syntax);
  for (const typedPath of operands) {
    const entry = await files.resolveEntry(typedPath);
    if (!entry.stat && flags.has('f')) continue;
    if (getExistingStat(entry, typedPath).kind === 'directory' && !flags.has('r')) {
      throw createPathError('isDirectory', typedPath);
    }
    await files.fileSystem.remove(entry.path);
    await editor.handlePathDeleted(project, entry.path);
  }
};

export const copyPaths: FileCommand = async (args, { files }) => {
  const syntax = { usage: 'cp [-rf] source… target', flags: 'rRf', minOperandCount: 2 };
  const { flags, operands } = parseBuiltinArguments(args, syntax);
  for (const typedPath of operands.slice(0, -1)) {
    const source = await files.resolveTarget(typedPath);
    if (getExistingStat(source, typedPath).kind === 'directory' && !flags.has('r')) {
      throw createPathError('isDirectory', typedPath);
    }
    const target = await resolveTransferTarget(files, source, operands, flags.has('f'));
    if (target.stat) await replaceFile(files, source.path, target.path);
    else await files.fileSystem.copy(source.path, target.path);
  }
};

export const movePaths: FileCommand = async (args, { project, files, editor }) => {
  const syntax = { usage: 'mv [-f] source… target', flags: 'f', minOperandCount: 2 };
  const { flags, operands } = parseBuiltinArguments(args, syntax);
  for (const typedPath of operands.slice(0, -1)) {
    const source = await files.resolveEntry(typedPath);
    getExistingStat(source, typedPath);
    const target = await resolveTransferTarget(files, source, operands, flags.has('f'));
    if (target.stat) {
      await files.fileSystem.remove(target.path);
      await editor.handlePathDeleted(project, target.path);
    }
    await files.fileSystem.move(source.path, target.path);
    await editor.handlePathMoved(project, source.path, target.path);
  }
};

/** Where `source` goes: the last operand, or into it when that is a directory. Only a file replaces a file. */
async function resolveTransferTarget(
  files: SessionFiles,
  source: ResolvedPath,
  operands: string[],
  canReplace: boolean,
): Promise<ResolvedPath> {
  const lastOperand = operands.at(-1) ?? '';
  const isDirectory = (await files.resolveTarget(lastOperand)).stat?.kind === 'directory';
  if (!isDirectory && (operands.length > 2 || lastOperand.endsWith('/'))) {
    throw createPathError('notDirectory', lastOperand);
  }

  const typedPath = isDirectory ? join(lastOperand, basename(source.path)) : lastOperand;
  const target = await files.resolveEntry(typedPath);
  if (isInsideDirectory(source.path, target.path)) throw createPathError('intoItself', typedPath);
  if (target.stat && !(canReplace && target.stat.kind === 'file' && source.stat?.kind === 'file')) {
    throw createPathError('alreadyExists', typedPath);
  }
  await assertParentExists(files, target.path, typedPath);
  return target;
}

/** `writeBytes` is atomic, so a full disk leaves the old file in place. */
async function replaceFile({ fileSystem }: SessionFiles, sourcePath: string, targetPath: string) {
  await fileSystem.writeBytes(targetPath, await fileSystem.readBytes(sourcePath));
}

async function assertParentExists({ fileSystem }: SessionFiles, path: string, typedPath: string) {
  if (!(await pathExists(fileSystem, dirname(path)))) throw createPathError('notFound', dirname(typedPath));
}
