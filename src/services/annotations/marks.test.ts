import { createWidget } from '../preview/__fixtures__/createWidget';
import { addMark, type Circle, findMarkIndexAt, fitCircle, type Mark, MAX_MARK_COUNT } from './marks';

const widgets = [
  createWidget(1, null, 'Scaffold', [0, 0, 400, 600]),
  createWidget(2, 1, 'Text', [20, 100, 360, 20]),
  createWidget(3, 1, 'FloatingActionButton', [328, 528, 56, 56]),
  createWidget(4, 3, 'Icon', [344, 544, 24, 24]),
  createWidget(5, 1, 'Checkbox', [100, 300, 20, 20]),
  createWidget(6, 1, 'Switch', [160, 300, 40, 20]),
];

const createMark = (circle: Circle): Mark => ({ circle, note: '', widgets: [] });

test.each([
  [
    'a loop',
    [
      { x: 50, y: 100 },
      { x: 100, y: 60 },
      { x: 150, y: 100 },
      { x: 100, y: 140 },
    ],
    50,
  ],
  [
    'a line',
    [
      { x: 100, y: 40 },
      { x: 100, y: 160 },
    ],
    60,
  ],
  ['one point', [{ x: 100, y: 100 }], 32],
])('fits a circle to %s', (_description, stroke, radius) => {
  expect(fitCircle(stroke)).toEqual({ x: 100, y: 100, radius });
});

test.each([
  ['a button before its icon', { x: 356, y: 556, radius: 40 }, ['FloatingActionButton', 'Icon']],
  ['a wide widget that is partly circled', { x: 60, y: 110, radius: 32 }, ['Text']],
  ['two widgets without their background', { x: 145, y: 310, radius: 60 }, ['Checkbox', 'Switch']],
  ['the background when nothing else is circled', { x: 200, y: 450, radius: 32 }, ['Scaffold']],
  ['nothing outside every widget', { x: 900, y: 900, radius: 32 }, []],
])('references %s', (_description, circle, expectedTypes) => {
  const [mark] = addMark([], circle, widgets);

  expect(mark?.widgets.map(({ type }) => type)).toEqual(expectedTypes);
});

test('refuses a mark past the limit', () => {
  const circle = { x: 0, y: 0, radius: 32 };
  const marks = Array.from({ length: MAX_MARK_COUNT }, () => createMark(circle));

  expect(() => addMark(marks, circle, widgets)).toThrow(
    expect.objectContaining({ code: 'tooManyMarks' }) as Error,
  );
});

test('finds the smallest of overlapping circles', () => {
  const marks = [createMark({ x: 0, y: 0, radius: 100 }), createMark({ x: 10, y: 10, radius: 32 })];

  expect(findMarkIndexAt(marks, { x: 5, y: 5 })).toBe(1);
});
