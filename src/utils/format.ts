// Decimal units, as Android's storage settings and the flutter tool use.
const KILOBYTE = 1e3;
const MEGABYTE = 1e6;
const GIGABYTE = 1e9;

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}

export function formatBytes(byteCount: number): string {
  if (byteCount >= GIGABYTE) return `${(byteCount / GIGABYTE).toFixed(1)} GB`;
  if (byteCount >= MEGABYTE) return formatMegabytes(byteCount);
  return `${Math.ceil(byteCount / KILOBYTE)} KB`;
}

/** Minutes and seconds, such as `1:05`. */
export function formatClock(durationMs: number): string {
  const secondCount = Math.floor(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
