import { createNode, type SketchNode, type WidgetType } from '../SketchNode';

/** A node whose id is its label, or its type when it has none. */
export function createTestNode(type: WidgetType, fields: Partial<SketchNode> = {}): SketchNode {
  return { ...createNode(fields.label ?? type, type), ...fields };
}
