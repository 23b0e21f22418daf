import { createBareRepository, FLUTTER_APP_FILES } from '@dev/git/repositories';
import { type SshServer, startSshServer } from '@dev/git/startSshServer';

import { createTerminalFixture } from './__fixtures__/createTerminalFixture';

let server: SshServer;

beforeEach(async () => {
  server = await startSshServer();
});
afterEach(() => server.close());

async function createSshFixture() {
  const fixture = await createTerminalFixture();
  const key = await fixture.credentials.generateSshKey({ name: 'Phone', host: '' });
  await server.authorizeKey(key.publicKey ?? '');
  const sshLine = `ssh -t -p ${server.port} ${server.username}@127.0.0.1`;
  return {
    ...fixture,
    sshLine,
    trustHost: async () => fixture.credentials.knownHosts.trustHost(await server.getHostKey()),
  };
}

/** Logs in to an interactive shell whose prompt is `remote> `. */
async function createShellFixture() {
  const fixture = await createSshFixture();
  await fixture.trustHost();
  fixture.session.resize({ columnCount: 50, rowCount: 20 });
  const completion = fixture.run(`${fixture.sshLine} "PS1=remote'> ' sh -i"`);
  await fixture.waitForOutput(/remote> /);
  return { ...fixture, completion };
}

test('runs typed commands in a remote shell, logged in with the stored key', async () => {
  const { session, completion } = await createShellFixture();

  session.writeInput('echo $((6 * 7)) 日本語\rexit\r');

  expect(await completion).toContain('42 日本語\n');
});

test('starts at the size of the pane', async () => {
  const { session, completion } = await createShellFixture();

  session.writeInput('stty size; exit\r');

  expect(await completion).toContain('20 50\n');
});

test('follows a resize of the pane', async () => {
  const { session, getOutput, waitForOutput } = await createShellFixture();
  session.writeInput('while sleep 0.1; do stty size; done\r');

  session.resize({ columnCount: 120, rowCount: 33 });
  await waitForOutput(/33 120\n/);

  expect(getOutput()).not.toContain('/dev/pts');
});

test('sends Ctrl-C to the remote command and stays connected', async () => {
  const { session, completion, waitForOutput } = await createShellFixture();
  session.writeInput(`sh -c 'echo started$((1)); exec sleep 600'\r`);
  await waitForOutput(/started1/);

  session.writeInput('\x03');
  await waitForOutput(/started1[^]*remote> /);
  session.writeInput('exit 3\r');

  expect(await completion).toContain('Exit code 3');
});

test('returns to the command line when it is stopped', async () => {
  const { session } = await createShellFixture();

  await session.interrupt();

  expect(session.store.getState().inputMode).toBe('command');
});

test('shows the fingerprint of an unknown host and connects after yes', async () => {
  const { run, session, sshLine, waitForOutput } = await createSshFixture();
  const completion = run(`${sshLine} 'echo $((6 * 7))'`);
  await waitForOutput(/\(yes\/no/);

  session.writeInput('yes\r');

  expect(await completion).toContain((await server.getHostKey()).fingerprint);
  expect(await completion).toContain('42\n');
});

test('refuses a changed host key', async () => {
  const { run, sshLine, trustHost } = await createSshFixture();
  await trustHost();
  await server.replaceHostKey();

  expect(await run(`${sshLine} true`)).toMatch(/IDENTIFICATION HAS CHANGED[^]*Exit code 255/);
});

test('git clones with the stored key', async () => {
  const { run, readFile, trustHost } = await createSshFixture();
  await createBareRepository(server.getRepositoryPath('app.git'), FLUTTER_APP_FILES);
  await trustHost();

  await run(`git clone ${server.getRepositoryUrl('app.git')}`);

  expect(await readFile('app/pubspec.yaml')).toBe(FLUTTER_APP_FILES['pubspec.yaml']);
});

test('git hands the key of an unknown host to the prompt', async () => {
  const { session } = await createSshFixture();
  const handleFailure = jest.fn();

  await session.runLine(`git clone ${server.getRepositoryUrl('app.git')}`, {
    runWithHostTrust: (action) => action().catch(handleFailure),
  });

  expect(handleFailure).toHaveBeenCalledWith(expect.objectContaining({ hostKey: await server.getHostKey() }));
});
