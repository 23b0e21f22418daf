import { join } from 'pathe';
import { createStore } from 'zustand/vanilla';

import { isCancellation } from '../core/cancellation';
import type { CoreServices } from '../core/CoreServices';
import { assertFreeSpace } from '../core/freeSpace';
import { createOfflineError } from '../core/NetworkStatus';
import type { PackageService } from '../dependencies/PackageService';
import { type Component, type ComponentId, isLocked, type LockedComponent, parseCatalog } from './catalog';
import { ComponentError } from './ComponentError';
import {
  findDownloadPath,
  getContentDirectory,
  getDownloadedBytes,
  getStampPath,
  isInstalledOnDisk,
  removeObsoleteDownloads,
} from './componentFiles';
import { installArchive } from './installArchive';
import { installPackages, removeUnusedPackages } from './componentPackages';

const READ_ONLY_MODE = 0o444;

export type ComponentState =
  /** `progress` is above 0 when part of the download is on disk, ready to resume. */
  | { status: 'absent'; progress: number }
  /** `progress` is null for packages, because pub reports none. */
  | { status: 'downloading'; progress: number | null }
  | { status: 'installed' }
  | { status: 'failed'; error: unknown };

/** The extra components: their catalog, their state, and installing and removing them. */
export class ComponentService {
  readonly catalog: Component[];
  readonly store = createStore<{ components: Partial<Record<ComponentId, ComponentState>> }>(() => ({
    components: {},
  }));
  private readonly installations = new Map<ComponentId, { result: Promise<void>; abort: () => void }>();

  constructor(private readonly dependencies: CoreServices & { packages: PackageService }) {
    this.catalog = parseCatalog(dependencies.platform.config.componentCatalog);
  }

  async initialize(): Promise<void> {
    this.dependencies.events.subscribe('dataChanged', async ({ scope }) => {
      if (scope === 'storage') await this.recheckInstalledComponents();
    });
    await Promise.all([
      removeObsoleteDownloads(this.dependencies, this.catalog),
      ...this.catalog.map((component) => this.readStateFromDisk(component)),
    ]);
  }

  isInstalled(componentId: ComponentId): boolean {
    return this.store.getState().components[componentId]?.status === 'installed';
  }

  /** Resolves when the component is installed. A second call joins the installation that is running. */
  async installComponent(componentId: ComponentId): Promise<void> {
    if (this.isInstalled(componentId)) return;
    let installation = this.installations.get(componentId);
    if (!installation) {
      const controller = new AbortController();
      const result = this.runInstallation(this.getComponent(componentId), controller.signal);
      installation = {
        result: result.finally(() => this.installations.delete(componentId)),
        abort: () => controller.abort(),
      };
      this.installations.set(componentId, installation);
    }
    await installation.result;
  }

  /** Keeps what was downloaded, so that the next installation resumes. */
  async cancelInstallation(componentId: ComponentId): Promise<void> {
    const installation = this.installations.get(componentId);
    installation?.abort();
    await Promise.allSettled([installation?.result]);
  }

  /** Removes an installed component, or the downloaded part of one. */
  async removeComponent(componentId: ComponentId): Promise<void> {
    const { platform, events, packages } = this.dependencies;
    const component = this.getComponent(componentId);
    await this.cancelInstallation(componentId);
    // This goes first because the pub cache refuses while a build reads it, and the component then stays whole.
    const keptComponents = this.listInstalledComponents().filter(({ id }) => id !== componentId);
    await removeUnusedPackages(packages.cache, component, keptComponents);
    await platform.fileSystem.remove(getStampPath(this.dependencies, componentId));
    this.setState(componentId, { status: 'absent', progress: 0 });
    await platform.fileSystem.remove(getContentDirectory(this.dependencies, componentId));
    const downloadPath = findDownloadPath(this.dependencies, component);
    if (downloadPath) await platform.fileSystem.remove(downloadPath);
    events.emit('dataChanged', { scope: 'storage' });
  }

