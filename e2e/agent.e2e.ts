import { AGENT_NOTIFICATION_ID } from '@/services/agent/AgentService';
import { getServerUrl } from '@/services/agent/clientConfiguration';
import { connectAgentClient, occupyPort } from '@dev/agent/agentClient';

import { getConnectionStatus, getConnectionSwitch, openAgentScreen, turnConnectionOn } from './support/agent';
import { expect, test } from './support/test';

test('acceptance 10: the agent server needs its token and stops on Disconnect', async ({
  app,
  page,
  i18n,
}) => {
  const { port } = await openAgentScreen(app);
  const postWithoutToken = () => fetch(getServerUrl(port), { method: 'POST', body: '{}' });
  await expect(getConnectionSwitch(page, i18n)).not.toBeChecked();
  await expect(postWithoutToken()).rejects.toThrow();

  await getConnectionSwitch(page, i18n).click();
  await expect
    .poll(() => app.system.notifications.get(AGENT_NOTIFICATION_ID)?.action?.label)
    .toBe('Disconnect');
  expect((await postWithoutToken()).status).toBe(401);

  app.system.tapNotification(AGENT_NOTIFICATION_ID, 'action');
  await expect.poll(() => app.system.notifications.size).toBe(0);
  await expect(getConnectionSwitch(page, i18n)).not.toBeChecked();
  await expect(postWithoutToken()).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
});

test('shows a client and its calls as they happen', async ({ app, page, i18n }) => {
  const settings = await openAgentScreen(app);
  await turnConnectionOn(page, i18n);
  await page.getByRole('radio', { name: 'Activity' }).click();

  const { callTool } = await connectAgentClient(settings);
  await callTool('read_file', { path: 'pubspec.yaml' });

  await expect(getConnectionStatus(page, i18n)).toContainText('test-agent is connected');
  await page.getByRole('button', { name: /read_file.*pubspec\.yaml/ }).click();
  await expect(page.getByRole('dialog', { name: 'read_file' })).toContainText('name: demo_app');
});

test('lets the agent write only after Allow changes is confirmed', async ({ app, page, i18n }) => {
  const settings = await openAgentScreen(app);
  await turnConnectionOn(page, i18n);
  const { callTool } = await connectAgentClient(settings);
  const writeNote = async () => (await callTool('write_file', { path: 'note.md', content: 'Hello' })).text;
  expect(await writeNote()).toContain('"Allow changes"');

  await page.getByRole('switch', { name: 'Allow changes' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Allow changes' }).click();

  await expect(page.getByRole('switch', { name: 'Allow changes' })).toBeChecked();
  expect(await writeNote()).toBe('Created note.md.');
});

test('copies the configuration with a token that it never shows', async ({ app, page }) => {
  const { token } = await openAgentScreen(app);

  await page.getByRole('button', { name: 'Copy configuration' }).click();

  await expect.poll(() => app.system.clipboardText).toContain(`Bearer ${token}`);
  expect(await page.content()).not.toContain(token);
});

test('copies a working token after regenerating it', async ({ app, page, i18n }) => {
  const { port, token } = await openAgentScreen(app);
  await turnConnectionOn(page, i18n);

  await page.getByRole('button', { name: 'Regenerate token' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Regenerate' }).click();
  await page.getByText('New token created').waitFor();
  await page.getByRole('button', { name: 'Copy token' }).click();
  await page.getByText('Token copied').waitFor();

  await expect(connectAgentClient({ port, token })).rejects.toMatchObject({ code: 401 });
  await expect(connectAgentClient({ port, token: app.system.clipboardText })).resolves.toBeDefined();
});

test('offers the system settings when notifications are denied', async ({ app, page, i18n }) => {
  app.system.setConditions({ areNotificationsAllowed: false });
  await openAgentScreen(app);

  await getConnectionSwitch(page, i18n).click();
  await page.getByRole('button', { name: 'Open notification settings' }).click();

  await expect
    .poll(() => app.system.eventLog)
    .toContainEqual({ kind: 'settingsPageOpened', page: 'notifications' });
  await expect(getConnectionSwitch(page, i18n)).not.toBeChecked();
});

test('moves to another port when its own is in use', async ({ app, page, i18n }) => {
  const [occupied, spare] = [await occupyPort(), await occupyPort()];
  await spare.close();
  await openAgentScreen(app, occupied.port);
  await getConnectionSwitch(page, i18n).click();
  await expect(page.getByRole('alert')).toContainText(`Another app is using port ${occupied.port}.`);
  await occupied.close();

  await page.getByRole('button', { name: 'Change port' }).click();
  await page.getByRole('textbox', { name: 'Port' }).fill(String(spare.port));
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getConnectionStatus(page, i18n)).toContainText(`on port ${spare.port}`);
});
