export const BYTE_ORDER_MARK = '\uFEFF';

/** The BOM that `fileText` starts with, or an empty string. */
export function getByteOrderMark(fileText: string): string {
  return fileText.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK : '';
}

/** The line ending of the first line, or LF when there is only one line. */
export function getLineEnding(fileText: string): string {
  return /\r?\n/.exec(fileText)?.[0] ?? '\n';
}

/** `fileText` with LF line endings and no BOM. */
export function normalizeText(fileText: string): string {
  return fileText.slice(getByteOrderMark(fileText).length).replaceAll('\r\n', '\n');
}
