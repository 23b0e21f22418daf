import { assignFreePort, connectAgentClient, occupyPort } from '@dev/agent/agentClient';
import { createTestApp } from '@dev/testing/createTestApp';
import { isProcessRunning } from '@dev/testing/isProcessRunning';
import { createProjectWithFiles } from '@dev/testing/testProjects';
import { waitUntil } from '@dev/testing/waitUntil';

import { createAgentFixture, createSlowCommandFixture, openSocket } from './__fixtures__/createAgentFixture';
import { AGENT_NOTIFICATION_ID } from './AgentService';
import { AgentTokens } from './AgentTokens';

type Fixture = Awaited<ReturnType<typeof createSlowCommandFixture>>;

async function createOffFixture() {
  const app = await createTestApp();
  const project = await createProjectWithFiles(app, {});
  return { ...app, project, ...(await assignFreePort(app, project.id)) };
}

describe('turning on', () => {
  test('shows an ongoing notification and holds the foreground service', async () => {
    const { agent, project, system } = await createOffFixture();

    await agent.enableConnection(project);

    expect(system.notifications.get(AGENT_NOTIFICATION_ID)).toMatchObject({
      isOngoing: true,
      action: { label: 'Disconnect' },
    });
    await waitUntil(() => system.foregroundServiceTitle !== null);
  });

  test('starts one server after a double tap', async () => {
    const { agent, project, port } = await createOffFixture();

    await Promise.all([agent.enableConnection(project), agent.enableConnection(project)]);

    expect(agent.store.getState().connection).toMatchObject({ port, clientName: null });
  });

  test('is refused when notifications are denied', async () => {
    const { agent, project, system, port } = await createOffFixture();
    system.setConditions({ areNotificationsAllowed: false });

    await expect(agent.enableConnection(project)).rejects.toMatchObject({ code: 'notificationsDenied' });
    await expect(openSocket(port)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  });

  test('reports a port that is in use and stays off', async () => {
    const { agent, project, system } = await createOffFixture();
    const { port, close } = await occupyPort();
    await agent.settings.setPort(project.id, port);

    await expect(agent.enableConnection(project).finally(close)).rejects.toMatchObject({
      code: 'portInUse',
      parameters: { port },
    });
    expect(system.notifications.size).toBe(0);
  });

  test.each([80, 70_000, 8000.5, Number.NaN])('refuses port %d', async (port) => {
    const { agent, project } = await createOffFixture();

    await expect(agent.settings.setPort(project.id, port)).rejects.toMatchObject({ code: 'invalidPort' });
  });

  test('for a second project disconnects the first', async () => {
    const fixture = await createOffFixture();
    await fixture.agent.enableConnection(fixture.project);
    const otherProject = await createProjectWithFiles(fixture, {}, 'other_app');
    await fixture.agent.settings.setPort(otherProject.id, fixture.port);

    await fixture.agent.enableConnection(otherProject);

    await expect(connectAgentClient(fixture)).rejects.toMatchObject({ code: 401 });
  });
});

test('is connected while a client has a session', async () => {
  const { agent, transport } = await createAgentFixture();
  expect(agent.store.getState().connection?.clientName).toBe('test-agent');

  await transport.terminateSession();

  await waitUntil(() => agent.store.getState().connection?.clientName === null);
});

test.each<[string, (fixture: Fixture) => unknown]>([
  ['turning it off', ({ agent, project }) => agent.disableConnection(project.id)],
  ['Disconnect', ({ system }) => system.tapNotification(AGENT_NOTIFICATION_ID, 'action')],
  ['deleting the project', ({ projects, project }) => projects.deleteProject(project.id)],
  ['closing the app', ({ system }) => system.lifecycleChanges.emit('closed')],
])('%s stops the server, its command, the notification and the foreground service', async (_name, stop) => {
  const fixture = await createSlowCommandFixture();
  const { system, port } = fixture;
  const { hookPid } = await fixture.startCommand();

  await stop(fixture);
  await waitUntil(() => system.notifications.size === 0 && system.foregroundServiceTitle === null);

  expect(isProcessRunning(hookPid)).toBe(false);
  await expect(openSocket(port)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});

test('turns Allow changes off on disconnecting', async () => {
  const { agent, project, allowChanges } = await createAgentFixture();
  allowChanges();

  await agent.disableConnection(project.id);

  expect(agent.store.getState().canChangeByProject[project.id]).toBe(false);
});

describe('after an app kill', () => {
  test('is off, without a notification', async () => {
    const { restartApp, allowChanges } = await createAgentFixture();
    allowChanges();

    const { agent, system } = await restartApp();

    expect(agent.store.getState()).toEqual({ connection: null, canChangeByProject: {} });
    expect(system.notifications.size).toBe(0);
  });

  test('keeps the port and the token', async () => {
    const { restartApp, project, port, token } = await createAgentFixture();

    const { agent } = await restartApp();

    expect(await agent.settings.getSettings(project.id)).toEqual({ port, token });
  });
});

describe('the token', () => {
  test('stops working when it is regenerated', async () => {
    const { agent, project, callTool } = await createAgentFixture();

    await agent.regenerateToken(project.id);

    await expect(callTool('list_files')).rejects.toThrow();
    await waitUntil(() => agent.store.getState().connection?.clientName === null);
  });

  test('is replaced by one that works at once', async () => {
    const { agent, project } = await createAgentFixture();

    await agent.regenerateToken(project.id);

    const { callTool } = await connectAgentClient(await agent.settings.getSettings(project.id));
    expect((await callTool('read_file', { path: 'README.md' })).text).toBe('Hello\n');
  });

  test('is masked in the activity log', async () => {
    const { callTool, token, allowChanges, listActivity } = await createAgentFixture();
    allowChanges();

    await callTool('write_file', { path: 'mcp.json', content: token });
    await callTool('read_file', { path: 'mcp.json' });

    expect(listActivity()).toMatchObject([
      { title: 'read_file', resultText: '****', status: 'succeeded' },
      { title: 'write_file', argumentsText: 'path: mcp.json\ncontent: ****' },
    ]);
  });

  test('is removed with its project', async () => {
    const { projects, project, platform } = await createOffFixture();
    const tokens = new AgentTokens(platform);
    expect(await tokens.findToken(project.id)).toMatch(/^[0-9a-f]{64}$/);

    await projects.deleteProject(project.id);

    await waitUntil(async () => (await tokens.findToken(project.id)) === null);
  });
});
