import { format } from 'date-fns/format';
import { join } from 'pathe';

import type { DirectoryEntry, FileStat } from '@/platform/fileSystem';
import { isPlatformError } from '@/platform/PlatformError';
import { formatBytes } from '@/utils/format';

import { colorize } from './ansi';
import { parseBuiltinArguments } from './builtinArguments';
import type { FileCommand } from './FileCommand';
import { getExistingStat, type SessionFiles } from './SessionFiles';
import { createPathError, TerminalError } from './TerminalError';

const MAX_PRINTED_BYTES = 1_000_000;
const SIZE_COLUMN_WIDTH = 8;

export const listFiles: FileCommand = async (args, { files, print }) => {
  const { flags, operands } = parseBuiltinArguments(args, { usage: 'ls [-al] [path…]', flags: 'alh1' });
  for (const typedPath of operands.length > 0 ? operands : ['.']) {
    const target = await files.resolveTarget(typedPath);
    const stat = getExistingStat(target, typedPath);
    if (stat.kind !== 'directory') {
      print(formatEntry({ name: typedPath, kind: stat.kind }, flags.has('l') ? stat : null));
      continue;
    }
    if (operands.length > 1) print(`${typedPath}:\n`);
    print(await formatDirectory(files, target.path, flags));
  }
};

export const printFiles: FileCommand = async (args, { files, print }) => {
  const { operands } = parseBuiltinArguments(args, { usage: 'cat file…', minOperandCount: 1 });
  for (const typedPath of operands) print(await readTextFile(files, typedPath));
};

async function formatDirectory(files: SessionFiles, directory: string, flags: Set<string>): Promise<string> {
  const entries = await files.listEntries(directory);
  const lines = entries
    .filter(({ name }) => flags.has('a') || !name.startsWith('.'))
    .map(async (entry) =>
      formatEntry(entry, flags.has('l') ? await files.fileSystem.getStat(join(directory, entry.name)) : null),
    );
  return (await Promise.all(lines)).join('');
}

function formatEntry({ name, kind }: DirectoryEntry, stat: FileStat | null): string {
  const label = kind === 'directory' ? colorize('blue', `${name}/`) : name;
  if (!stat) return `${label}\n`;
  const size = kind === 'file' ? formatBytes(stat.sizeBytes) : '-';
  const details = `${size.padStart(SIZE_COLUMN_WIDTH)} ${format(stat.modifiedAtMs, 'yyyy-MM-dd HH:mm')}`;
  return `${colorize('gray', details)} ${label}\n`;
}

async function readTextFile(files: SessionFiles, typedPath: string): Promise<string> {
  const target = await files.resolveTarget(typedPath);
  const { kind, sizeBytes } = getExistingStat(target, typedPath);
  if (kind === 'directory') throw createPathError('isDirectory', typedPath);
  if (sizeBytes > MAX_PRINTED_BYTES) {
    const parameters = { path: typedPath, maxBytes: MAX_PRINTED_BYTES };
    throw new TerminalError('fileTooLarge', `${typedPath} has ${sizeBytes} bytes`, parameters);
  }
  try {
    return await files.fileSystem.readText(target.path);
  } catch (error) {
    throw isPlatformError(error, 'invalidEncoding') ? createPathError('notText', typedPath) : error;
  }
}
