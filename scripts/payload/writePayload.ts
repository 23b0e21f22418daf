import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, type Stats } from 'node:fs';
import { mkdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import * as tar from 'tar';

import {
  flutterEngineHash,
  manifestAssetPath,
  partExtension,
  payloadAssetDirectory,
  payloadSections,
  type PayloadManifest,
} from '../../src/platform/payloadLayout';
import { describePayload } from './describePayload';
import { validatePreparedDirectory } from './validatePreparedDirectory';

interface PackOptions {
  preparedDirectory: string;
  outputDirectory: string;
  maxPartBytes?: number;
}

type PackedSection = PayloadManifest['sections'][number];

const defaultMaxPartBytes = 256_000_000;
const allSectionRoots = payloadSections.flatMap((section) => section.roots);

/** Leaves the previous output alone when the prepared directory is invalid. Writes the manifest last. */
export async function writePayload(options: PackOptions): Promise<PayloadManifest> {
  const description = describeValidPayload(options.preparedDirectory);

  const assetDirectory = path.join(options.outputDirectory, payloadAssetDirectory);
  await rm(assetDirectory, { recursive: true, force: true });
  await mkdir(assetDirectory, { recursive: true });

  const sections: PackedSection[] = [];
  let unpackedBytes = 0;
  for (const { name, roots } of payloadSections) {
    const archivePath = path.join(assetDirectory, `${name}.tmp`);
    unpackedBytes += createArchive(options.preparedDirectory, roots, archivePath);
    sections.push({ name, parts: await splitArchive(archivePath, name, options) });
    await rm(archivePath);
  }

  const payloadId = createHash('sha256').update(JSON.stringify(sections)).digest('hex');
  const manifest = { payloadId, unpackedBytes, ...description, sections };
  await writeFile(path.join(options.outputDirectory, manifestAssetPath), JSON.stringify(manifest, null, 2));
  return manifest;
}

function describeValidPayload(preparedDirectory: string) {
  const problems = validatePreparedDirectory(preparedDirectory);
  if (problems.length > 0) {
    throw new Error(
      [`${preparedDirectory} does not follow docs/toolchain-payload.md:`, ...problems].join('\n  '),
    );
  }
  const description = describePayload(preparedDirectory);
  if (description.flutterEngineHash !== flutterEngineHash) {
    throw new Error(
      `The Flutter SDK has engine ${description.flutterEngineHash}, but flutterEngineHash in src/platform/payloadLayout.ts is ${flutterEngineHash}`,
    );
  }
  return description;
}

/** Returns the total size of the archived files. */
function createArchive(preparedDirectory: string, roots: string[], archivePath: string): number {
  let contentBytes = 0;
  const includeEntry = (entryPath: string, entry: Stats | tar.ReadEntry) => {
    if (allSectionRoots.includes(entryPath) && !roots.includes(entryPath)) return false;
    if ('isFile' in entry && entry.isFile()) contentBytes += entry.size;
    return true;
  };
  tar.create(
    {
      file: archivePath,
      cwd: preparedDirectory,
      filter: includeEntry,
      gzip: true,
      portable: true,
      sync: true,
    },
    roots,
  );
  return contentBytes;
}

async function splitArchive(
  archivePath: string,
  sectionName: string,
  { outputDirectory, maxPartBytes = defaultMaxPartBytes }: PackOptions,
): Promise<PackedSection['parts']> {
  const archiveBytes = (await stat(archivePath)).size;
  const parts: PackedSection['parts'] = [];
  for (let start = 0; start < archiveBytes; start += maxPartBytes) {
    const assetPath = `${payloadAssetDirectory}/${sectionName}-${parts.length}.${partExtension}`;
    const sizeBytes = Math.min(maxPartBytes, archiveBytes - start);
    const hash = createHash('sha256');
    const source = createReadStream(archivePath, { start, end: start + sizeBytes - 1 });
    source.on('data', (chunk) => hash.update(chunk));
    await pipeline(source, createWriteStream(path.join(outputDirectory, assetPath)));
    parts.push({ assetPath, sizeBytes, sha256: hash.digest('hex') });
  }
  return parts;
}
