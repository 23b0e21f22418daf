import { routes } from '@/routes';
import { startSshServer } from '@dev/git/startSshServer';
import { createTestProject } from '@dev/testing/testProjects';

import {
  enterCommand,
  getCommandField,
  getTerminalRows,
  prepareSshLogin,
  showTerminal,
} from '../support/terminal';
import { expect, test } from '../support/test';

test('terminal', async ({ app, page, i18n, capture }) => {
  const project = await createTestProject(await app.launchServices(), 'habit_tracker');
  await app.open(routes.workspace(project.id));
  await showTerminal(page, i18n);
  await capture('terminal-new');

  await enterCommand(page, i18n, 'ls && git status -sb && git push');
  await expect(getTerminalRows(page)).toContainText(i18n.t('terminal:exitCode', { exitCode: 128 }));
  await capture('terminal-output');

  const showKeysButton = page.getByRole('button', { name: i18n.t('terminal:keys.show') });
  if (await showKeysButton.isVisible()) await showKeysButton.click();
  await getCommandField(page, i18n).fill('cat pub');
  await page.getByRole('button', { name: i18n.t('terminal:keys.tab'), exact: true }).click();
  await capture('terminal-completions');

  await enterCommand(page, i18n, 'clear && help && git hash-object --stdin');
  await page.getByRole('button', { name: i18n.t('terminal:input.stop', { name: 'git' }) }).waitFor();
  await capture('terminal-running');

  await page.getByRole('button', { name: i18n.t('terminal:menu.open') }).click();
  await capture('terminal-menu');
  await page.getByRole('button', { name: i18n.t('terminal:sessions.close') }).click();
  await page.getByRole('button', { name: i18n.t('terminal:sessions.closeConfirm') }).click();
  await capture('terminal-no-sessions');
});

test('terminal with an SSH session', async ({ app, page, i18n, capture }) => {
  const server = await startSshServer();
  try {
    const services = await app.launchServices();
    const project = await createTestProject(services, 'habit_tracker');
    const sshLine = await prepareSshLogin(services, server);
    await app.open(routes.workspace(project.id));
    await showTerminal(page, i18n);

    await enterCommand(page, i18n, sshLine);
    await expect(getTerminalRows(page)).toContainText('fingerprint]');
    await page.keyboard.type('yes\n');
    await expect(getTerminalRows(page)).toContainText('server> ');
    await capture('terminal-ssh');
  } finally {
    await server.close();
  }
});
