import { createI18n } from '@/i18n/createI18n';

import { createWidget } from '../preview/__fixtures__/createWidget';
import { createAnnotationPrompt } from './createAnnotationPrompt';
import type { Mark } from './marks';

function createPrompt(...marks: Partial<Mark>[]): string {
  const defaults = { circle: { x: 0, y: 0, radius: 32 }, note: '', widgets: [] };
  return createAnnotationPrompt(
    createI18n('en'),
    'demo_app',
    marks.map((mark) => ({ ...defaults, ...mark })),
  );
}

test('lists each note under its number with its widgets and their lines', () => {
  const widgets = [{ ...createWidget(42, null, 'Text'), text: 'Say "hi"' }];

  expect(createPrompt({}, { note: 'Make it bold', widgets })).toContain(
    '2. Make it bold\n   Widgets in the circle:\n   - Text "Say \\"hi\\"" (lib/main.dart:42)',
  );
});

test('indents the further lines of a note', () => {
  expect(createPrompt({ note: 'First\r\n2. Second' })).toContain('1. First\n   2. Second\n');
});

test('does not expand translation syntax in a note', () => {
  const note = '{{name}} $t(common:copied) $& <b>青</b>';

  expect(createPrompt({ note })).toContain(note);
});

test('says when a circle holds no widget', () => {
  expect(createPrompt({ note: 'Add a logo' })).toContain("No widget from the project's code");
});
