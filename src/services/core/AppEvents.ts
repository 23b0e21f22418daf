import type { Unsubscribe } from '@/utils/Emitter';

/** The first element of a query key. `dataChanged` refetches the queries of its scope. */
export type DataScope =
  | 'projects'
  | 'files'
  | 'builds'
  | 'signingKeys'
  | 'credentials'
  | 'git'
  | 'packages'
  | 'sketches'
  | 'annotations'
  | 'agent'
  | 'storage';

interface EventPayloads {
  dataChanged: { scope: DataScope };
  /** Pipit wrote one file on the user's behalf. `path` is absolute. */
  fileSaved: { projectId: string; path: string };
  /** A command or a file operation may have changed any of the project's files. */
  filesChanged: { projectId: string };
  /** A project was cloned or imported. */
  projectAdded: { projectId: string };
  /** The project's directory is about to be renamed or deleted: listeners stop its processes. */
  projectClosing: { projectId: string };
}

type EventName = keyof EventPayloads;
type Listener<Name extends EventName> = (payload: EventPayloads[Name]) => Promise<void> | void;

/** Lets a service react to another without depending on it. */
export class AppEvents {
  private readonly listeners: { [Name in EventName]: Set<Listener<Name>> } = {
    dataChanged: new Set(),
    fileSaved: new Set(),
    filesChanged: new Set(),
    projectAdded: new Set(),
    projectClosing: new Set(),
  };

  subscribe<Name extends EventName>(name: Name, listener: Listener<Name>): Unsubscribe {
    this.listeners[name].add(listener);
    return () => {
      this.listeners[name].delete(listener);
    };
  }

  /** Starts the listeners. Their failures do not reach the emitter. */
  emit<Name extends EventName>(name: Name, payload: EventPayloads[Name]): void {
    this.emitAndWait(name, payload).catch((error: unknown) => {
      console.error(`A listener of ${name} failed`, error);
    });
  }

  async emitAndWait<Name extends EventName>(name: Name, payload: EventPayloads[Name]): Promise<void> {
    const listeners: Listener<Name>[] = [...this.listeners[name]];
    await Promise.all(listeners.map(async (listener) => listener(payload)));
  }
}
