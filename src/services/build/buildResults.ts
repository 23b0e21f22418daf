export const STAGE_NAMES = ['check', 'packages', 'compile', 'sign', 'verify'] as const;
export type StageName = (typeof STAGE_NAMES)[number];

export interface StageResult {
  name: StageName;
  durationMs: number;
  /** `skipped` means that there was nothing to do. */
  status: 'done' | 'skipped' | 'stopped';
}

export const SIZE_CATEGORIES = ['engine', 'dart', 'assets', 'android', 'nativeLibraries', 'other'] as const;
export type SizeCategory = (typeof SIZE_CATEGORIES)[number];
/** Compressed bytes by category. They add up to the size of the file. */
export type SizeBreakdown = Record<SizeCategory, number>;

export interface LogSummary {
  lineCount: number;
  warningCount: number;
  firstErrorLineIndex: number | null;
}
