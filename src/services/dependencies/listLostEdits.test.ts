import { listLostEdits } from './listLostEdits';

const BACKUP = {
  manifestCopy: 'version: 1.0.0\nhttp: ^1.0.0\n',
  changedManifest: 'version: 1.0.0\nhttp: ^2.0.0\n',
};

test.each([
  ['as the update left it', BACKUP.changedManifest],
  ['already rolled back', BACKUP.manifestCopy],
])('finds nothing in a manifest that is %s', (_, manifest) => {
  expect(listLostEdits(BACKUP, manifest)).toEqual([]);
});

test("lists the user's edits without the update's own", () => {
  expect(listLostEdits(BACKUP, 'version: 1.1.0\nhttp: ^2.0.0\n')).toEqual([
    { kind: 'removed', text: 'version: 1.0.0' },
    { kind: 'added', text: 'version: 1.1.0' },
  ]);
});
