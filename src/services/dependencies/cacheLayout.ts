import { join } from 'pathe';

import type { Platform } from '@/platform/Platform';

import { pathExists } from '../core/files';
import type { LockedPackage } from './lockFile';

/** One version of a hosted package in the pub cache. */
export interface CacheEntry {
  /** The path under the cache's `hosted` directory, such as `pub.dev/http-1.6.0`. */
  cacheId: string;
  name: string;
  version: string;
}

const ENTRY_NAME_PATTERN = /^([\w.]+)-(\d+\.\d+\.\d+.*)$/;

/** The directory name that pub derives from a registry's URL. */
export function getHostDirectoryName(registryUrl: string): string {
  return registryUrl
    .replace(/^https?:\/\/(127\.0\.0\.1|\[::1\]|localhost)/, 'localhost')
    .replace(/^https:\/\//, '')
    .replace(/^pub\.dartlang\.org/, 'pub.dev')
    .replace(/[<>:"\\/?*%|]/g, (character) => `%${character.charCodeAt(0)}`);
}

export function getCacheId({ name, version, url }: LockedPackage): string {
  return `${getHostDirectoryName(url ?? '')}/${name}-${version}`;
}

export function getPackageDirectory({ toolchain }: Platform, cacheId: string): string {
  return join(toolchain.layout.pubCacheDirectory, 'hosted', cacheId);
}

export function getHashPath({ toolchain }: Platform, cacheId: string): string {
  return join(toolchain.layout.pubCacheDirectory, 'hosted-hashes', `${cacheId}.sha256`);
}

export async function listCacheEntries(platform: Platform): Promise<CacheEntry[]> {
  const { fileSystem } = platform;
  const hostedDirectory = getPackageDirectory(platform, '');
  if (!(await pathExists(fileSystem, hostedDirectory))) return [];
  const hosts = (await fileSystem.listDirectory(hostedDirectory)).filter(({ kind }) => kind === 'directory');
  const entriesByHost = await Promise.all(
    hosts.map(async ({ name: host }) =>
      (await fileSystem.listDirectory(join(hostedDirectory, host))).flatMap((entry) => {
        const [, name, version] = ENTRY_NAME_PATTERN.exec(entry.name) ?? [];
        return name && version ? [{ cacheId: `${host}/${entry.name}`, name, version }] : [];
      }),
    ),
  );
  return entriesByHost.flat();
}
