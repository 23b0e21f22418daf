import type { Locator, Page } from '@playwright/test';
import type { i18n } from 'i18next';

import type { Services } from '@/createServices';
import type { SshServer } from '@dev/git/startSshServer';

/** The rows that are on screen. */
export function getTerminalRows(page: Page): Locator {
  return page.locator('.xterm-rows');
}

export function getCommandField(page: Page, translator: i18n): Locator {
  return page.getByRole('textbox', { name: translator.t('terminal:input.command'), exact: true });
}

export async function showTerminal(page: Page, translator: i18n): Promise<void> {
  await page.getByRole('tab', { name: translator.t('workspace:panes.terminal') }).click();
  await getTerminalRows(page).waitFor();
}

/** Waits until the previous command has ended, then enters `line`. */
export async function enterCommand(page: Page, translator: i18n, line: string): Promise<void> {
  await getCommandField(page, translator).fill(line);
  await page.keyboard.press('Enter');
}

/** Stores a key that `server` accepts. Returns the command line that opens a shell whose prompt is `server> `. */
export async function prepareSshLogin({ credentials }: Services, server: SshServer): Promise<string> {
  const { publicKey } = await credentials.generateSshKey({ name: 'Phone', host: '' });
  await server.authorizeKey(publicKey ?? '');
  return `ssh -t -p ${server.port} ${server.username}@127.0.0.1 "PS1=server'> ' sh -i"`;
}
