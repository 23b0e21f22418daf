// Usage: npm run dev:device -- isOnline=false freeBytes=1e8
// Changes the device of a running `npm run dev` and prints its state. Values are YAML.
import { parse } from 'yaml';

import { HOST_PATHS } from './bridge/hostPaths';
import { HOST_PORT } from './host/hostPort';

async function controlDevice(assignments: string[]): Promise<void> {
  const changes = parse(assignments.map((assignment) => assignment.replace('=', ': ')).join('\n')) as unknown;
  const hostUrl = `http://127.0.0.1:${HOST_PORT}`;
  const token = await (await fetch(hostUrl + HOST_PATHS.token)).text();
  const response = await fetch(`${hostUrl}${HOST_PATHS.control}?token=${token}`, {
    method: 'POST',
    body: JSON.stringify(changes ?? {}),
  });
  console.log(await response.text());
  if (!response.ok) process.exitCode = 1;
}

controlDevice(process.argv.slice(2)).catch((error: unknown) => {
  console.error(`${String(error)}. Is "npm run dev" running on port ${HOST_PORT}?`);
  process.exitCode = 1;
});
