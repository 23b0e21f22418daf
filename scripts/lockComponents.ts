// Fills in the sizes and checksums of assets/components.json. Needs the network and `flutter` on PATH.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parseCatalog } from '../src/services/toolchainComponents/catalog';
import { lockCatalog } from './components/lockCatalog';
import { projectRoot, runScript, withTemporaryDirectory } from './runScript';

const CATALOG_PATH = join(projectRoot, 'assets/components.json');
const REGISTRY_URL = 'https://pub.dev';

runScript(() =>
  withTemporaryDirectory(async (workingDirectory) => {
    const catalog = await lockCatalog(parseCatalog(JSON.parse(await readFile(CATALOG_PATH, 'utf8'))), {
      workingDirectory,
      registryUrl: REGISTRY_URL,
      environment: process.env,
    });
    await writeFile(CATALOG_PATH, `${JSON.stringify(catalog, null, 2)}\n`);
    for (const { id, lock } of catalog) console.log(`${id}: ${String(lock?.sizeBytes)} bytes`);
  }),
);
