export const bundledAssetDirectory = 'bundled';

/**
 * Where the APK stores a file of `assets/bundled/`. The name is flat, prefixed and suffixed, because Android's
 * packaging drops names that start with `.` or `_` and treats some extensions specially.
 */
export function getBundledAssetPath(relativePath: string): string {
  return `${bundledAssetDirectory}/file-${encodeURIComponent(relativePath)}.txt`;
}
