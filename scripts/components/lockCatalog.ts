import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gunzipSync } from 'node:zlib';

import { unzipSync } from 'fflate';
import { z } from 'zod';

import type {
  ArchiveComponent,
  Component,
  PackagesComponent,
  PinnedPackage,
} from '../../src/services/toolchainComponents/catalog';
import { createPubspec, readPinnedPackages } from '../../src/services/toolchainComponents/pubProject';

const listingSchema = z.object({
  versions: z.array(z.object({ version: z.string(), archive_url: z.url() })),
});

interface LockOptions {
  registryUrl: string;
  /** An empty directory, in which `flutter pub get` runs. */
  workingDirectory: string;
  /** Its PATH leads to the `flutter` of the payload's version. */
  environment: NodeJS.ProcessEnv;
}

/** Downloads every component and returns the catalog with the sizes and checksums that it measured. */
export async function lockCatalog(catalog: Component[], options: LockOptions): Promise<Component[]> {
  const lockedCatalog: Component[] = [];
  for (const component of catalog) {
    lockedCatalog.push(
      component.kind === 'archive' ? await lockArchive(component) : await lockPackages(component, options),
    );
  }
  return lockedCatalog;
}

async function lockArchive(component: ArchiveComponent): Promise<ArchiveComponent> {
  const bytes = await downloadBytes(component.url);
  let unpackedBytes = 0;
  // The filter sees each entry's size, and rejecting the entry skips its decompression.
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unpackedBytes += originalSize;
      return false;
    },
  });
  return { ...component, lock: { sizeBytes: bytes.length, unpackedBytes, sha256: computeSha256(bytes) } };
}

async function lockPackages(component: PackagesComponent, options: LockOptions): Promise<PackagesComponent> {
  const packages = await resolvePackages(component.dependencies, options);
  const lock = { sizeBytes: 0, unpackedBytes: 0, packages };
  for (const pinnedPackage of packages) {
    const bytes = await downloadPackage(pinnedPackage, options.registryUrl);
    lock.sizeBytes += bytes.length;
    lock.unpackedBytes += gunzipSync(bytes).length;
  }
  return { ...component, lock };
}

async function resolvePackages(dependencies: Record<string, string>, options: LockOptions) {
  const { workingDirectory, registryUrl, environment } = options;
  await writeFile(join(workingDirectory, 'pubspec.yaml'), createPubspec(dependencies));
  await promisify(execFile)('flutter', ['--no-version-check', '--suppress-analytics', 'pub', 'get'], {
    cwd: workingDirectory,
    env: { ...environment, PUB_HOSTED_URL: registryUrl, BOT: 'false' },
  });
  return readPinnedPackages(await readFile(join(workingDirectory, 'pubspec.lock'), 'utf8'));
}

async function downloadPackage(
  { name, version, sha256 }: PinnedPackage,
  registryUrl: string,
): Promise<Buffer> {
  const listingJson = (await downloadBytes(`${registryUrl}/api/packages/${name}`)).toString();
  const release = listingSchema
    .parse(JSON.parse(listingJson))
    .versions.find((other) => other.version === version);
  if (!release) throw new Error(`${registryUrl} does not list ${name} ${version}`);
  const bytes = await downloadBytes(release.archive_url);
  if (computeSha256(bytes) !== sha256)
    throw new Error(`${release.archive_url} does not have SHA-256 ${sha256}`);
  return bytes;
}

async function downloadBytes(url: string): Promise<Buffer> {
  try {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (error) {
    throw new Error(`Cannot download ${url}: ${(error as Error).message}`, { cause: error });
  }
}

function computeSha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}
