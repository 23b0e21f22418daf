import { cpSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

import { bundledAssetDirectory, getBundledAssetPath } from '../src/platform/android/bundledAssetPath';

/** Copies `plugins/overlay/` over the Android project, and `assets/bundled/` into the APK's assets. */
export const withBundledFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      cpSync(path.join(projectRoot, 'plugins/overlay'), platformProjectRoot, { recursive: true });

      const assetsDirectory = path.join(platformProjectRoot, 'app/src/main/assets');
      rmSync(path.join(assetsDirectory, bundledAssetDirectory), { recursive: true, force: true });
      for (const { sourcePath, relativePath } of listBundledFiles(projectRoot)) {
        cpSync(sourcePath, path.join(assetsDirectory, getBundledAssetPath(relativePath)));
      }
      return modConfig;
    },
  ]);

export function listBundledFiles(projectRoot: string): { sourcePath: string; relativePath: string }[] {
  const directory = path.join(projectRoot, 'assets/bundled');
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((file) => ({ sourcePath: path.join(directory, file), relativePath: file.split(path.sep).join('/') }))
    .filter(({ sourcePath }) => statSync(sourcePath).isFile());
}
