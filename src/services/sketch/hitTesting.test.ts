import { createTestNode } from './__fixtures__/createTestNode';
import { findContainerDrop, findNodeAt } from './hitTesting';
import { layoutSketch } from './layoutSketch';

// The Text spans y 8 to 48, the Row 56 to 120.
const text = createTestNode('Text');
const row = createTestNode('Row');
const column = createTestNode('Column', { children: [text, row] });
const layouts = layoutSketch([column]);
const button = createTestNode('Button');

test('finds the child, not its container', () => {
  expect(findNodeAt(layouts, { x: 100, y: 20 })?.node).toBe(text);
});

test.each([
  ['above the first child', 12, 'Column', 0],
  ['between two children', 52, 'Column', 1],
  ['at the edge of a nested container', 58, 'Column', 1],
  ['inside a nested container', 90, 'Row', 0],
  ['below the last child', 150, 'Column', 2],
])('finds the destination of a drop %s', (_description, y, id, index) => {
  expect(findContainerDrop(layouts, button, { x: 100, y })).toMatchObject({
    container: { node: { id } },
    index,
  });
});

test('does not count the dragged child in the index', () => {
  expect(findContainerDrop(layouts, text, { x: 100, y: 150 })?.index).toBe(1);
});

test('does not drop a container into its own subtree', () => {
  expect(findContainerDrop(layouts, column, { x: 100, y: 90 })).toBeNull();
});

test('does not nest an AppBar', () => {
  expect(findContainerDrop(layouts, createTestNode('AppBar'), { x: 100, y: 90 })).toBeNull();
});
