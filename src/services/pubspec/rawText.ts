import { getByteOrderMark, getLineEnding } from '@/utils/fileText';

import { splitLines } from './mergeEdits';

/** Carries an edit of the input's text over to the file's, in which the other lines keep their bytes. */
export function applyInputText(fileText: string, inputText: string): string {
  const byteOrderMark = getByteOrderMark(fileText);
  const fileLines = splitLines(fileText.slice(byteOrderMark.length));
  const inputLines = splitLines(inputText);
  const isUnchanged = (index: number) => fileLines.at(index)?.replace('\r\n', '\n') === inputLines.at(index);
  const sharedCount = Math.min(fileLines.length, inputLines.length);
  let headCount = 0;
  while (headCount < sharedCount && isUnchanged(headCount)) headCount++;
  let tailCount = 0;
  while (headCount + tailCount < sharedCount && isUnchanged(-1 - tailCount)) tailCount++;

  const editedText = inputLines.slice(headCount, inputLines.length - tailCount).join('');
  fileLines.splice(
    headCount,
    fileLines.length - headCount - tailCount,
    editedText.replace(/\r?\n/g, getLineEnding(fileText)),
  );
  return byteOrderMark + fileLines.join('');
}
