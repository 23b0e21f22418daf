import { once } from 'node:events';
import { connect } from 'node:net';

import { join } from 'pathe';

import { readTextIfExists } from '@/services/core/files';
import type { Project } from '@/services/projects/Project';
import { assignFreePort, connectAgentClient } from '@dev/agent/agentClient';
import { commitFiles } from '@dev/git/repositories';
import { runGit } from '@dev/git/runProgram';
import { createTestApp, type TestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';
import { waitUntil } from '@dev/testing/waitUntil';

const DEFAULT_FILES = { 'README.md': 'Hello\n', 'lib/main.dart': 'void main() {}\n' };
const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  await Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp()));
});

/** Turns the connection on and connects the official MCP client. */
export async function connectToProject(app: TestApp, project: Project) {
  const connectionSettings = await assignFreePort(app, project.id);
  await app.agent.enableConnection(project);
  const agentClient = await connectAgentClient(connectionSettings);
  cleanups.push(() => {
    // Clears the server's timers. It is not awaited, because the adapters of a killed app never answer.
    void app.agent.disableConnection(project.id);
    return agentClient.client.close();
  });
  return {
    ...app,
    ...agentClient,
    ...connectionSettings,
    project,
    allowChanges: () => app.agent.setChangesAllowed(project.id, true),
    runCommand: (command: string, ...args: string[]) =>
      agentClient.callTool('run_command', { command, args }),
    readFile: (path: string) => readTextIfExists(app.platform.fileSystem, join(project.rootDirectory, path)),
    listActivity: () => app.agent.activityLog.store.getState().entries,
  };
}

export async function createAgentFixture(files: Record<string, string> = DEFAULT_FILES) {
  const app = await createTestApp();
  return connectToProject(app, await createProjectWithFiles(app, files));
}

/** `files` are committed on `main`. */
export async function createRepositoryFixture(files: Record<string, string> = DEFAULT_FILES) {
  const fixture = await createAgentFixture({});
  const { rootDirectory } = fixture.project;
  await runGit(rootDirectory, 'init', '--initial-branch=main');
  await runGit(rootDirectory, 'config', 'user.name', 'Test Author');
  await runGit(rootDirectory, 'config', 'user.email', 'author@example.com');
  await commitFiles(rootDirectory, files, 'Initial commit');
  return fixture;
}

/** `startCommand` runs a commit whose hook never ends, and resolves once that hook is running. */
export async function createSlowCommandFixture() {
  const fixture = await createRepositoryFixture();
  const hookPath = join(fixture.project.rootDirectory, '.git/hooks/pre-commit');
  await fixture.platform.fileSystem.writeText(hookPath, '#!/bin/sh\necho $$ > hook.pid\nexec sleep 600\n');
  await fixture.platform.fileSystem.setMode(hookPath, 0o755);
  fixture.allowChanges();

  async function startCommand(options: { timeout_seconds?: number } = {}, signal?: AbortSignal) {
    const input = { command: 'git', args: ['commit', '--allow-empty', '-m', 'Slow'], ...options };
    const outcome = Promise.allSettled([fixture.callTool('run_command', input, signal)]);
    await waitUntil(async () => Boolean(await fixture.readFile('hook.pid')));
    return { outcome, hookPid: Number(await fixture.readFile('hook.pid')) };
  }
  return { ...fixture, startCommand };
}

/** A raw socket to the test's own server, for requests that no HTTP client would send. */
export async function openSocket(port: number) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  cleanups.push(() => Promise.resolve(void socket.destroy()));
  let receivedText = '';
  socket.setEncoding('utf8').on('data', (text: string) => (receivedText += text));
  socket.on('error', () => socket.destroy());

  /** Resolves to the status of the first response. */
  async function readStatus(): Promise<number> {
    await waitUntil(() => receivedText.includes('\r\n'));
    return Number(receivedText.split(' ')[1]);
  }
  return { socket, readStatus, getReceivedText: () => receivedText };
}
