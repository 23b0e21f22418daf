import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

const CACHE_DIRECTORY = join(__dirname, '../../.cache/stand-in-tools');

const bundlePaths = new Map<string, Promise<string>>();

/** Compiles `dev/tools/<toolName>/main.ts` into one script that Node starts quickly, and returns its path. */
export function bundleStandIn(toolName: string): Promise<string> {
  const bundlePath = bundlePaths.get(toolName) ?? writeBundle(toolName);
  bundlePaths.set(toolName, bundlePath);
  return bundlePath;
}

async function writeBundle(toolName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, toolName, 'main.ts')],
    bundle: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  const script = outputFiles.map((file) => file.text).join('');
  const contentHash = createHash('sha256').update(script).digest('hex').slice(0, 16);
  const bundlePath = join(CACHE_DIRECTORY, `${toolName}-${contentHash}.cjs`);
  if (!existsSync(bundlePath)) {
    // Parallel test workers may write the same bundle, so each renames a complete file into position.
    const temporaryPath = `${bundlePath}.${randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(temporaryPath, script);
    await rename(temporaryPath, bundlePath);
  }
  return bundlePath;
}
