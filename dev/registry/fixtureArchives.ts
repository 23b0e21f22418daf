import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { Header } from 'tar';

import { type FixturePackage, getFixtureFiles } from './fixturePackages';

const TAR_BLOCK_BYTES = 512;

interface FixtureArchive {
  bytes: Buffer;
  sha256: string;
}

const archives = new Map<string, FixtureArchive>();

/** Built on first use. The bytes are the same in every run, because lock files record their hash. */
export function getFixtureArchive(fixture: FixturePackage, version: string): FixtureArchive {
  const id = `${fixture.name}-${version}`;
  const archive = archives.get(id) ?? createArchive(getFixtureFiles(fixture, version));
  archives.set(id, archive);
  return archive;
}

function createArchive(files: Record<string, string>): FixtureArchive {
  const entries = Object.entries(files).flatMap(([path, text]) => {
    const size = Buffer.byteLength(text);
    const header = Buffer.alloc(TAR_BLOCK_BYTES);
    new Header({ path, size, type: 'File', mode: 0o644, mtime: new Date(0) }).encode(header);
    const body = Buffer.alloc(Math.ceil(size / TAR_BLOCK_BYTES) * TAR_BLOCK_BYTES);
    body.write(text);
    return [header, body];
  });
  const bytes = gzipSync(Buffer.concat([...entries, Buffer.alloc(2 * TAR_BLOCK_BYTES)]));
  return { bytes, sha256: createHash('sha256').update(bytes).digest('hex') };
}
