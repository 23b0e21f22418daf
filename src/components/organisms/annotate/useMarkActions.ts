import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useMenu } from '@/components/overlays/useMenu';
import type { OpenAnnotation } from '@/services/annotations/AnnotationService';
import {
  addMark,
  type Circle,
  findMarkIndexAt,
  fitCircle,
  MAX_NOTE_LENGTH,
  type WidgetReference,
} from '@/services/annotations/marks';
import { formatLocation } from '@/services/preview/sourceLocations';
import type { Point } from '@/services/preview/widgetTree';

/** The menu is not virtualized. */
const MAX_MENU_ITEM_COUNT = 60;

export function formatWidget({ type, location }: WidgetReference): string {
  return `${type} · ${formatLocation(location)}`;
}

export function useMarkActions({ document, widgets }: OpenAnnotation) {
  const { t } = useTranslation('annotate');
  const dialogs = useDialogs();
  const menu = useMenu();
  const showError = useErrorToast();
  const getMarks = () => document.store.getState().value;

  async function editNote(index: number) {
    const mark = getMarks()[index];
    if (!mark) return;
    const note = await dialogs.prompt({
      title: t('note.title', { number: index + 1 }),
      message: mark.widgets[0] ? formatWidget(mark.widgets[0]) : t('noWidget'),
      label: t('note.label'),
      confirmLabel: t('note.save'),
      initialValue: mark.note,
      maxLength: MAX_NOTE_LENGTH,
      multiline: true,
    });
    if (note === null) return;
    document.applyEdit((marks) =>
      marks.map((other) => (other === mark ? { ...mark, note: note.trim() } : other)),
    );
  }

  function addCircle(circle: Circle) {
    try {
      document.applyEdit((marks) => addMark(marks, circle, widgets));
      void editNote(getMarks().length - 1);
    } catch (error) {
      showError(error);
    }
  }

  function handleTap(point: Point) {
    const index = findMarkIndexAt(getMarks(), point);
    if (index === null) addCircle(fitCircle([point]));
    else void editNote(index);
  }

  /** The alternative to drawing, which a screen reader cannot do. */
  async function pickWidget() {
    const namedWidgets = widgets.filter(({ text }) => text);
    const choices = (namedWidgets.length > 0 ? namedWidgets : widgets).slice(0, MAX_MENU_ITEM_COUNT);
    const widgetId = await menu.open({
      title: t('pickWidget'),
      items: choices.map((widget) => ({
        value: String(widget.id),
        label: widget.text || widget.type,
        subtitle: formatWidget(widget),
      })),
    });
    const bounds = choices.find(({ id }) => String(id) === widgetId)?.bounds;
    if (bounds) addCircle(fitCircle([bounds, { x: bounds.x + bounds.width, y: bounds.y + bounds.height }]));
  }

  function deleteMark(index: number) {
    document.applyEdit((marks) => marks.filter((_, otherIndex) => otherIndex !== index));
  }

  return { addCircle, handleTap, pickWidget, editNote, deleteMark };
}
