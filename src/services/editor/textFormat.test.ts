import fc from 'fast-check';

import { computeChanges, parseFileText, serializeFileText } from './textFormat';

const fileTexts = fc.string({ unit: fc.constantFrom('a', 'b', '語', '😀', '\n', '\r\n', '\r', '\uFEFF') });

test('serializes any parsed file to the same text', () => {
  fc.assert(
    fc.property(fileTexts, (fileText) => {
      const { text, format } = parseFileText(fileText);
      expect(serializeFileText(text, format)).toBe(fileText);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('hides the BOM and the carriage returns of a CRLF file', () => {
  expect(parseFileText('\uFEFFone\r\ntwo\r\n').text.toString()).toBe('one\ntwo\n');
});

test('computes changes that turn any text into any other', () => {
  fc.assert(
    fc.property(fileTexts, fileTexts, (sourceText, targetText) => {
      const source = parseFileText(sourceText).text;
      const target = parseFileText(targetText).text;
      expect(computeChanges(source, target).apply(source).toJSON()).toEqual(target.toJSON());
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('leaves the common leading and trailing lines out of the changes', () => {
  const changes = computeChanges(parseFileText('a\nb\nc').text, parseFileText('a\nX\nc').text);

  expect(changes.toJSON()).toEqual([2, [1, 'X'], 2]);
});
