import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

import componentCatalog from '../../../assets/components.json';
import { nativeModules } from '../../../modules/toolchain';
import { applicationId } from '../payloadLayout';
import type { Platform } from '../Platform';
import { createAppLifecycle } from './createAppLifecycle';
import { createArchiver } from './createArchiver';
import { createDownloader } from './createDownloader';
import { createFileHandoff } from './createFileHandoff';
import { createBundledAssets, createFileSystem } from './createFileSystem';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotifications } from './createNotifications';
import { createPreviewEngine } from './createPreviewEngine';
import { createSystemShell } from './createSystemShell';
import { createToolchain } from './createToolchain';
import { createForegroundService } from './foregroundService';
import { loopbackSockets } from './loopbackSockets';
import { randomSource } from './randomSource';
import { openSqlDatabase, preferenceStore, secretStore } from './storage';

export async function createAndroidPlatform(): Promise<Platform> {
  const { engine, files, handoff, system } = nativeModules;
  const fileSystem = createFileSystem(files);
  const sqlDatabase = await openSqlDatabase();
  return {
    config: {
      appVersion: Constants.expoConfig?.version ?? '',
      systemLanguages: getLocales().flatMap((locale) => locale.languageCode ?? []),
      dataDirectory: files.dataDirectory,
      cacheDirectory: files.cacheDirectory,
      registryUrl: 'https://pub.dev',
      componentCatalog,
    },
    toolchain: createToolchain(nativeModules),
    fileSystem,
    bundledAssets: createBundledAssets(files),
    archiver: createArchiver(fileSystem),
    sqlDatabase,
    preferenceStore,
    secretStore,
    networkMonitor: createNetworkMonitor(),
    downloader: createDownloader(fileSystem),
    loopbackSockets,
    fileHandoff: createFileHandoff(handoff, fileSystem),
    notifications: createNotifications(),
    foregroundService: createForegroundService(system),
    appLifecycle: createAppLifecycle(system),
    systemShell: createSystemShell(applicationId),
    random: randomSource,
    previewEngine: createPreviewEngine(engine),
  };
}
