import { PreviewConsole } from './PreviewConsole';

function listEntries(texts: string[]) {
  const appConsole = new PreviewConsole();
  const messages = texts.map((text) => ({ level: 'log' as const, text }));
  appConsole.appendMessages(messages, { name: 'demo_app', directory: '/app' });
  return appConsole.store.getState().entries;
}

test('counts a repeated message instead of listing it again', () => {
  expect(listEntries(['tick', 'tick', 'done'])).toMatchObject([
    { text: 'tick', repeatCount: 2 },
    { text: 'done', repeatCount: 1 },
  ]);
});

test('keeps the newest 500 entries', () => {
  const entries = listEntries(Array.from({ length: 600 }, (_, index) => String(index)));

  expect([entries.length, entries[0]?.text]).toEqual([500, '100']);
});
