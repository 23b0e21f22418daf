import { createStore } from 'zustand/vanilla';

import { maskSecrets } from '../process/SecretMasker';

const MAX_ENTRY_COUNT = 200;
const MAX_TEXT_LENGTH = 2000;

export type ActivityStatus = 'running' | 'succeeded' | 'failed' | 'refused' | 'cancelled';

export interface ActivityEntry {
  id: number;
  projectId: string;
  /** A tool's name, or the HTTP status of a refused request. */
  title: string;
  /** One `name: value` line per argument. */
  argumentsText: string;
  /** The values alone, on one line. */
  argumentsSummary: string;
  resultText: string;
  status: ActivityStatus;
  startedAt: Date;
  durationMs: number | null;
}

type FinishEntry = (status: ActivityStatus, resultText: string) => void;

/** The latest requests, newest first, in memory only. `secrets` are masked in the arguments; results arrive masked. */
export class ActivityLog {
  readonly store = createStore<{ entries: ActivityEntry[] }>(() => ({ entries: [] }));
  private nextEntryId = 1;

  startEntry(
    projectId: string,
    title: string,
    input: Record<string, unknown>,
    secrets: string[],
  ): FinishEntry {
    const values = Object.entries(input).map(([name, value]) => ({
      name,
      text: shortenText(maskSecrets([value].flat().map(String).join(' '), secrets)),
    }));
    const entry: ActivityEntry = {
      id: this.nextEntryId++,
      projectId,
      title,
      argumentsText: values.map(({ name, text }) => `${name}: ${text}`).join('\n'),
      argumentsSummary: values.map(({ text }) => text.split('\n', 1)[0]).join(' '),
      resultText: '',
      status: 'running',
      startedAt: new Date(),
      durationMs: null,
    };
    this.updateEntries((entries) => [entry, ...entries.slice(0, MAX_ENTRY_COUNT - 1)]);

    return (status, resultText) => {
      const durationMs = Date.now() - entry.startedAt.getTime();
      const finishedEntry = { ...entry, status, resultText: shortenText(resultText), durationMs };
      this.updateEntries((entries) => entries.map((other) => (other === entry ? finishedEntry : other)));
    };
  }

  /** Keeps only the newest refusal of each kind, so that a client without the token cannot flush the log. */
  recordRefusedRequest(projectId: string, title: string, reason: string): void {
    this.updateEntries((entries) =>
      entries.filter((entry) => entry.projectId !== projectId || entry.title !== title),
    );
    this.startEntry(projectId, title, {}, [])('refused', reason);
  }

  clearEntries(projectId: string): void {
    this.updateEntries((entries) => entries.filter((entry) => entry.projectId !== projectId));
  }

  private updateEntries(update: (entries: ActivityEntry[]) => ActivityEntry[]): void {
    this.store.setState(({ entries }) => ({ entries: update(entries) }));
  }
}

function shortenText(text: string): string {
  return text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH)}…` : text;
}
