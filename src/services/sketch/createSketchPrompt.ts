import type { i18n } from 'i18next';

import { layoutSketch, measureBottom, type NodeLayout } from './layoutSketch';
import { getProperty, listPropertyNames, SCREEN_SIZE, type SketchNode, type WidgetType } from './SketchNode';

const BUTTON_CLASSES = {
  filled: 'FilledButton',
  tonal: 'FilledButton.tonal',
  outlined: 'OutlinedButton',
  text: 'TextButton',
};

/** What a widget's label stands for in Flutter. */
const LABEL_ROLES: Record<WidgetType, string> = {
  Column: 'purpose',
  Row: 'purpose',
  Text: 'text',
  Button: 'label',
  Image: 'description',
  List: 'itemTitle',
  TextField: 'labelText',
  AppBar: 'title',
};

function getFlutterClass(node: SketchNode): string {
  if (node.type === 'Button') return BUTTON_CLASSES[getProperty(node, 'buttonStyle')];
  return node.type === 'List' ? 'ListView' : node.type;
}

function describeNode({ node, parent, depth, frame }: NodeLayout): string {
  // A JSON string keeps a label's quotes and line breaks from reading as part of the tree.
  const attributes = node.label === '' ? [] : [`${LABEL_ROLES[node.type]}: ${JSON.stringify(node.label)}`];
  for (const name of listPropertyNames(node)) {
    const value = getProperty(node, name);
    if (name !== 'buttonStyle' && value !== 'none') attributes.push(`${name}: ${value}`);
  }
  if (node.type !== 'AppBar') {
    attributes.push(`size: ${Math.round(frame.width)}x${Math.round(frame.height)}`);
    if (!parent) attributes.push(`x: ${frame.x}`, `y: ${frame.y}`);
  }
  const details = attributes.length > 0 ? ` (${attributes.join(', ')})` : '';
  return `${'  '.repeat(depth + 1)}${getFlutterClass(node)}${details}`;
}

export function createSketchPrompt({ t }: i18n, name: string, nodes: SketchNode[]): string {
  const instructions: string[] = [
    t('sketch:prompt.introduction', { name: JSON.stringify(name) }),
    t('sketch:prompt.measurements', SCREEN_SIZE),
  ];
  if (measureBottom(nodes) > SCREEN_SIZE.height) instructions.push(t('sketch:prompt.scrolling'));
  return [...instructions, '', 'Scaffold', ...layoutSketch(nodes).map(describeNode)].join('\n');
}
