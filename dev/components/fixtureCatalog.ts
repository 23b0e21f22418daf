import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { zipSync } from 'fflate';

import {
  type ArchiveComponent,
  type Component,
  type PackagesComponent,
  parseCatalog,
} from '@/services/toolchainComponents/catalog';

import shippedCatalog from '../../assets/components.json';
import { getFixtureArchive } from '../registry/fixtureArchives';
import { findFixturePackage } from '../registry/fixturePackages';

const FILE_BYTES = 1_200_000;

/** Each has the entry that the app uses of the real archive, filled with zeros. */
export const FIXTURE_ARCHIVES = {
  debugEngine: createArchive('lib/arm64-v8a/libflutter.so'),
  webPreview: createArchive('kernel/dart2js_platform.dill'),
};

/** The shipped catalog, pointed at the fixture servers and locked to what they serve. */
export function createFixtureCatalog(serverUrl: string): Component[] {
  const realFlutterRoot = process.env.PIPIT_FLUTTER_ROOT;
  return parseCatalog(shippedCatalog).map((component) => {
    if (realFlutterRoot && component.id !== 'debugEngine') return adaptToRealSdk(component, realFlutterRoot);
    return component.kind === 'archive' ? lockArchive(component, serverUrl) : lockPackages(component);
  });
}

/** Fixtures must not enter a real SDK or its pub cache. The SDK's own Web files count as installed. */
function adaptToRealSdk(component: Component, flutterRoot: string): Component {
  const version = readFileSync(join(flutterRoot, 'bin/cache/engine.stamp'), 'utf8').trim();
  return { ...component, version, lock: null };
}

function lockArchive(component: ArchiveComponent, serverUrl: string): ArchiveComponent {
  const { bytes, sha256 } = FIXTURE_ARCHIVES[component.id];
  const lock = { sha256, sizeBytes: bytes.length, unpackedBytes: FILE_BYTES };
  return { ...component, url: `${serverUrl}/${component.id}.zip`, lock };
}

/** Pins the direct dependencies only, because finding the others would run pub at every device start. */
function lockPackages(component: PackagesComponent): PackagesComponent {
  const archives = Object.keys(component.dependencies).map((name) => {
    const fixture = findFixturePackage(name);
    const version = Object.keys(fixture?.versions ?? {}).at(-1);
    if (!fixture || !version) throw new Error(`The fixture registry has no package named ${name}`);
    return { name, version, ...getFixtureArchive(fixture, version) };
  });
  const sizeBytes = archives.reduce((total, { bytes }) => total + bytes.length, 0);
  const packages = archives.map(({ name, version, sha256 }) => ({ name, version, sha256 }));
  return {
    ...component,
    dependencies: Object.fromEntries(packages.map(({ name, version }) => [name, version])),
    lock: { packages, sizeBytes, unpackedBytes: sizeBytes },
  };
}

/** The date is fixed so that the checksum is the same in every run, and a download resumes across a restart. */
function createArchive(entryPath: string): { bytes: Uint8Array; sha256: string } {
  const bytes = zipSync({ [entryPath]: new Uint8Array(FILE_BYTES) }, { level: 0, mtime: '2020-01-01' });
  return { bytes, sha256: createHash('sha256').update(bytes).digest('hex') };
}
