import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import { withApplicationManifest } from './withApplicationManifest';
import { withBundledFiles } from './withBundledFiles';
import { withPreviewProcessGuard } from './withPreviewProcessGuard';
import { withToolchainGradle } from './withToolchainGradle';

/** What the Android project needs beyond the settings of app.json. */
export const withPipitAndroid: ConfigPlugin = (config) =>
  withPlugins(config, [
    withApplicationManifest,
    withBundledFiles,
    withPreviewProcessGuard,
    withToolchainGradle,
  ]);
