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
