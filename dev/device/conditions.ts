import { z } from 'zod';

const GIB = 2 ** 30;

export const conditionsSchema = z.strictObject({
  isOnline: z.boolean(),
  supportedAbis: z.array(z.string()),
  totalMemoryBytes: z.number(),
  apiLevel: z.number(),
  isPrimaryUser: z.boolean(),
  systemLanguage: z.string(),
  freeBytes: z.number(),
  /** Makes the file system's writes fail with `diskFull`. */
  isDiskFull: z.boolean(),
  hasSystemFilesApp: z.boolean(),
  /** Labels of the other installed file managers. */
  fileManagers: z.array(z.string()),
  areNotificationsAllowed: z.boolean(),
  payload: z.enum(['valid', 'missing', 'corrupt']),
  unpackDurationMs: z.number(),
  registryMode: z.enum(['ok', 'timeout', 'serverError']),
  downloadMode: z.enum(['ok', 'slow', 'interrupted', 'corrupt']),
  /** The name of a failure for the stand-in `flutter build` to act out. */
  buildFailure: z.string().nullable(),
  buildDurationMs: z.number(),
  /** Extra log lines for the stand-in `flutter build` to print. */
  buildLogLineCount: z.number(),
});

/** The state of the simulated device. Stand-in executables read it from the file in PIPIT_CONDITIONS_PATH. */
export type DeviceConditions = z.infer<typeof conditionsSchema>;

export const DEFAULT_CONDITIONS: DeviceConditions = {
  isOnline: true,
  supportedAbis: ['arm64-v8a'],
  totalMemoryBytes: 7.4 * GIB,
  apiLevel: 35,
  isPrimaryUser: true,
  systemLanguage: 'en',
  freeBytes: 22_600_000_000,
  isDiskFull: false,
  hasSystemFilesApp: true,
  fileManagers: [],
  areNotificationsAllowed: true,
  payload: 'valid',
  unpackDurationMs: 0,
  registryMode: 'ok',
  downloadMode: 'ok',
  buildFailure: null,
  buildDurationMs: 0,
  buildLogLineCount: 0,
};
