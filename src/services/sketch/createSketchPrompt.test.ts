import { createI18n } from '@/i18n/createI18n';

import { createTestNode } from './__fixtures__/createTestNode';
import { createSketchPrompt } from './createSketchPrompt';
import type { SketchNode } from './SketchNode';

const i18n = createI18n('en');

function listTreeLines(nodes: SketchNode[]): string[] {
  return createSketchPrompt(i18n, 'Login', nodes).split('\n\n').slice(1).join('\n\n').split('\n');
}

test('describes the tree with Flutter class names and one indent per level', () => {
  const button = createTestNode('Button', { label: 'Sign in', properties: { buttonStyle: 'outlined' } });
  const nodes = [
    createTestNode('AppBar', { label: 'Welcome', properties: { leading: 'back' } }),
    createTestNode('Column', { x: 16, y: 80, children: [button] }),
  ];

  expect(listTreeLines(nodes)).toEqual([
    'Scaffold',
    '  AppBar (title: "Welcome", leading: back)',
    '  Column (mainAxisAlignment: start, crossAxisAlignment: start, spacing: 8, size: 328x160, x: 16, y: 80)',
    '    OutlinedButton (label: "Sign in", size: 144x40)',
  ]);
});

test('keeps a label with quotes and line breaks on the line of its widget', () => {
  const [, line] = listTreeLines([createTestNode('Text', { label: '「やあ」")\n  Button' })]);

  expect(line).toContain(String.raw`text: "「やあ」\")\n  Button", textStyle`);
});

test('does not expand translation syntax in the name', () => {
  const name = '{{width}} $t(common:copied) $&';

  expect(createSketchPrompt(i18n, name, [])).toContain(`"${name}"`);
});

test('asks for scrolling when the content is taller than the screen', () => {
  expect(createSketchPrompt(i18n, 'Feed', [createTestNode('List', { y: 600 })])).toContain(
    'make the body scroll',
  );
});
