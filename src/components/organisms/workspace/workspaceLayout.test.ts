import fc from 'fast-check';

import { createTestApp } from '@dev/testing/createTestApp';

import { layOutPreviewBelowCode, layOutTablet } from './workspaceLayout';

test('leaves the code at least 320 dp on a tablet, whatever sizes were stored', async () => {
  const defaults = (await createTestApp()).settings.store.getState();
  const storedSize = fc.integer({ min: -500, max: 3000 });
  fc.assert(
    fc.property(
      fc.integer({ min: 840, max: 2000 }),
      storedSize,
      storedSize,
      (width, filesPaneWidth, previewPaneWidth) => {
        const { frames } = layOutTablet(
          { width, height: 700 },
          { ...defaults, filesPaneWidth, previewPaneWidth },
          'terminal',
        );

        expect(frames.code?.width).toBeGreaterThanOrEqual(320);
      },
    ),
    { seed: 1 },
  );
});

test('keeps both halves of the phone split on screen', () => {
  const { frames } = layOutPreviewBelowCode({ width: 400, height: 1000 }, 1);

  expect([frames.code?.height, frames.preview?.height]).toEqual([200, 800]);
});
