import { isAbsolute, normalize, relative } from 'pathe';

export interface SourceLocation {
  /** Relative to the app directory, such as `lib/main.dart`. */
  path: string;
  /** 1-based, like `columnNumber`. */
  lineNumber: number;
  columnNumber: number;
}

export interface CompileError extends SourceLocation {
  message: string;
}

export interface DartPackage {
  name: string;
  directory: string;
}

const COMPILE_ERROR_PATTERN = /^(.+\.dart):(\d+):(\d+): Error: (.+)$/gm;
// VM stack frames separate the line with a colon, and Web stack frames with a space.
const LOCATION_PATTERN = /((?:package:|file:\/\/|^lib\/|(?<=[\s(])lib\/)[^\s():]+\.dart)[: ](\d+):(\d+)/gm;

export function formatLocation({ path, lineNumber }: SourceLocation): string {
  return `${path}:${lineNumber}`;
}

export function parseCompileErrors(output: string): CompileError[] {
  return [...output.matchAll(COMPILE_ERROR_PATTERN)].map(([, path = '', line, column, message = '']) => ({
    path,
    lineNumber: Number(line),
    columnNumber: Number(column),
    message,
  }));
}

function decodePath(encodedPath: string): string {
  try {
    return decodeURIComponent(encodedPath);
  } catch {
    // The app's own output can hold a % that starts no escape.
    return encodedPath;
  }
}

function getPackagePath(reference: string, { name, directory }: DartPackage): string | null {
  const path = decodePath(reference.replace(`package:${name}/`, 'lib/').replace('file://', ''));
  const relativePath = isAbsolute(path) ? relative(directory, path) : normalize(path);
  // `lib/_engine/` is how Web stack traces name the engine's own files.
  return /^(package:|\.\.\/|\.dart_tool\/|lib\/_engine\/)/.test(relativePath) ? null : relativePath;
}

/** The distinct lines of `dartPackage` that `text` refers to, in order of appearance. */
export function findSourceLocations(text: string, dartPackage: DartPackage): SourceLocation[] {
  const locations = new Map<string, SourceLocation>();
  for (const [, reference = '', line, column] of text.matchAll(LOCATION_PATTERN)) {
    const path = getPackagePath(reference, dartPackage);
    if (path === null) continue;
    const location = { path, lineNumber: Number(line), columnNumber: Number(column) };
    locations.set(formatLocation(location), location);
  }
  return [...locations.values()];
}
