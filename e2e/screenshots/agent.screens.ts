import { connectAgentClient, occupyPort } from '@dev/agent/agentClient';

import { getConnectionSwitch, openAgentScreen, turnConnectionOn } from '../support/agent';
import { test } from '../support/test';

test('agent connection', async ({ app, page, i18n, capture }) => {
  const settings = await openAgentScreen(app);
  await getConnectionSwitch(page, i18n).waitFor();
  await capture('agent-off');

  await turnConnectionOn(page, i18n);
  await page.getByText(i18n.t('agent:access.message')).scrollIntoViewIfNeeded();
  await capture('agent-setup');
  await page.getByRole('radio', { name: i18n.t('agent:tabs.activity') }).click();
  await capture('agent-listening');

  const { callTool } = await connectAgentClient(settings, 'claude-code');
  const edit = { path: 'lib/main.dart', old_text: 'Increment', new_text: 'Add one' };
  await callTool('read_file', { path: 'lib/main.dart' });
  await callTool('get_widget_tree');
  await callTool('edit_file', edit);
  await page.getByRole('switch', { name: i18n.t('agent:changes.label') }).click();
  await capture('agent-allow-changes');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: i18n.t('agent:changes.label') })
    .click();
  await page.getByText(i18n.t('agent:changes.onHint')).waitFor();
  await callTool('edit_file', edit);
  await callTool('run_command', { command: 'git', args: ['status', '--short'] });
  await capture('agent-connected');

  await page.getByRole('button', { name: /run_command/ }).click();
  await capture('agent-activity-entry');
});

test('agent connection failures', async ({ app, page, i18n, capture }) => {
  const { port, close } = await occupyPort();
  app.system.setConditions({ areNotificationsAllowed: false });
  await openAgentScreen(app, port);
  await getConnectionSwitch(page, i18n).click();
  await capture('agent-notifications-denied');

  app.system.setConditions({ areNotificationsAllowed: true });
  await getConnectionSwitch(page, i18n).click();
  await page.getByRole('button', { name: i18n.t('agent:port.change') }).waitFor();
  await close();
  await capture('agent-port-in-use');
});
