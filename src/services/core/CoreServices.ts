import type { i18n } from 'i18next';

import { createI18n } from '@/i18n/createI18n';
import type { Platform } from '@/platform/Platform';

import { type Database, openDatabase } from '../database/openDatabase';
import { ProcessRunner } from '../process/ProcessRunner';
import { SettingsService } from '../settings/SettingsService';
import { AppEvents } from './AppEvents';
import { BackgroundWork } from './BackgroundWork';
import { type AppDirectories, getAppDirectories } from './directories';
import { NetworkStatus } from './NetworkStatus';

/** What every domain service may use. */
export interface CoreServices {
  platform: Platform;
  directories: AppDirectories;
  database: Database;
  processes: ProcessRunner;
  events: AppEvents;
  network: NetworkStatus;
  backgroundWork: BackgroundWork;
  settings: SettingsService;
  /** Services translate only text that leaves the app's screens: notifications, logs and prompts. */
  i18n: i18n;
}

export async function createCoreServices(platform: Platform): Promise<CoreServices> {
  const directories = getAppDirectories(platform.config);
  const network = new NetworkStatus();
  const settings = new SettingsService(platform);
  const [database] = await Promise.all([
    openDatabase(platform.sqlDatabase),
    network.initialize(platform.networkMonitor),
    settings.initialize(),
    platform.fileSystem.remove(directories.staging),
  ]);

  const i18n = createI18n(settings.getLanguage());
  settings.store.subscribe(() => {
    if (i18n.language !== settings.getLanguage()) void i18n.changeLanguage(settings.getLanguage());
  });

  return {
    platform,
    directories,
    database,
    processes: new ProcessRunner(platform.toolchain, network),
    events: new AppEvents(),
    network,
    backgroundWork: new BackgroundWork(platform.foregroundService),
    settings,
    i18n,
  };
}
