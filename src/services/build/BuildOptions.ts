import { z } from 'zod';

export const BUILD_MODES = ['debug', 'profile', 'release'] as const;
export const BUILD_FORMATS = ['apk', 'aab'] as const;
export const DEFAULT_ENTRY_FILE = 'lib/main.dart';

export const flavorSchema = z.string().regex(/^[A-Za-z][\w-]*$/);
/** `NAME=value`, on one line. */
export const dartDefineSchema = z.string().regex(/^[A-Za-z_][\w.-]*=.*$/);

export interface BuildOptions {
  mode: (typeof BUILD_MODES)[number];
  format: (typeof BUILD_FORMATS)[number];
  /** Null selects the device's debug key. */
  signingKeyId: string | null;
  flavor: string | null;
  /** Relative to the app directory. */
  entryFile: string;
  dartDefines: string[];
  /** Gradle's heap limit. Null derives it from the device's memory. */
  heapMb: number | null;
}

export function splitDartDefine(dartDefine: string): { name: string; value: string } {
  const separatorIndex = dartDefine.indexOf('=');
  return { name: dartDefine.slice(0, separatorIndex), value: dartDefine.slice(separatorIndex + 1) };
}
