import { create } from 'zustand';

export type WorkspacePane = 'files' | 'code' | 'preview' | 'terminal' | 'problems';

interface PaneSelection {
  /** The phone's selected tab. */
  pane: WorkspacePane;
  /** What a tablet shows below the code. */
  bottomPane: 'terminal' | 'problems';
}

const INITIAL_SELECTION: PaneSelection = { pane: 'code', bottomPane: 'terminal' };

const useSelectionsByProject = create<Partial<Record<string, PaneSelection>>>(() => ({}));

export function useWorkspacePane(projectId: string): PaneSelection {
  return useSelectionsByProject((selections) => selections[projectId] ?? INITIAL_SELECTION);
}

export function showWorkspacePane(projectId: string, pane: WorkspacePane): void {
  useSelectionsByProject.setState((selections) => {
    const { bottomPane } = selections[projectId] ?? INITIAL_SELECTION;
    return {
      [projectId]: { pane, bottomPane: pane === 'terminal' || pane === 'problems' ? pane : bottomPane },
    };
  });
}
