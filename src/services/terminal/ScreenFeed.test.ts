import { RESET_TERMINAL } from './ansi';
import { ScreenFeed } from './ScreenFeed';
import { Scrollback } from './Scrollback';

function createFeedFixture(initialText = '') {
  const scrollback = new Scrollback();
  scrollback.append(initialText);
  const writes: string[] = [];
  const feed = new ScreenFeed((text) => writes.push(text));
  feed.attachScrollback(scrollback);
  function acknowledgeAllWrites() {
    for (let index = 0; index < writes.length; index++) feed.acknowledgeWrite();
  }
  return { scrollback, feed, writes, acknowledgeAllWrites };
}

test('resets the screen and replays earlier output', () => {
  const { writes, feed } = createFeedFixture('earlier');

  expect(writes).toEqual([`${RESET_TERMINAL}earlier`]);
  expect(feed.isReplaying()).toBe(true);
});

test('joins the output that arrives while a write is pending', () => {
  const { scrollback, feed, writes } = createFeedFixture();
  scrollback.append('a');
  scrollback.append('b');

  feed.acknowledgeWrite();

  expect(writes).toEqual([RESET_TERMINAL, 'ab']);
});

test('writes nothing while it is paused', () => {
  const { scrollback, feed, writes } = createFeedFixture();
  feed.acknowledgeWrite();
  feed.setPaused(true);

  scrollback.append('hidden');

  expect(writes).toEqual([RESET_TERMINAL]);
});

test('skips to the last whole lines of a flood', () => {
  const { scrollback, writes, acknowledgeAllWrites } = createFeedFixture();
  for (let index = 0; index < 200_000; index++) scrollback.append(`line ${index}\r\n`);

  acknowledgeAllWrites();

  const screenText = writes.join('').split(RESET_TERMINAL).at(-1) ?? '';
  expect(screenText.length).toBeLessThanOrEqual(500_000);
  expect(screenText).toMatch(/^line \d+\r\n[^]*line 199999\r\n$/);
});

test('bounds output that has no line ending', () => {
  const { scrollback } = createFeedFixture('first\r\n');

  scrollback.append('x'.repeat(2_000_000));

  expect(scrollback.readSlice(0, Infinity).text.length).toBeLessThanOrEqual(500_000);
});
