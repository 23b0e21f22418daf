import { createWidget } from './__fixtures__/createWidget';
import { findWidgetAt, listAncestors } from './widgetTree';

const icon = createWidget(8, 7, 'Icon', [344, 544, 24, 24]);
const widgets = [
  createWidget(1, null, 'HomePage'),
  createWidget(2, 1, 'Scaffold'),
  createWidget(3, 2, 'Text', [150, 290, 100, 20]),
  createWidget(4, 2, 'DropdownButton<String>', [0, 0, 120, 48]),
  createWidget(5, 4, 'Text', [8, 8, 60, 20]),
  createWidget(6, 2, 'AddButton', [328, 528, 56, 56]),
  createWidget(7, 6, 'FloatingActionButton', [328, 528, 56, 56]),
  icon,
  createWidget(9, 2, 'Align', [0, 200, 400, 200]),
];

test.each([
  ["a button's icon", 356, 556, 'FloatingActionButton'],
  ["a button's edge", 330, 530, 'FloatingActionButton'],
  ["a generic button's label", 10, 10, 'DropdownButton<String>'],
  ['a text under a larger sibling', 200, 300, 'Text'],
  ['widgets with equal bounds', 200, 100, 'Scaffold'],
])('a tap on %s (%i, %i) finds the %s', (_name, x, y, expectedType) => {
  expect(findWidgetAt(widgets, { x, y })?.type).toBe(expectedType);
});

test('a tap outside every widget finds nothing', () => {
  expect(findWidgetAt(widgets, { x: 500, y: 0 })).toBeNull();
});

test('lists ancestors from the root', () => {
  expect(listAncestors(widgets, icon).map(({ id }) => id)).toEqual([1, 2, 6, 7]);
});
