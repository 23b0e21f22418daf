import { useEffect, useState } from 'react';
import type { LayoutRectangle } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { PreviewState } from '@/services/preview/previewState';
import { findWidgetAt, type Point, type PreviewWidget, type WidgetTree } from '@/services/preview/widgetTree';
import type { Project } from '@/services/projects/Project';

import { useErrorToast } from '../common/useErrorToast';
import { usePreviewActions } from './usePreviewActions';

/** The app needs a few frames to lay itself out after its view changes size. */
const REFRESH_DELAY_MS = 250;

export type Inspector = ReturnType<typeof useInspector>;

/** Inspect mode: which widget is selected, kept current across reloads and resizes. */
export function useInspector(
  project: Project,
  { isAppResponding, lastReload }: PreviewState,
  isVisible: boolean,
) {
  const { preview } = useServices();
  const { openLocation } = usePreviewActions(project);
  const showError = useErrorToast();
  const [isActive, setIsActive] = useState(false);
  const [selection, setSelection] = useState<{ tree: WidgetTree; widgetId: number | null } | null>(null);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  if (isActive && !isAppResponding) setIsActive(false);

  const needsRefresh = isActive && isVisible && selection !== null;
  useEffect(() => {
    if (!needsRefresh) return;
    const timer = setTimeout(() => {
      preview.getWidgetTree(project.id).then(
        (tree) => setSelection((current) => current && { ...current, tree }),
        () => setSelection(null),
      );
    }, REFRESH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [preview, project.id, needsRefresh, layout, lastReload]);

  async function selectWidget(tree: WidgetTree, widget: PreviewWidget | null) {
    setSelection({ tree, widgetId: widget?.id ?? null });
    if (widget) await openLocation(widget.location);
  }

  async function inspectPoint({ x, y }: Point) {
    const tree = await preview.getWidgetTree(project.id);
    const scale = tree.width / (layout?.width ?? tree.width);
    await selectWidget(tree, findWidgetAt(tree.widgets, { x: x * scale, y: y * scale }));
  }

  return {
    isActive,
    /** Null until the first tap. */
    tree: selection?.tree ?? null,
    selectedWidget: selection?.tree.widgets.find(({ id }) => id === selection.widgetId) ?? null,
    selectWidget,
    setLayout,
    inspectPoint: (point: Point) => void inspectPoint(point).catch(showError),
    toggle: () => {
      setSelection(null);
      setIsActive(!isActive);
    },
  };
}
