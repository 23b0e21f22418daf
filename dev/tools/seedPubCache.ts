import { join } from 'node:path';

import { getFixtureArchive } from '../registry/fixtureArchives';
import { findFixturePackage, getFixtureFiles } from '../registry/fixturePackages';
import { writeFileWithParents } from './writeFileWithParents';

/** The hosted packages that a new project depends on. The payload bundles the real ones. */
export const SEEDED_PACKAGES = [
  { name: 'cupertino_icons', version: '1.0.8' },
  { name: 'flutter_lints', version: '6.0.0' },
];

/** Puts fixture packages into the pub cache as a download would, so that pub resolves them offline. */
export async function seedPubCache(
  pubCacheDirectory: string,
  registryUrl: string,
  packages = SEEDED_PACKAGES,
): Promise<void> {
  // Pub's directory name for a loopback registry.
  const host = `localhost%58${new URL(registryUrl).port}`;
  for (const { name, version } of packages) {
    const fixture = findFixturePackage(name);
    if (!fixture) throw new Error(`No fixture package has name=${name}`);
    const id = `${name}-${version}`;
    const hashPath = join(pubCacheDirectory, 'hosted-hashes', host, `${id}.sha256`);
    await writeFileWithParents(hashPath, getFixtureArchive(fixture, version).sha256);
    for (const [relativePath, text] of Object.entries(getFixtureFiles(fixture, version))) {
      await writeFileWithParents(join(pubCacheDirectory, 'hosted', host, id, relativePath), text);
    }
  }
}
