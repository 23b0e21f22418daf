import type { FileSystem } from '@/platform/fileSystem';

import type { BuildOptions } from './BuildOptions';
import type { SizeBreakdown, SizeCategory } from './buildResults';

interface ZipEntry {
  name: string;
  compressedBytes: number;
}

// Offsets and signatures are from sections 4.3.12 and 4.3.16 of PKWARE's APPNOTE.TXT.
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_BYTES = 46;

const MANIFEST_NAMES = { apk: 'AndroidManifest.xml', aab: 'base/manifest/AndroidManifest.xml' };

const CATEGORY_PATTERNS: [SizeCategory, RegExp][] = [
  ['other', /^(?:BUNDLE-METADATA|META-INF)\//],
  ['engine', /\/(?:libflutter|libVkLayer_\w+)\.so$/],
  ['dart', /\/(?:libapp\.so|kernel_blob\.bin|(?:vm|isolate)_snapshot_data)$/],
  ['assets', /^(?:\w+\/)?assets\//],
  ['nativeLibraries', /\.so$/],
  ['android', /^(?:\w+\/)?(?:res\/|resources\.|kotlin\/)|\.dex$|AndroidManifest\.xml$/],
];

/**
 * Reads only the central directory, because an artifact can be larger than the JavaScript heap.
 * A file that is not a zip has no entries.
 */
export async function listZipEntries(
  fileSystem: FileSystem,
  path: string,
  sizeBytes: number,
): Promise<ZipEntry[]> {
  const length = Math.min(sizeBytes, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const ending = toDataView(await fileSystem.readBytes(path, { offset: sizeBytes - length, length }));
  for (let index = ending.byteLength - END_RECORD_BYTES; index >= 0; index--) {
    if (ending.getUint32(index, true) !== END_RECORD_SIGNATURE) continue;
    const range = { length: ending.getUint32(index + 12, true), offset: ending.getUint32(index + 16, true) };
    if (range.offset + range.length <= sizeBytes)
      return parseDirectory(await fileSystem.readBytes(path, range));
  }
  return [];
}

function parseDirectory(bytes: Uint8Array): ZipEntry[] {
  const view = toDataView(bytes);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset + ENTRY_HEADER_BYTES <= bytes.length && view.getUint32(offset, true) === ENTRY_SIGNATURE) {
    const nameOffset = offset + ENTRY_HEADER_BYTES;
    const nameEnd = nameOffset + view.getUint16(offset + 28, true);
    const name = decoder.decode(bytes.subarray(nameOffset, nameEnd));
    entries.push({ name, compressedBytes: view.getUint32(offset + 20, true) });
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function hasManifest(entries: ZipEntry[], format: BuildOptions['format']): boolean {
  return entries.some(({ name }) => name === MANIFEST_NAMES[format]);
}

/** Headers, alignment and signatures count as `other`. */
export function getSizeBreakdown(entries: ZipEntry[], sizeBytes: number): SizeBreakdown {
  const breakdown = { engine: 0, dart: 0, assets: 0, android: 0, nativeLibraries: 0, other: sizeBytes };
  for (const { name, compressedBytes } of entries) {
    const category = CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'other';
    breakdown[category] += compressedBytes;
    breakdown.other -= compressedBytes;
  }
  return breakdown;
}
