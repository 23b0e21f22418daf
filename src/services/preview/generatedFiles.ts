import { join, normalize } from 'pathe';

import type { Platform } from '@/platform/Platform';

import { pathExists } from '../core/files';
import type { DartPackage } from './sourceLocations';

// Paths relative to the app directory. Git ignores `.dart_tool`, and flutter's Web server serves it.
const GENERATED_DIRECTORY = '.dart_tool/pipit';
export const ENTRYPOINT_PATH = `${GENERATED_DIRECTORY}/main.dart`;
export const WEB_PAGE_PATH = `${GENERATED_DIRECTORY}/index.html`;
export const BUNDLE_DIRECTORY = `${GENERATED_DIRECTORY}/bundle`;

export const CUSTOM_DEVICE_ID = 'pipit-preview';

/** A file under lib/ is imported as `package:`, or its libraries would be loaded twice. */
function getEntryUri(packageName: string, entryFile: string): string {
  const path = encodeURI(normalize(entryFile)).replaceAll("'", '%27').replaceAll('$', '%24');
  return path.startsWith('lib/') ? `package:${packageName}/${path.slice('lib/'.length)}` : `../../${path}`;
}

export async function writeEntrypoint(
  { fileSystem, bundledAssets }: Platform,
  { name, directory }: DartPackage,
  entryFile: string,
): Promise<void> {
  for (const fileName of ['main.dart', 'widget_collector.dart']) {
    const template = await bundledAssets.readText(`preview/${fileName}`);
    const source = template.replace('{{entryUri}}', getEntryUri(name, entryFile));
    await fileSystem.writeText(join(directory, GENERATED_DIRECTORY, fileName), source);
  }
}

/** Writes the page that opens the app, and copies the fonts that it names from the SDK and from Android. */
export async function writeWebPage({ fileSystem, bundledAssets, toolchain }: Platform, appDirectory: string) {
  await fileSystem.writeText(
    join(appDirectory, WEB_PAGE_PATH),
    await bundledAssets.readText('preview/index.html'),
  );

  const fontsDirectory = join(appDirectory, GENERATED_DIRECTORY, 'fonts');
  const fontSources = {
    'roboto.ttf': join(toolchain.layout.flutterRoot, 'bin/cache/artifacts/material_fonts/Roboto-Regular.ttf'),
    'cjk.ttc': '/system/fonts/NotoSansCJK-Regular.ttc',
    'emoji.ttf': '/system/fonts/NotoColorEmoji.ttf',
    'symbols.ttf': '/system/fonts/NotoSansSymbols-Regular-Subsetted.ttf',
  };
  await fileSystem.remove(fontsDirectory);
  for (const [fileName, sourcePath] of Object.entries(fontSources)) {
    if (await pathExists(fileSystem, sourcePath))
      await fileSystem.copy(sourcePath, join(fontsDirectory, fileName));
  }
}

/** `flutter attach` needs a listed device. This one's commands do nothing, because Pipit starts the engine. */
export async function writeCustomDevice({ fileSystem, toolchain }: Platform): Promise<void> {
  const command = ['true'];
  const device = {
    id: CUSTOM_DEVICE_ID,
    label: 'Pipit',
    sdkNameAndVersion: 'Pipit preview',
    platform: 'linux-arm64',
    enabled: true,
    ping: command,
    install: command,
    uninstall: command,
    runDebug: command,
  };
  // flutter reads this file on every operating system, and ~/.config/flutter only on Linux and macOS.
  const path = join(toolchain.layout.homeDirectory, '.flutter_custom_devices.json');
  await fileSystem.writeText(path, JSON.stringify({ 'custom-devices': [device] }));
}
