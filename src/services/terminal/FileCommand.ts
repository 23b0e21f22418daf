import type { EditorService } from '../editor/EditorService';
import type { Project } from '../projects/Project';
import type { SessionFiles } from './SessionFiles';

export interface FileCommandContext {
  project: Project;
  files: SessionFiles;
  editor: Pick<EditorService, 'handlePathDeleted' | 'handlePathMoved'>;
  print: (text: string) => void;
}

/** A built-in that works on files. It reports a failure by throwing. */
export type FileCommand = (args: string[], context: FileCommandContext) => Promise<void>;
