import type { Archiver, BundledAssets, FileSystem } from './fileSystem';
import type { FileHandoff } from './handoff';
import type { Downloader, LoopbackSockets, NetworkMonitor } from './network';
import type { PreviewEngine } from './preview';
import type { KeyValueStore, SqlDatabase } from './storage';
import type { AppLifecycle, ForegroundService, Notifications, RandomSource, SystemShell } from './system';
import type { Toolchain } from './toolchain';

export interface PlatformConfig {
  appVersion: string;
  /** Language codes in the user's order of preference, such as `ja`. */
  systemLanguages: string[];
  /** Canonical path of the app's private files. */
  dataDirectory: string;
  /** Canonical path of files that Android may delete. */
  cacheDirectory: string;
  /** The Dart package registry, without a trailing slash. */
  registryUrl: string;
  /** In the format of `assets/components.json`; the components service validates it. */
  componentCatalog: unknown;
}

/** Everything that the services need from the device. Each entry point builds one. */
export interface Platform {
  config: PlatformConfig;
  toolchain: Toolchain;
  fileSystem: FileSystem;
  bundledAssets: BundledAssets;
  archiver: Archiver;
  sqlDatabase: SqlDatabase;
  preferenceStore: KeyValueStore;
  secretStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  downloader: Downloader;
  loopbackSockets: LoopbackSockets;
  fileHandoff: FileHandoff;
  notifications: Notifications;
  foregroundService: ForegroundService;
  appLifecycle: AppLifecycle;
  systemShell: SystemShell;
  random: RandomSource;
  previewEngine: PreviewEngine;
}
