import { execFileSync } from 'node:child_process';

import type { Locator, Page } from '@playwright/test';

import { expect } from './test';

/** The editable code. CodeMirror renders only the lines near the viewport. */
export function getEditorContent(page: Page): Locator {
  return page.locator('.cm-content[contenteditable="true"]');
}

export function getEditorTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name, exact: true });
}

/** Selects the next occurrence of `search` through the find bar, and leaves the focus in the code. */
export async function selectInEditor(page: Page, search: string): Promise<void> {
  await getEditorContent(page).press('Control+f');
  const findBar = page.getByRole('group', { name: /^(Find and replace|検索と置換)$/ });
  await findBar.getByRole('checkbox').nth(-2).click();
  await findBar.getByRole('textbox').fill(search);
  await expect(findBar.getByRole('status')).toHaveText(/^[1-9]\d*\//);
  await findBar.getByRole('textbox').press('Escape');
  await expect(getEditorContent(page)).toBeFocused();
}

/** Replaces the next occurrence of `search`, which must lie within one line, as a paste would. */
export async function replaceInEditor(page: Page, search: string, replacement: string): Promise<void> {
  await selectInEditor(page, search);
  await getEditorContent(page).evaluate((content, text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', text);
    content.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  }, replacement);
}

/** Saves the active tab and waits until its dirty mark is gone. */
export async function saveEditor(page: Page): Promise<void> {
  await getEditorContent(page).press('Control+s');
  await expect(page.getByRole('tab', { name: /(, unsaved|、未保存)$/, selected: true })).toHaveCount(0);
}

export async function getActiveLineNumber(page: Page): Promise<number> {
  return Number(await page.locator('.cm-lineNumbers .cm-activeLineGutter').textContent());
}

/** Taps the middle of the first rendered occurrence of `word`. */
export async function tapWord(page: Page, word: string): Promise<void> {
  await expect(getEditorContent(page)).toContainText(word);
  const point = await getEditorContent(page).evaluate((content, text) => {
    const walker = document.createTreeWalker(content, NodeFilter.SHOW_TEXT);
    while (walker.nextNode() && !walker.currentNode.textContent?.includes(text));
    const offset = walker.currentNode.textContent?.indexOf(text) ?? 0;
    const range = document.createRange();
    range.setStart(walker.currentNode, offset);
    range.setEnd(walker.currentNode, offset + text.length);
    const { x, y, width, height } = range.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  }, word);
  await page.mouse.click(point.x, point.y);
}

/** Kills the language server of this worker's dev host, as Android does when memory runs low. */
export function killLanguageServer(): void {
  const pid = execFileSync('pgrep', ['-P', String(process.pid), '-f', 'client-id=pipit'], {
    encoding: 'utf8',
  });
  process.kill(-Number(pid), 'SIGKILL');
}
