import type { FilesModule, PayloadModule } from '../../../modules/toolchain/nativeModules';
import {
  createInstallPlan,
  getInstallStatePaths,
  manifestAssetPath,
  payloadManifestSchema,
  type PayloadManifest,
} from '../payloadLayout';
import { isPlatformError, PlatformError } from '../PlatformError';
import type { PayloadStatus, UnpackProgress } from '../toolchain';
import { mapErrors } from './mapErrors';

export async function getPayloadStatus(files: FilesModule): Promise<PayloadStatus> {
  const { receiptPath, stagingDirectory } = getInstallStatePaths(files.dataDirectory);
  const [bundled, installed, stagingStat] = await Promise.all([
    readBundledManifest(files),
    readManifest(() => files.readText(receiptPath)),
    mapErrors(() => files.getStat(stagingDirectory)),
  ]);
  return { bundled, installed, wasInterrupted: stagingStat !== null };
}

export async function unpackPayload(
  files: FilesModule,
  payload: PayloadModule,
  onProgress: (progress: UnpackProgress) => void,
): Promise<void> {
  const manifest = await readBundledManifest(files);
  if (!manifest) throw new PlatformError('payloadMissing', `The APK has no valid ${manifestAssetPath}`);

  const subscription = payload.addListener('onInstallProgress', ({ sectionIndex, unpackedBytes }) => {
    const section = manifest.sections[sectionIndex];
    if (!section) return;
    onProgress({
      section: section.name,
      sectionIndex,
      sectionCount: manifest.sections.length,
      unpackedBytes,
      totalBytes: manifest.unpackedBytes,
    });
  });
  try {
    await mapErrors(() => payload.installPayload(createInstallPlan(files.dataDirectory, manifest)));
  } finally {
    subscription.remove();
  }
}

function readBundledManifest(files: FilesModule): Promise<PayloadManifest | null> {
  return readManifest(() => files.readAssetText(manifestAssetPath));
}

/** Null when the file is missing or has another format, as the receipt of an older app version may. */
async function readManifest(readText: () => Promise<string>): Promise<PayloadManifest | null> {
  try {
    return payloadManifestSchema.safeParse(JSON.parse(await mapErrors(readText))).data ?? null;
  } catch (error) {
    if (error instanceof SyntaxError || isPlatformError(error, 'notFound')) return null;
    throw error;
  }
}
