import { basename, dirname, extname, join } from 'pathe';

import type { FileSystem } from '@/platform/fileSystem';

import { pathExists } from '../core/files';

export const REGULAR_FONT_WEIGHT = 400;
const NON_ASSET_PATTERN =
  /^(android|ios|linux|macos|web|windows|test|integration_test)\/|(^|\/)\.|\.(dart|iml)$|^(pubspec.*\.(yaml|lock)|analysis_options\.yaml|README\.md)$/;
const VARIANT_DIRECTORY_PATTERN = /^\d+(\.\d*)?x$/;
const FONT_FILE_PATTERN = /\.(ttf|otf|ttc)$/i;
/** A name that contains another, such as `extrabold`, comes first. */
const WEIGHTS_BY_NAME = {
  extralight: 200,
  semibold: 600,
  extrabold: 800,
  thin: 100,
  light: 300,
  medium: 500,
  bold: 700,
  black: 900,
};

/**
 * The files that could be assets, and their directories with a trailing slash, sorted.
 * `filePaths` are relative to the app's directory. Flutter finds resolution variants by itself.
 */
export function listAssetCandidates(filePaths: string[]): string[] {
  const files = filePaths
    .filter((path) => !NON_ASSET_PATTERN.test(path))
    .map((path) =>
      VARIANT_DIRECTORY_PATTERN.test(basename(dirname(path))) ? join(path, '../..', basename(path)) : path,
    );
  const directories = files.filter((path) => path.includes('/')).map((path) => `${dirname(path)}/`);
  return [...new Set([...directories, ...files])].sort();
}

export function listFontCandidates(filePaths: string[]): string[] {
  return filePaths.filter((path) => FONT_FILE_PATTERN.test(path) && !NON_ASSET_PATTERN.test(path));
}

/** Reads a file name such as `Inter-BoldItalic.ttf`. */
export function guessFont(asset: string): { family: string; weight: number; isItalic: boolean } {
  const [family = '', ...styleParts] = basename(asset, extname(asset)).split('-');
  const styleName = styleParts.join('').toLowerCase();
  const weight = Object.entries(WEIGHTS_BY_NAME).find(([name]) => styleName.includes(name))?.[1];
  return { family, weight: weight ?? REGULAR_FONT_WEIGHT, isItalic: styleName.includes('italic') };
}

/** The entries of `assetPaths` for which a build would find no file or directory. */
export async function findMissingAssets(
  fileSystem: FileSystem,
  appDirectory: string,
  assetPaths: string[],
): Promise<string[]> {
  // A `packages/` path names a file in a dependency.
  const ownPaths = assetPaths.filter((path) => !path.startsWith('packages/'));
  const results = await Promise.all(ownPaths.map((path) => assetExists(fileSystem, appDirectory, path)));
  return ownPaths.filter((_, index) => !results[index]);
}

async function assetExists(
  fileSystem: FileSystem,
  appDirectory: string,
  assetPath: string,
): Promise<boolean> {
  const path = join(appDirectory, assetPath.replace(/\/$/, ''));
  const kind = (await fileSystem.getStat(path))?.kind;
  if (assetPath.endsWith('/')) return kind !== undefined && kind !== 'file';
  if (kind !== undefined) return kind !== 'directory';

  // An image may exist only as a resolution variant, such as `2.0x/logo.png`.
  const directory = dirname(path);
  if ((await fileSystem.getStat(directory))?.kind !== 'directory') return false;
  const variants = (await fileSystem.listDirectory(directory))
    .filter(({ name }) => VARIANT_DIRECTORY_PATTERN.test(name))
    .map(({ name }) => pathExists(fileSystem, join(directory, name, basename(path))));
  return (await Promise.all(variants)).includes(true);
}
