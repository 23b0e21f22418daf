import fc from 'fast-check';

import { createTestNode } from './__fixtures__/createTestNode';
import {
  assertValidSketch,
  getDefaultDestination,
  insertNode,
  moveNode,
  removeNode,
  reorderNode,
  resizeNode,
} from './editSketch';
import { layoutSketch } from './layoutSketch';
import { flattenNodes, SCREEN_SIZE, type SketchNode, WIDGET_TYPES } from './SketchNode';

const text = createTestNode('Text');
const button = createTestNode('Button');
const column = createTestNode('Column', { children: [text, button] });
const listIds = (nodes: SketchNode[]) => flattenNodes(nodes).map(({ id }) => id);

test('snaps a dropped widget to the grid, inside the screen', () => {
  expect(insertNode([], button, { kind: 'screen', x: 300, y: 101 })).toMatchObject([{ x: 216, y: 104 }]);
});

test('moves the widgets down to make room for an AppBar', () => {
  const nodes = insertNode([{ ...text, y: 16 }], createTestNode('AppBar'), { kind: 'screenEnd' });

  expect(nodes).toMatchObject([{ type: 'AppBar', y: 0 }, { y: 72 }]);
});

test('moves the widgets below a container down when it grows', () => {
  const nodes = [column, createTestNode('TextField', { y: 168 })];

  const newNodes = insertNode(nodes, createTestNode('Image'), getDefaultDestination(nodes, 'Column'));

  expect(newNodes[1]?.y).toBe(256);
});

test.each([
  ['Column', { kind: 'container', containerId: 'Column', index: 2 }],
  ['Text', { kind: 'container', containerId: 'Column', index: 1 }],
  [null, { kind: 'screenEnd' }],
])('chooses the default destination while %s is selected', (selectedId, expected) => {
  expect(getDefaultDestination([column], selectedId)).toEqual(expected);
});

test('moves a child out of its container', () => {
  const nodes = moveNode([column], 'Button', { kind: 'screen', x: 16, y: 400 });

  expect(nodes).toMatchObject([{ children: [text] }, { id: 'Button', y: 400 }]);
});

test('does not move a container into itself', () => {
  expect(moveNode([column], 'Column', { kind: 'container', containerId: 'Column', index: 0 })).toEqual([
    column,
  ]);
});

test('removes a container with its children', () => {
  expect(removeNode([column], 'Column')).toEqual([]);
});

test('reorders the children of a container', () => {
  expect(listIds(reorderNode([column], 'Text', 1))).toEqual(['Column', 'Button', 'Text']);
});

test('swaps the positions of top-level widgets', () => {
  const nodes = [{ ...text, y: 16 }, createTestNode('Image', { y: 72 })];

  expect(reorderNode(nodes, 'Image', -1)).toMatchObject([
    { id: 'Image', y: 16 },
    { id: 'Text', y: 168 },
  ]);
});

test('limits a resize to the screen and the minimum size', () => {
  const nodes = resizeNode([{ ...button, x: 200 }], 'Button', { width: 900, height: -5 });

  expect(nodes).toMatchObject([{ width: 160, height: 24 }]);
});

test.each([
  ['duplicateAppBar', [createTestNode('AppBar'), createTestNode('AppBar')]],
  ['tooManyWidgets', Array.from({ length: 101 }, () => button)],
  ['tooTall', [{ ...button, y: 1248 }]],
])('refuses a sketch with %s', (code, nodes) => {
  expect(() => assertValidSketch(nodes)).toThrow(expect.objectContaining({ code }) as Error);
});

describe('after any sequence of edits', () => {
  const coordinate = fc.integer({ min: -100, max: 700 });
  const step = fc.record({
    type: fc.constantFrom(...WIDGET_TYPES.filter((type) => type !== 'AppBar')),
    sourceIndex: fc.nat(),
    targetIndex: fc.nat(),
    x: coordinate,
    y: coordinate,
    offset: fc.constantFrom(-1, 1),
  });
  // Each step adds one widget, then moves, resizes and reorders others.
  const editedSketch = fc.array(step, { maxLength: 20 }).map((steps) => {
    let nodes: SketchNode[] = [];
    for (const [index, { type, sourceIndex, targetIndex, x, y, offset }] of steps.entries()) {
      nodes = insertNode(nodes, createTestNode(type, { id: String(index) }), { kind: 'screen', x, y });
      const [sourceId, targetId] = [String(sourceIndex % (index + 1)), String(targetIndex % (index + 1))];
      nodes = moveNode(nodes, sourceId, getDefaultDestination(nodes, targetId));
      nodes = resizeNode(nodes, targetId, { width: x, height: y });
      nodes = reorderNode(nodes, sourceId, offset);
    }
    return { nodes, stepCount: steps.length };
  });

  test('no widget is lost or duplicated', () => {
    const property = fc.property(editedSketch, ({ nodes, stepCount }) => {
      expect(
        listIds(nodes)
          .map(Number)
          .sort((a, b) => a - b),
      ).toEqual([...Array(stepCount).keys()]);
    });
    fc.assert(property, { seed: 1 });
  });

  test('every top-level widget is within the width of the screen', () => {
    const property = fc.property(editedSketch, ({ nodes }) =>
      layoutSketch(nodes).every(
        ({ parent, frame }) => parent || (frame.x >= 0 && frame.x + frame.width <= SCREEN_SIZE.width),
      ),
    );
    fc.assert(property, { seed: 1 });
  });
});
