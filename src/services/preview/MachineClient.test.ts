import fc from 'fast-check';

import type { ProcessOptions } from '../process/ProcessRunner';
import { MachineClient } from './MachineClient';

const START_EVENTS = '[{"event":"app.start","params":{"appId":"a1"}}]\n[{"event":"app.started"}]\n';

function createClientFixture() {
  const client = new MachineClient();
  const writeStdin = jest.fn((_text: string) => Promise.resolve());
  let onOutput: ProcessOptions['onOutput'];
  let exitProcess: (exitCode: number) => void;
  const exit = new Promise<number>((resolve) => (exitProcess = resolve));
  const startProcess = (options: ProcessOptions) => {
    ({ onOutput } = options);
    return Promise.resolve({
      writeStdin,
      closeStdin: jest.fn(),
      killProcessGroup: jest.fn(),
      waitForExit: () => exit,
    });
  };
  return {
    client,
    writeStdin,
    started: client.startApp({ startProcess }, { args: [], workingDirectory: '/' }),
    writeStdout: (text: string) => onOutput?.('stdout', text),
    exitProcess: () => exitProcess(0),
  };
}

async function createStartedFixture() {
  const fixture = createClientFixture();
  fixture.writeStdout(START_EVENTS);
  await fixture.started;
  return fixture;
}

test('rejects the start when flutter exits with code 0 before app.started', async () => {
  const { started, exitProcess } = createClientFixture();

  exitProcess();

  await expect(started).rejects.toMatchObject({ code: 'processExited' });
});

test('sends a request as one line with the appId', async () => {
  const { client, writeStdin, writeStdout } = await createStartedFixture();

  const response = client.sendRequest('app.restart', { fullRestart: true }, 60_000);
  writeStdout('[{"id":1}]\n');
  await response;

  expect(writeStdin).toHaveBeenCalledWith(
    '[{"id":1,"method":"app.restart","params":{"appId":"a1","fullRestart":true}}]\n',
  );
});

test('finds the response among any text, however the output is chunked', async () => {
  const property = fc.asyncProperty(fc.string(), fc.string(), fc.nat(), async (text, result, splitSeed) => {
    const { client, writeStdout } = await createStartedFixture();
    const output = `[{${text}\r\n${JSON.stringify([{ id: 1, result }])}\r\n`;
    const splitIndex = splitSeed % output.length;

    const response = client.sendRequest('app.restart', {}, 60_000);
    writeStdout(output.slice(0, splitIndex));
    writeStdout(output.slice(splitIndex));

    expect(await response).toBe(result);
    expect(client.takeText()).toBe(`[{${text}`);
  });
  await fc.assert(property, { seed: 1 });
});

test('rejects a request that flutter answers with an error', async () => {
  const { client, writeStdout } = await createStartedFixture();

  const response = client.sendRequest('app.callServiceExtension', {}, 60_000);
  writeStdout('[{"id":1,"error":"method not available","trace":""}]\n');

  await expect(response).rejects.toMatchObject({ code: 'requestFailed' });
});

test('rejects a request after its timeout', async () => {
  const { client } = await createStartedFixture();

  await expect(client.sendRequest('app.restart', {}, 1)).rejects.toMatchObject({ code: 'requestTimeout' });
});

test('rejects a pending request when the process exits', async () => {
  const { client, exitProcess } = await createStartedFixture();

  const response = client.sendRequest('app.restart', {}, 60_000);
  exitProcess();

  await expect(response).rejects.toMatchObject({ code: 'processExited' });
});
