// Writes assets/licenses.json, which Settings shows, from the dependencies in package.json.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';
import { projectRoot, runScript } from './runScript';

function readLicense(name: string) {
  const directory = join(projectRoot, 'node_modules', name);
  const manifest = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as { license: string };
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[sc]e/i.test(fileName))
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8').trim())
    // The files are wrapped for a terminal; a phone wraps each paragraph itself.
    .map((text) =>
      text
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
        .join('\n\n'),
    );
  return { name, license: manifest.license, text: texts.join('\n\n') };
}

runScript(() => {
  const licenses = Object.keys(dependencies).map(readLicense);
  writeFileSync(join(projectRoot, 'assets/licenses.json'), `${JSON.stringify(licenses, null, 2)}\n`);
  console.log(`Listed ${licenses.length} licenses`);
});
