const BYTES_PER_GIB = 2 ** 30;
const NOMINAL_SIZES_GB = [1, 2, 3, 4, 6, 8, 12, 16, 24, 32];

/** The size on the box. The kernel reports less, because firmware reserves part of the memory. */
export function getNominalMemoryGb(totalMemoryBytes: number): number {
  const reportedGb = totalMemoryBytes / BYTES_PER_GIB;
  return NOMINAL_SIZES_GB.find((sizeGb) => sizeGb >= reportedGb) ?? Math.ceil(reportedGb);
}
