import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useServices } from '@/hooks/useServices';
import { assertValidSketch, getDefaultDestination, insertNode } from '@/services/sketch/editSketch';
import { findLayout, layoutSketch } from '@/services/sketch/layoutSketch';
import { createNode, type SketchNode, type WidgetType } from '@/services/sketch/SketchNode';
import type { OpenSketch } from '@/services/sketch/SketchService';

export type SketchEditorState = ReturnType<typeof useSketchEditor>;

export function useSketchEditor({ document }: OpenSketch) {
  const { random } = useServices().platform;
  const showError = useErrorToast();
  const nodes = useStore(document.store, ({ value }) => value);
  const layouts = useMemo(() => layoutSketch(nodes), [nodes]);
  const [selectedId, selectNode] = useState<string | null>(null);

  /** Returns false, and says why, when the result would pass a limit. */
  function applyEdit(edit: (nodes: SketchNode[]) => SketchNode[]): boolean {
    try {
      document.applyEdit((currentNodes) => {
        const newNodes = edit(currentNodes);
        assertValidSketch(newNodes);
        return newNodes;
      });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  function addWidget(type: WidgetType, destination = getDefaultDestination(nodes, selectedId)) {
    const node = createNode(random.createUuid(), type);
    if (applyEdit((currentNodes) => insertNode(currentNodes, node, destination))) selectNode(node.id);
  }

  return { nodes, layouts, selected: findLayout(layouts, selectedId), selectNode, applyEdit, addWidget };
}
