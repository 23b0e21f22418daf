const PHASES = {
  'Counting objects': 'preparing',
  'Compressing objects': 'preparing',
  'Receiving objects': 'receiving',
  'Unpacking objects': 'receiving',
  'Writing objects': 'sending',
  'Resolving deltas': 'finishing',
  'Updating files': 'finishing',
} as const;

export const PROGRESS_LINE = new RegExp(`(${Object.keys(PHASES).join('|')}): +(\\d+)%`);

export interface TransferProgress {
  phase: 'connecting' | 'merging' | (typeof PHASES)[keyof typeof PHASES];
  /** From 0 to 1 within the phase. Null when Git reports none. */
  fraction: number | null;
}

/** The last progress report in a chunk of the stderr of `git … --progress`. */
export function parseProgress(chunk: string): TransferProgress | null {
  const [, title, percent] = [...chunk.matchAll(new RegExp(PROGRESS_LINE, 'g'))].at(-1) ?? [];
  if (title === undefined) return null;
  return { phase: PHASES[title as keyof typeof PHASES], fraction: Number(percent) / 100 };
}
