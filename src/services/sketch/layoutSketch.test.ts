import { createTestNode } from './__fixtures__/createTestNode';
import { layoutSketch, measureCanvas } from './layoutSketch';
import type { SketchNode } from './SketchNode';

const createButton = (label: string) => createTestNode('Button', { label, width: 100, height: 40 });

function layoutChildren(container: SketchNode) {
  return layoutSketch([container])
    .slice(1)
    .map(({ frame }) => frame);
}

test.each([
  ['start', [8, 116]],
  ['center', [60, 168]],
  ['end', [112, 220]],
  ['spaceBetween', [8, 220]],
] as const)('positions the children of a Row for mainAxisAlignment %s', (mainAxisAlignment, expectedX) => {
  const children = [createButton('A'), createButton('B')];
  const row = createTestNode('Row', { children, properties: { mainAxisAlignment } });

  expect(layoutChildren(row).map(({ x }) => x)).toEqual(expectedX);
});

test.each([
  ['start', { x: 8, width: 100 }],
  ['center', { x: 114, width: 100 }],
  ['end', { x: 220, width: 100 }],
  ['stretch', { x: 8, width: 312 }],
] as const)('positions the child of a Column for crossAxisAlignment %s', (crossAxisAlignment, expected) => {
  const column = createTestNode('Column', {
    children: [createButton('A')],
    properties: { crossAxisAlignment },
  });

  expect(layoutChildren(column)).toMatchObject([expected]);
});

test('grows a Column to hold its children', () => {
  const column = createTestNode('Column', { height: 24, children: [createButton('A'), createButton('B')] });

  expect(layoutSketch([column])[0]?.frame.height).toBe(104);
});

test('shrinks children that are too wide for their Row', () => {
  const row = createTestNode('Row', { children: [createTestNode('Text'), createTestNode('TextField')] });

  const [, last] = layoutChildren(row);

  expect(last && last.x + last.width).toBeCloseTo(320);
});

test('extends the canvas to the lowest widget', () => {
  expect(measureCanvas([createTestNode('Image', { y: 600, height: 200 })]).height).toBe(800);
});
