import { ChangeSet } from '@codemirror/state';

export interface SerializedChange {
  /** The result of `ChangeSet.toJSON`. */
  changes: unknown;
  /** How many changes the sender had received when it made this one. */
  receivedCount: number;
}

/**
 * One end of the link between a buffer and its replica in the WebView. Messages take time, so both ends can
 * edit at once; each end maps an incoming change over its own unseen ones (operational transformation).
 */
export class ChangeSynchronizer {
  private sentCount = 0;
  private receivedCount = 0;
  private unacknowledgedChanges: ChangeSet[] = [];

  /** When both ends insert at one position, the host's text goes first. */
  constructor(private readonly side: 'host' | 'view') {}

  sendChange(changes: ChangeSet): SerializedChange {
    this.sentCount++;
    this.unacknowledgedChanges.push(changes);
    return { changes: changes.toJSON(), receivedCount: this.receivedCount };
  }

  /** Returns the change to apply to this end's current text. */
  receiveChange(change: SerializedChange): ChangeSet {
    const unseenCount = this.sentCount - change.receivedCount;
    const unseenChanges = this.unacknowledgedChanges.slice(this.unacknowledgedChanges.length - unseenCount);
    let incoming = ChangeSet.fromJSON(change.changes);
    this.unacknowledgedChanges = [];
    for (const local of unseenChanges) {
      this.unacknowledgedChanges.push(local.map(incoming, this.side === 'host'));
      incoming = incoming.map(local, this.side === 'view');
    }
    this.receivedCount++;
    return incoming;
  }
}
