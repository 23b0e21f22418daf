import { useState } from 'react';
import { useStore } from 'zustand';

import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useTrustGate } from '@/components/organisms/common/useTrustGate';
import { useHostTrust } from '@/components/organisms/credentials/useHostTrust';
import type { Completion } from '@/services/terminal/completeLine';
import { getControlCharacter, getEditSequence, type TerminalKey } from '@/services/terminal/keySequences';
import type { TerminalSession } from '@/services/terminal/TerminalSession';

import { useHistoryNavigation } from './useHistoryNavigation';

export type TerminalInput = ReturnType<typeof useTerminalInput>;

/** Turns the text field's edits and the key row's presses into what the session's input mode needs. */
export function useTerminalInput(projectId: string, session: TerminalSession) {
  const inputMode = useStore(session.store, (state) => state.inputMode);
  const isOnPty = inputMode === 'keystrokes';
  const requestTrust = useTrustGate();
  const runWithHostTrust = useHostTrust();
  const showError = useErrorToast();
  const [line, setLine] = useState('');
  // Already sent. It stays in the field, unseen, because an input method may still revise it.
  const [sentText, setSentText] = useState('');
  const [candidates, setCandidates] = useState<Completion['candidates']>([]);
  const [isControlArmed, setIsControlArmed] = useState(false);
  const historyNavigation = useHistoryNavigation(session.history);
  const text = isOnPty ? sentText : line;

  function replaceLine(newLine: string): void {
    setLine(newLine);
    setCandidates([]);
  }

  function runLine(commandLine: string): void {
    if (session.isBusy()) return;
    replaceLine('');
    historyNavigation.reset();
    void session.runLine(commandLine, { requestTrust: () => requestTrust(projectId), runWithHostTrust });
  }

  function submitText(): void {
    if (isOnPty) {
      pressKey('enter');
    } else if (inputMode === 'command') {
      runLine(line);
    } else {
      session.writeInput(`${line}\n`);
      replaceLine('');
    }
  }

  function changeText(newText: string): void {
    const editSequence = getEditSequence(text, newText);
    // Some keyboards commit a line break where others report a submit.
    if (newText.length === text.length + 1 && countLines(newText) > countLines(text)) {
      submitText();
    } else if (isControlArmed && editSequence.length === 1) {
      pressControlKey(editSequence);
    } else if (isOnPty) {
      session.writeInput(editSequence);
      setSentText(newText);
    } else {
      replaceLine(newText);
    }
  }

  function pressControlKey(character: string): void {
    setIsControlArmed(false);
    setSentText('');
    if (isOnPty) session.writeInput(getControlCharacter(character));
    else applyShortcut(character.toLowerCase());
  }

  function applyShortcut(letter: string): void {
    if (letter === 'c') void session.interrupt();
    if (letter === 'c' || letter === 'u') replaceLine('');
    if (letter === 'd') session.closeInput();
    if (letter === 'l') session.output.clear();
  }

  function pressKey(key: TerminalKey): void {
    setIsControlArmed(false);
    setSentText('');
    if (isOnPty) session.sendKey(key);
    else if (key === 'up' || key === 'down') replaceLine(historyNavigation.moveCursor(key, line));
    else if (key === 'escape') replaceLine('');
    else if (key === 'tab') completeLine().catch(showError);
  }

  async function completeLine(): Promise<void> {
    const completion = await session.completeLine(line);
    setLine((currentLine) => (currentLine === line ? completion.line : currentLine));
    setCandidates(completion.candidates);
  }

  return {
    inputMode,
    text,
    candidates,
    isControlArmed,
    toggleControl: () => setIsControlArmed(!isControlArmed),
    changeText,
    replaceLine,
    submitText,
    runLine,
    pressKey,
    pressControlKey,
  };
}

function countLines(text: string): number {
  return text.split('\n').length;
}
