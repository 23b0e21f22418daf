import { createStore } from 'zustand/vanilla';

import { type DartPackage, findSourceLocations, type SourceLocation } from './sourceLocations';

const MAX_ENTRY_COUNT = 500;
const MAX_TEXT_LENGTH = 10_000;
/** The rules that Flutter draws around an exception, which wrap on a narrow screen. */
const BANNER_PATTERN = /^══╡ | ╞═+$|^═{20,}$/gm;

export interface ConsoleMessage {
  level: 'log' | 'error';
  text: string;
  /** Output of flutter itself, such as a compile error, which the next reload makes obsolete. */
  isFromTool?: boolean;
}

export interface ConsoleEntry extends ConsoleMessage {
  id: number;
  /** How many times in a row the message occurred. */
  repeatCount: number;
  locations: SourceLocation[];
}

/** The latest output and exceptions of the previewed app, oldest first. */
export class PreviewConsole {
  readonly store = createStore<{ entries: ConsoleEntry[] }>(() => ({ entries: [] }));
  private nextEntryId = 1;

  appendMessages(messages: ConsoleMessage[], dartPackage: DartPackage): void {
    if (messages.length === 0) return;
    const entries = [...this.store.getState().entries];
    for (const { level, text: fullText, isFromTool } of messages) {
      const text = fullText.slice(0, MAX_TEXT_LENGTH).replace(BANNER_PATTERN, '').trimEnd();
      const lastEntry = entries.at(-1);
      if (lastEntry?.level === level && lastEntry.text === text) {
        entries[entries.length - 1] = { ...lastEntry, repeatCount: lastEntry.repeatCount + 1 };
      } else {
        const locations = findSourceLocations(text, dartPackage);
        entries.push({ id: this.nextEntryId++, level, text, isFromTool, repeatCount: 1, locations });
      }
    }
    this.store.setState({ entries: entries.slice(-MAX_ENTRY_COUNT) });
  }

  removeToolOutput(): void {
    this.store.setState(({ entries }) => ({ entries: entries.filter(({ isFromTool }) => !isFromTool) }));
  }

  clear(): void {
    this.store.setState({ entries: [] });
  }
}
