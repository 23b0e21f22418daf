import { ChangeSet, Text } from '@codemirror/state';
import fc from 'fast-check';

import { ChangeSynchronizer, type SerializedChange } from './ChangeSynchronizer';

class Peer {
  text = Text.of(['void main() {}']);
  readonly outbox: SerializedChange[] = [];
  private readonly synchronizer: ChangeSynchronizer;

  constructor(side: 'host' | 'view') {
    this.synchronizer = new ChangeSynchronizer(side);
  }

  editText(position: number, deleteCount: number, insert: string): void {
    const { length } = this.text;
    const from = position % (length + 1);
    const changes = ChangeSet.of({ from, to: Math.min(from + deleteCount, length), insert }, length);
    this.text = changes.apply(this.text);
    this.outbox.push(this.synchronizer.sendChange(changes));
  }

  receiveNextChange(sender: Peer): void {
    const change = sender.outbox.shift();
    if (change) this.text = this.synchronizer.receiveChange(change).apply(this.text);
  }
}

const steps = fc.array(
  fc.record({
    isHost: fc.boolean(),
    isEdit: fc.boolean(),
    position: fc.nat(),
    deleteCount: fc.nat(4),
    insert: fc.constantFrom('', 'x', 'yz', '\n'),
  }),
  { maxLength: 40, size: 'max' },
);

test('both ends converge however their edits and deliveries interleave', () => {
  fc.assert(
    fc.property(steps, (stepList) => {
      const host = new Peer('host');
      const view = new Peer('view');
      for (const { isHost, isEdit, position, deleteCount, insert } of stepList) {
        const [peer, other] = isHost ? [host, view] : [view, host];
        if (isEdit) peer.editText(position, deleteCount, insert);
        else peer.receiveNextChange(other);
      }
      while (host.outbox.length + view.outbox.length > 0) {
        host.receiveNextChange(view);
        view.receiveNextChange(host);
      }
      expect(view.text.toString()).toBe(host.text.toString());
    }),
    { seed: 1, numRuns: 2000 },
  );
});
