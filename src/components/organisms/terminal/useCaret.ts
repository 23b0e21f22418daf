import { useState } from 'react';
import type { TextInputProps } from 'react-native';

/** Lets the key row move a text field's caret. The field controls its own selection at all other times. */
export function useCaret(text: string) {
  const [caret, setCaret] = useState({ index: 0, text, isRequested: false });
  // Text that the app replaced, such as a line from the history, has its caret at the end.
  const index = caret.text === text ? caret.index : text.length;

  const fieldProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'> = {
    selection: caret.isRequested && caret.text === text ? { start: index, end: index } : undefined,
    onSelectionChange: ({ nativeEvent }) =>
      setCaret({ index: nativeEvent.selection.end, text, isRequested: false }),
  };
  const previousIndex = index - (Array.from(text.slice(0, index)).at(-1)?.length ?? 0);
  const nextIndex = index + (Array.from(text.slice(index))[0]?.length ?? 0);

  function moveCaret(direction: 'left' | 'right'): void {
    setCaret({ index: direction === 'left' ? previousIndex : nextIndex, text, isRequested: true });
  }

  /** Returns the text without the character before the caret. */
  function deleteBackward(): string {
    const newText = text.slice(0, previousIndex) + text.slice(index);
    setCaret({ index: previousIndex, text: newText, isRequested: true });
    return newText;
  }
  return { fieldProps, moveCaret, deleteBackward };
}
