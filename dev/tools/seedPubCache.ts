import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** The hosted packages that a new project depends on. The payload bundles the real ones. */
export const SEEDED_PACKAGES = [
  { name: 'cupertino_icons', version: '1.0.8', files: { 'lib/cupertino_icons.dart': 'library;\n' } },
  {
    name: 'flutter_lints',
    version: '6.0.0',
    files: { 'lib/flutter.yaml': 'linter:\n  rules:\n    - avoid_print\n' },
  },
];

/** Lets `flutter create --offline` resolve. Pub names a loopback registry's directory `localhost%58<port>`. */
export async function seedPubCache(pubCacheDirectory: string, registryUrl: string): Promise<void> {
  const hostDirectory = join(pubCacheDirectory, 'hosted', `localhost%58${new URL(registryUrl).port}`);
  for (const { name, version, files } of SEEDED_PACKAGES) {
    const pubspec = `name: ${name}\nversion: ${version}\nenvironment:\n  sdk: ^3.0.0\n`;
    for (const [relativePath, text] of Object.entries({ ...files, 'pubspec.yaml': pubspec })) {
      const path = join(hostDirectory, `${name}-${version}`, relativePath);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, text);
    }
  }
}