  /** Path of the debug engine's libflutter.so. */
  getEngineLibraryPath(): string {
    return join(getContentDirectory(this.dependencies, 'debugEngine'), 'lib/arm64-v8a/libflutter.so');
  }

  /** A refusal by the first three checks leaves the state as it was. */
  private async runInstallation(component: Component, signal: AbortSignal): Promise<void> {
    const { platform, network, backgroundWork, events, i18n } = this.dependencies;
    const name = i18n.t(`settings:components.${component.id}.name`);
    if (!isLocked(component)) {
      throw new ComponentError('componentUnlocked', `Component ${component.id} has no checksum`, { name });
    }
    network.assertOnline(name);
    const { sizeBytes, unpackedBytes } = component.lock;
    const downloadedBytes = await getDownloadedBytes(this.dependencies, component);
    await assertFreeSpace(platform.fileSystem, sizeBytes - downloadedBytes + unpackedBytes);

    const progress = component.kind === 'archive' ? downloadedBytes / sizeBytes : null;
    this.setState(component.id, { status: 'downloading', progress });
    try {
      const title = i18n.t('settings:components.downloading', { name });
      await backgroundWork.runWithHold(title, () => this.installContent(component, signal));
      this.setState(component.id, { status: 'installed' });
    } catch (cause) {
      if (isCancellation(cause)) {
        await this.readStateFromDisk(component);
        throw cause;
      }
      const error = network.isOnline() ? cause : createOfflineError(name);
      this.setState(component.id, { status: 'failed', error });
      throw error;
    } finally {
      for (const scope of ['storage', 'packages'] as const) events.emit('dataChanged', { scope });
    }
  }

  private async installContent(component: LockedComponent, signal: AbortSignal): Promise<void> {
    const { fileSystem } = this.dependencies.platform;
    const stampPath = getStampPath(this.dependencies, component.id);
    await fileSystem.remove(stampPath);
    if (component.kind === 'archive') {
      const onProgress = (progress: number) => this.reportProgress(component.id, progress);
      await installArchive(this.dependencies, component, { signal, onProgress });
    } else {
      await installPackages(this.dependencies, component.lock.packages, signal);
    }
    // Android requires a library that is loaded at run time to be read-only.
    if (component.id === 'debugEngine') await fileSystem.setMode(this.getEngineLibraryPath(), READ_ONLY_MODE);
    await fileSystem.writeText(stampPath, component.version);
  }

  /** Publishes whole percents only, because a download reports every chunk. */
  private reportProgress(componentId: ComponentId, exactProgress: number): void {
    const state = this.store.getState().components[componentId];
    const progress = Math.floor(exactProgress * 100) / 100;
    if (state?.status === 'downloading' && state.progress !== progress) {
      this.setState(componentId, { status: 'downloading', progress });
    }
  }

  private async readStateFromDisk(component: Component): Promise<void> {
    if (await isInstalledOnDisk(this.dependencies, component)) {
      this.setState(component.id, { status: 'installed' });
      return;
    }
    const progress = component.lock
      ? (await getDownloadedBytes(this.dependencies, component)) / component.lock.sizeBytes
      : 0;
    this.setState(component.id, { status: 'absent', progress });
  }

  /** Setup replaces the Flutter SDK with the Web SDK in it, and the user can remove cached packages. */
  private async recheckInstalledComponents(): Promise<void> {
    for (const component of this.listInstalledComponents()) {
      if (await isInstalledOnDisk(this.dependencies, component)) continue;
      this.setState(component.id, { status: 'absent', progress: 0 });
    }
  }

  private listInstalledComponents(): Component[] {
    return this.catalog.filter(({ id }) => this.isInstalled(id));
  }

  private getComponent(componentId: ComponentId): Component {
    const component = this.catalog.find(({ id }) => id === componentId);
    if (!component) throw new Error(`The catalog has no component with id ${componentId}`);
    return component;
  }

  private setState(componentId: ComponentId, state: ComponentState): void {
    this.store.setState(({ components }) => ({ components: { ...components, [componentId]: state } }));
  }
}
