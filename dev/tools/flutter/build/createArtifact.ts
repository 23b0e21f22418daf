import { zipSync } from 'fflate';

export interface ArtifactShape {
  format: 'apk' | 'aab';
  mode: 'debug' | 'profile' | 'release';
  dartBytes: number;
  assetBytes: number;
  hasManifest: boolean;
}

/** A real zip with the entry layout and the typical sizes of a Flutter app. Its entries hold zeros. */
export function createArtifact({
  format,
  mode,
  dartBytes,
  assetBytes,
  hasManifest,
}: ArtifactShape): Uint8Array {
  const isBundle = format === 'aab';
  const dartEntryName =
    mode === 'debug' ? 'assets/flutter_assets/kernel_blob.bin' : 'lib/arm64-v8a/libapp.so';
  const moduleEntrySizes = {
    ...(hasManifest && { [isBundle ? 'manifest/AndroidManifest.xml' : 'AndroidManifest.xml']: 6_400 }),
    [isBundle ? 'dex/classes.dex' : 'classes.dex']: 880_000,
    [isBundle ? 'resources.pb' : 'resources.arsc']: 96_000,
    'res/mipmap-xxhdpi/ic_launcher.png': 1_000,
    'lib/arm64-v8a/libflutter.so': 10_600_000,
    [dartEntryName]: dartBytes,
    'assets/flutter_assets/fonts/MaterialIcons-Regular.otf': assetBytes,
  };
  const entries = Object.entries(moduleEntrySizes).map(
    ([name, sizeBytes]) => [isBundle ? `base/${name}` : name, new Uint8Array(sizeBytes)] as const,
  );
  if (isBundle) entries.push(['BundleConfig.pb', new Uint8Array(600)]);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}
