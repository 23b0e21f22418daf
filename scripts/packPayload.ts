import path from 'node:path';

import { payloadOutputDirectory } from '../src/platform/payloadLayout';
import { writePayload } from './payload/writePayload';
import { projectRoot, runScript } from './runScript';

const bytesPerMb = 1_000_000;

runScript(async () => {
  const [directoryArgument] = process.argv.slice(2);
  if (!directoryArgument) throw new Error('Usage: npm run payload:pack -- <prepared directory>');

  const manifest = await writePayload({
    // npm runs scripts in the project root and passes the caller's directory in INIT_CWD.
    preparedDirectory: path.resolve(process.env.INIT_CWD ?? '.', directoryArgument),
    outputDirectory: path.join(projectRoot, payloadOutputDirectory),
  });

  const parts = manifest.sections.flatMap((section) => section.parts);
  const packedBytes = parts.reduce((total, part) => total + part.sizeBytes, 0);
  console.table(
    Object.entries(manifest.toolVersions).map(([tool, version]) => ({ tool, version: String(version) })),
  );
  console.log(
    `Wrote ${parts.length} parts to ${payloadOutputDirectory}/: ${(packedBytes / bytesPerMb).toFixed(1)} MB, ` +
      `${(manifest.unpackedBytes / bytesPerMb).toFixed(1)} MB unpacked.`,
  );
});
