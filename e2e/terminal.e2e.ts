import { routes } from '@/routes';
import { createBareRepository } from '@dev/git/repositories';
import { startSshServer } from '@dev/git/startSshServer';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import {
  enterCommand,
  getCommandField,
  getTerminalRows,
  prepareSshLogin,
  showTerminal,
} from './support/terminal';
import { expect, test } from './support/test';

const FILES = {
  'lib/main.dart': 'void main() {}\n',
  'lines.txt': Array.from({ length: 200 }, (_, index) => `line ${index + 1}.\n`).join(''),
};

test.describe('in a project', () => {
  test.beforeEach(async ({ app, page, i18n }) => {
    const project = await createProjectWithFiles(await app.launchServices(), FILES);
    await app.open(routes.workspace(project.id));
    await showTerminal(page, i18n);
  });

  test('runs a command and shows its output', async ({ page, i18n }) => {
    await enterCommand(page, i18n, 'git init -q && git status --short');

    await expect(getTerminalRows(page)).toContainText('?? lib/');
  });

  test('shows a file that a command created in Files', async ({ page, i18n }) => {
    await enterCommand(page, i18n, 'touch メモ.md');
    await page.getByRole('tab', { name: 'Files' }).click();

    await expect(page.getByText('メモ.md', { exact: true })).toBeVisible();
  });

  test('keeps a command running after leaving the project', async ({ page, i18n }) => {
    await enterCommand(page, i18n, 'git hash-object --stdin');
    await page.getByRole('textbox', { name: 'Input for git' }).fill('hello');
    await page.keyboard.press('Enter');
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByText('demo_app', { exact: true }).click();
    await showTerminal(page, i18n);

    await page.getByRole('checkbox', { name: 'Control' }).click();
    await page.keyboard.type('d');

    await expect(getTerminalRows(page)).toContainText(/hello\s*ce013625030ba8dba906f756967f9e9ca394464a/);
  });

  test('stops a command with the Ctrl-C key', async ({ page, i18n }) => {
    await enterCommand(page, i18n, 'git hash-object --stdin');
    await page.getByRole('button', { name: 'Stop git' }).waitFor();

    await page.getByRole('button', { name: 'Control C' }).click();

    await expect(getTerminalRows(page)).toContainText('^C');
    await expect(getCommandField(page, i18n)).toBeVisible();
  });

  test('recalls and edits a command with the key row', async ({ page, i18n }) => {
    await enterCommand(page, i18n, 'echo abc');

    for (const name of ['Up', 'Left', 'Backspace'])
      await page.getByRole('button', { name, exact: true }).click();

    await expect(getCommandField(page, i18n)).toHaveValue('echo ac');
  });

  test('completes a path with the Tab key', async ({ page, i18n }) => {
    await getCommandField(page, i18n).fill('cat li');

    await page.getByRole('button', { name: 'Tab', exact: true }).click();
    await page.getByRole('button', { name: 'lines.txt', exact: true }).click();

    await expect(getCommandField(page, i18n)).toHaveValue('cat lines.txt ');
  });

  test('keeps the output of each session apart', async ({ page, i18n }) => {
    await enterCommand(page, i18n, 'echo first');
    await page.getByRole('button', { name: 'New session' }).click();
    await enterCommand(page, i18n, 'echo second');
    await expect(getTerminalRows(page)).toContainText('second');

    await page.getByRole('tab', { name: 'Session 1' }).click();

    await expect(getTerminalRows(page)).toContainText('first');
    await expect(getTerminalRows(page)).not.toContainText('second');
  });

  test('copies the whole output', async ({ app, page, i18n }) => {
    await enterCommand(page, i18n, 'cat lines.txt');
    await expect(getTerminalRows(page)).toContainText('line 200.');

    await page.getByRole('button', { name: 'Terminal options' }).click();
    await page.getByRole('button', { name: 'Copy output' }).click();

    await expect.poll(() => app.system.clipboardText).toContain(FILES['lines.txt'].trimEnd());
  });

  test('scrolls back with a finger', async ({ page, i18n }) => {
    await enterCommand(page, i18n, 'cat lines.txt');
    await expect(getTerminalRows(page)).toContainText('line 200.');
    await expect(getTerminalRows(page)).not.toContainText('line 160.');
    const devTools = await page.context().newCDPSession(page);

    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: 200, y: 200 }],
    });
    for (const y of [300, 400, 500]) {
      await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 200, y }] });
    }

    await expect(getTerminalRows(page)).toContainText('line 160.');
  });
});

test('types into an SSH session that follows the size of the pane', async ({ app, page, i18n }) => {
  const server = await startSshServer();
  try {
    const services = await app.launchServices();
    const project = await createProjectWithFiles(services, FILES);
    const sshLine = await prepareSshLogin(services, server);
    await services.credentials.knownHosts.trustHost(await server.getHostKey());
    await app.open(routes.workspace(project.id));
    await showTerminal(page, i18n);
    await enterCommand(page, i18n, sshLine);
    await expect(getTerminalRows(page)).toContainText('server> ');

    await page.keyboard.type('while sleep 0.2; do stty sizx');
    await page.keyboard.press('Backspace');
    await page.keyboard.type('e; done\n');
    await page.setViewportSize({ width: 412, height: 600 });

    const rows = getTerminalRows(page).locator('> div');
    await expect(async () => {
      await expect(rows.nth(-2)).toHaveText(new RegExp(`^${await rows.count()} \\d+`), { timeout: 500 });
    }).toPass();
  } finally {
    await server.close();
  }
});

test('asks about an unknown host before git clones over SSH', async ({ app, page, i18n }) => {
  const server = await startSshServer();
  try {
    const services = await app.launchServices();
    const project = await createProjectWithFiles(services, FILES);
    await prepareSshLogin(services, server);
    await createBareRepository(server.getRepositoryPath('notes.git'), { 'note.md': 'Cloned note' });
    await app.open(routes.workspace(project.id));
    await showTerminal(page, i18n);

    await enterCommand(page, i18n, `git clone ${server.getRepositoryUrl('notes.git')} && cat notes/note.md`);
    await expect(page.getByRole('dialog')).toContainText((await server.getHostKey()).fingerprint);
    await page.getByRole('button', { name: i18n.t('credentials:hosts.trust') }).click();

    await expect(getTerminalRows(page)).toContainText('Cloned note');
  } finally {
    await server.close();
  }
});
