import { useStore } from 'zustand';

import type { TabsState } from '@/services/editor/TabSet';
import type { Project } from '@/services/projects/Project';

import { useServices } from './useServices';

/** Selects from the project's open tabs, such as `(state) => state.activeTab?.path`. */
export function useEditorTabs<Selected>(project: Project, select: (state: TabsState) => Selected): Selected {
  return useStore(useServices().editor.getSession(project).store, select);
}
