import { join } from 'pathe';

import type { CoreServices } from '../core/CoreServices';
import { pathExists, readTextIfExists } from '../core/files';
import { listCacheEntries } from '../dependencies/cacheLayout';
import {
  type ArchiveComponent,
  type Component,
  type ComponentId,
  includesPackage,
  isLocked,
  listPinnedPackages,
  type Locked,
} from './catalog';

type PathSource = Pick<CoreServices, 'platform' | 'directories'>;

/** The Web SDK goes where the flutter tool looks for it. */
export function getContentDirectory({ platform, directories }: PathSource, componentId: ComponentId): string {
  return componentId === 'webPreview'
    ? join(platform.toolchain.layout.flutterRoot, 'bin/cache/flutter_web_sdk')
    : join(directories.components, componentId);
}

/** Holds the installed version, as the flutter tool's own stamps do. It is written after the content. */
export function getStampPath(source: PathSource, componentId: ComponentId): string {
  return `${getContentDirectory(source, componentId)}.stamp`;
}

export function getDownloadsDirectory({ directories }: PathSource): string {
  return join(directories.components, 'downloads');
}

/** Named by checksum, so that a download never resumes from the bytes of another version. */
export function getDownloadPath(source: PathSource, { lock }: Locked<ArchiveComponent>): string {
  return join(getDownloadsDirectory(source), `${lock.sha256}.zip`);
}

/** Null for a component that is not downloaded as one file. */
export function findDownloadPath(source: PathSource, component: Component): string | null {
  return isLocked(component) && component.kind === 'archive' ? getDownloadPath(source, component) : null;
}

export async function getDownloadedBytes(source: PathSource, component: Component): Promise<number> {
  const downloadPath = findDownloadPath(source, component);
  return downloadPath ? source.platform.fileSystem.getTotalSize(downloadPath) : 0;
}

/** Removes partial downloads of versions that the catalog no longer lists. */
export async function removeObsoleteDownloads(source: PathSource, catalog: Component[]): Promise<void> {
  const { fileSystem } = source.platform;
  const directory = getDownloadsDirectory(source);
  if (!(await pathExists(fileSystem, directory))) return;
  const currentPaths = catalog.map((component) => findDownloadPath(source, component));
  for (const { name } of await fileSystem.listDirectory(directory)) {
    if (!currentPaths.includes(join(directory, name))) await fileSystem.remove(join(directory, name));
  }
}

export async function isInstalledOnDisk(source: PathSource, component: Component): Promise<boolean> {
  const stamp = await readTextIfExists(source.platform.fileSystem, getStampPath(source, component.id));
  if (stamp?.trim() !== component.version) return false;
  if (component.kind === 'archive') return true;
  const cacheEntries = await listCacheEntries(source.platform);
  return listPinnedPackages(component).every((pinned) => includesPackage(cacheEntries, pinned));
}
