import { join } from 'pathe';
import { z } from 'zod';

import { getErrorText } from '../core/AppError';
import { readTextIfExists } from '../core/files';
import type { AppVersion } from '../pubspec/versions';
import { getSizeBreakdown, hasManifest, listZipEntries } from './artifactContents';
import type { BuildContext } from './BuildContext';
import { BuildFailedError } from './BuildFailure';
import { type BuildRow, formatVersion } from './BuildRecord';
import { OUTPUTS_DIRECTORY } from './compileArtifact';

const outputMetadataSchema = z.object({
  elements: z.array(z.object({ versionName: z.string(), versionCode: z.number() })),
});

type ArtifactFacts = Pick<BuildRow, 'sizeBytes' | 'sizeBreakdown' | 'keySha256' | 'gradleVersionOverride'>;

/** Requires an Android manifest and exactly one signer, the expected one. */
export async function verifyArtifact(context: BuildContext, artifactPath: string): Promise<ArtifactFacts> {
  const { platform, signing, record, log, signal } = context;
  const sizeBytes = await platform.fileSystem.getTotalSize(artifactPath);
  const entries = await listZipEntries(platform.fileSystem, artifactPath, sizeBytes);
  if (!hasManifest(entries, record.format))
    throw new BuildFailedError({ kind: 'invalidOutput', problem: 'noManifest' });

  const { sha256 } = await (record.signingKeyId === null
    ? signing.getDebugKey()
    : signing.getKey(record.signingKeyId));
  const signers = await signing.listSigners(artifactPath, record.format, signal);
  for (const signer of signers) log.writeLine(`Signer SHA-256: ${signer}`);
  if (signers.length !== 1 || signers[0] !== sha256) {
    throw new BuildFailedError({ kind: 'invalidOutput', problem: 'wrongSigner' });
  }

  const gradleVersion = await readGradleVersion(context);
  const isOverridden = gradleVersion !== null && formatVersion(gradleVersion) !== formatVersion(record);
  return {
    sizeBytes,
    sizeBreakdown: getSizeBreakdown(entries, sizeBytes),
    keySha256: sha256,
    gradleVersionOverride: isOverridden ? gradleVersion : null,
  };
}

/** Gradle writes this file beside an APK only. The artifact is valid without it. */
async function readGradleVersion({
  platform,
  project,
  record,
  log,
}: BuildContext): Promise<AppVersion | null> {
  const variantDirectory = join(
    project.appDirectory,
    OUTPUTS_DIRECTORY,
    'apk',
    record.flavor ?? '',
    record.mode,
  );
  const json = await readTextIfExists(platform.fileSystem, join(variantDirectory, 'output-metadata.json'));
  if (json === null) return null;
  try {
    return outputMetadataSchema.parse(JSON.parse(json)).elements[0] ?? null;
  } catch (error) {
    log.writeLine(`Warning: output-metadata.json is unreadable: ${getErrorText(error)}`);
    return null;
  }
}
