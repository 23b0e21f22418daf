import { parse, stringify } from 'yaml';
import { z } from 'zod';

import type { PinnedPackage } from './catalog';

const lockFileSchema = z.object({
  packages: z.record(z.string(), z.looseObject({ source: z.string(), version: z.string() })),
});
const hostedDescriptionSchema = z.object({ sha256: z.string() });

/** The pubspec of a temporary app, in which `flutter pub get` fetches `dependencies` into the pub cache. */
export function createPubspec(dependencies: Record<string, string>): string {
  const sdkPackage = { sdk: 'flutter' };
  return stringify(
    {
      name: 'pipit_component',
      environment: { sdk: '^3.0.0' },
      // The SDK's packages pin some versions, so resolving without them could select ones that no app can use.
      dependencies: { flutter: sdkPackage, flutter_test: sdkPackage, ...dependencies },
    },
    { aliasDuplicateObjects: false },
  );
}

export function readPinnedPackages(lockFileText: string): PinnedPackage[] {
  return Object.entries(lockFileSchema.parse(parse(lockFileText)).packages)
    .filter(([, { source }]) => source === 'hosted')
    .map(([name, { version, description }]) => ({
      name,
      version,
      sha256: hostedDescriptionSchema.parse(description).sha256,
    }));
}
