import { create } from 'zustand';

export type WorkspacePane = 'files' | 'code' | 'preview' | 'terminal' | 'problems';

const usePanesByProject = create<Partial<Record<string, WorkspacePane>>>(() => ({}));

/** The pane that the project's workspace shows on a phone, or last brought forward on a tablet. */
export function useWorkspacePane(projectId: string): WorkspacePane {
  return usePanesByProject((panes) => panes[projectId] ?? 'code');
}

export function showWorkspacePane(projectId: string, pane: WorkspacePane): void {
  usePanesByProject.setState({ [projectId]: pane });
}
