import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  flutterEngineHash,
  manifestAssetPath,
  payloadManifestSchema,
} from '../../src/platform/payloadLayout';

/** Returns one message for each reason why the packed payload in `outputDirectory` cannot ship. */
export function listPayloadProblems(outputDirectory: string): string[] {
  const manifestPath = path.join(outputDirectory, manifestAssetPath);
  if (!existsSync(manifestPath)) {
    return [
      'The toolchain payload is missing. Run `npm run payload:pack -- <directory>`; see docs/toolchain-payload.md.',
    ];
  }
  const manifest = payloadManifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8')));
  if (manifest.flutterEngineHash !== flutterEngineHash) {
    return [
      `The payload has engine ${manifest.flutterEngineHash}, expected ${flutterEngineHash}. Pack it again.`,
    ];
  }
  const getFileSize = (assetPath: string) =>
    statSync(path.join(outputDirectory, assetPath), { throwIfNoEntry: false })?.size;
  return manifest.sections
    .flatMap((section) => section.parts)
    .filter((part) => getFileSize(part.assetPath) !== part.sizeBytes)
    .map(
      (part) =>
        `The payload part ${part.assetPath} is missing or is not ${part.sizeBytes} bytes. Pack the payload again.`,
    );
}
