export const WIDGET_TYPES = [
  'Column',
  'Row',
  'Text',
  'Button',
  'Image',
  'List',
  'TextField',
  'AppBar',
] as const;
export type WidgetType = (typeof WIDGET_TYPES)[number];

/** The values of each property, its default first. */
export const PROPERTY_OPTIONS = {
  mainAxisAlignment: ['start', 'center', 'end', 'spaceBetween'],
  crossAxisAlignment: ['start', 'center', 'end', 'stretch'],
  spacing: ['8', '16', '24', '32'],
  textStyle: ['bodyLarge', 'titleLarge', 'headlineMedium'],
  textAlign: ['left', 'center', 'right'],
  buttonStyle: ['filled', 'tonal', 'outlined', 'text'],
  shape: ['rounded', 'rectangle', 'circle'],
  itemLeading: ['avatar', 'checkbox', 'none'],
  itemTrailing: ['none', 'chevron'],
  decoration: ['outlined', 'filled'],
  input: ['text', 'email', 'number', 'password'],
  leading: ['none', 'back', 'menu'],
  action: ['none', 'search', 'more'],
} as const;

export type PropertyName = keyof typeof PROPERTY_OPTIONS;
export type Properties = { [Name in PropertyName]: (typeof PROPERTY_OPTIONS)[Name][number] };

/** Lengths are in logical pixels of the sketched screen. */
export interface SketchNode {
  id: string;
  type: WidgetType;
  label: string;
  /** `x` and `y` apply at the top level only: a Column or a Row positions its children. */
  x: number;
  y: number;
  width: number;
  /** For a Column or a Row, the minimum: it grows to hold its children. */
  height: number;
  properties: Partial<Properties>;
  children: SketchNode[];
}

export const SCREEN_SIZE = { width: 360, height: 640 };
export const SCREEN_MARGIN = 16;
export const MAX_SKETCH_HEIGHT = 2 * SCREEN_SIZE.height;
export const MAX_WIDGET_COUNT = 100;
export const MAX_LABEL_LENGTH = 200;
export const MIN_WIDGET_SIZE = 24;
export const GRID_SIZE = 8;

const CONTENT_WIDTH = SCREEN_SIZE.width - 2 * SCREEN_MARGIN;
const FLEX_PROPERTIES: PropertyName[] = ['mainAxisAlignment', 'crossAxisAlignment', 'spacing'];

const WIDGET_DEFAULTS: Record<WidgetType, { width: number; height: number; propertyNames: PropertyName[] }> =
  {
    Column: { width: CONTENT_WIDTH, height: 160, propertyNames: FLEX_PROPERTIES },
    Row: { width: CONTENT_WIDTH, height: 64, propertyNames: FLEX_PROPERTIES },
    Text: { width: CONTENT_WIDTH, height: 40, propertyNames: ['textStyle', 'textAlign'] },
    Button: { width: 144, height: 40, propertyNames: ['buttonStyle'] },
    Image: { width: CONTENT_WIDTH, height: 136, propertyNames: ['shape'] },
    List: { width: CONTENT_WIDTH, height: 168, propertyNames: ['itemLeading', 'itemTrailing'] },
    TextField: { width: CONTENT_WIDTH, height: 56, propertyNames: ['decoration', 'input'] },
    AppBar: { width: SCREEN_SIZE.width, height: 64, propertyNames: ['leading', 'action'] },
  };

export function createNode(id: string, type: WidgetType): SketchNode {
  const { width, height } = WIDGET_DEFAULTS[type];
  return { id, type, label: '', x: 0, y: 0, width, height, properties: {}, children: [] };
}

export function listPropertyNames({ type }: SketchNode): PropertyName[] {
  return WIDGET_DEFAULTS[type].propertyNames;
}

export function getProperty<Name extends PropertyName>(node: SketchNode, name: Name): Properties[Name] {
  return node.properties[name] ?? (PROPERTY_OPTIONS[name][0] as Properties[Name]);
}

export function isContainer({ type }: SketchNode): boolean {
  return type === 'Column' || type === 'Row';
}

/** Every node of the trees, parents first. */
export function flattenNodes(nodes: SketchNode[]): SketchNode[] {
  return nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);
}
