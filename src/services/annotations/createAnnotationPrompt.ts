import type { i18n } from 'i18next';

import { formatLocation } from '../preview/sourceLocations';
import type { Mark, WidgetReference } from './marks';

const MAX_WIDGET_TEXT_LENGTH = 80;

function describeWidget({ type, text, location }: WidgetReference): string {
  const excerpt =
    text && text.length > MAX_WIDGET_TEXT_LENGTH ? `${text.slice(0, MAX_WIDGET_TEXT_LENGTH)}…` : text;
  return `   - ${excerpt ? `${type} ${JSON.stringify(excerpt)}` : type} (${formatLocation(location)})`;
}

export function createAnnotationPrompt({ t }: i18n, projectName: string, marks: Mark[]): string {
  const sections = marks.map(({ note, widgets }, index) => {
    // The indent keeps a note's own lines from reading as another numbered item.
    const noteText = note === '' ? t('annotate:prompt.noNote') : note.replace(/\r\n?|\n/g, '\n   ');
    const heading = t(widgets.length > 0 ? 'annotate:prompt.widgets' : 'annotate:prompt.noWidgets');
    return [`${index + 1}. ${noteText}`, `   ${heading}`, ...widgets.map(describeWidget)].join('\n');
  });
  return [t('annotate:prompt.introduction', { name: JSON.stringify(projectName) }), ...sections].join('\n\n');
}
