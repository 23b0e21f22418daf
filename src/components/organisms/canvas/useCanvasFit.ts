import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Point } from '@/services/preview/widgetTree';

export interface Size {
  width: number;
  height: number;
}

export type CanvasFit = ReturnType<typeof useCanvasFit>;

const MAX_SCALE = 1.5;

/** Centres a canvas of `size` in the view that gets `onLayout`. `scale` is 0 until that view is measured. */
export function useCanvasFit(size: Size, padding: number) {
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });
  const widthScale = (viewSize.width - 2 * padding) / size.width;
  const heightScale = (viewSize.height - 2 * padding) / size.height;
  const scale = Math.max(0, Math.min(MAX_SCALE, widthScale, heightScale));
  const width = Math.round(size.width * scale);
  const height = Math.round(size.height * scale);
  const left = Math.round((viewSize.width - width) / 2);
  const top = Math.round((viewSize.height - height) / 2);

  return {
    scale,
    frame: { position: 'absolute', left, top, width, height } as const,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A covered screen can report an empty layout, which would redraw the canvas on return.
      if (layout.width > 0) setViewSize(layout);
    },
    toCanvasPoint: ({ x, y }: Point): Point => ({ x: (x - left) / scale, y: (y - top) / scale }),
  };
}
