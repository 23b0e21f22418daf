import { en } from './en';
import { ja } from './ja';

function flattenTexts(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]: [string, string | object]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = ''): string {
  return [...new Set(text.match(/\{\{\w+/g))].sort().join();
}

test('every Japanese text has the placeholders of its English text', () => {
  const englishTexts = new Map(flattenTexts(en));

  const mismatches = flattenTexts(ja).filter(
    ([key, text]) => listPlaceholders(text) !== listPlaceholders(englishTexts.get(key)),
  );

  expect(mismatches).toEqual([]);
});
