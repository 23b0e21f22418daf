import type { EditorService } from '../editor/EditorService';
import type { Project } from '../projects/Project';
import { getManifestPath } from './getManifestPath';
import { mergeEdits } from './mergeEdits';
import { safeParsePubspec } from './pubspec';
import { PubspecError } from './PubspecError';

/**
 * Saves the changes from `baseText` to `editedText` on top of whatever an editor tab, Git or a command
 * changed in the meantime. Rejects with `editConflict`, and writes nothing, when they do not fit together.
 */
export async function saveManifest(
  editor: EditorService,
  project: Project,
  baseText: string,
  editedText: string,
) {
  await editor.editFile(project, getManifestPath(project), (currentText) => {
    const mergedText = mergeEdits(baseText, editedText, currentText);
    // Two changes that share no line can still clash, as when both add the same key.
    if (mergedText === null || safeParsePubspec(mergedText) instanceof PubspecError) {
      throw new PubspecError('editConflict', 'pubspec.yaml no longer matches baseText', { lineNumber: 1 });
    }
    return mergedText;
  });
}
