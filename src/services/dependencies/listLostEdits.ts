import { diffArrays } from 'diff';

import type { DependencyBackup } from './DependencyBackups';

export interface LineEdit {
  kind: 'added' | 'removed';
  text: string;
}

/** The lines added to or removed from the manifest since the backup's update, which rolling back undoes. */
export function listLostEdits(
  { manifestCopy, changedManifest }: Pick<DependencyBackup, 'manifestCopy' | 'changedManifest'>,
  currentManifest: string,
): LineEdit[] {
  const editsSinceUpdate = listLineEdits(changedManifest, currentManifest);
  return listLineEdits(manifestCopy, currentManifest).filter((edit) =>
    editsSinceUpdate.some(({ kind, text }) => kind === edit.kind && text === edit.text),
  );
}

function listLineEdits(before: string, after: string): LineEdit[] {
  const splitLines = (text: string) => text.split(/\r?\n/).filter((line) => line.trim() !== '');
  return diffArrays(splitLines(before), splitLines(after))
    .filter(({ added, removed }) => added || removed)
    .flatMap(({ added, value }) =>
      value.map((text): LineEdit => ({ kind: added ? 'added' : 'removed', text })),
    );
}
