import { StyleSheet, View } from 'react-native';

import type { ContainerDrop } from '@/services/sketch/hitTesting';
import { insetFrame, type NodeLayout } from '@/services/sketch/layoutSketch';
import { lightColors } from '@/theme/colors';

import { getFrameStyle } from './SketchWidgets';
import { materialColors } from './widgets/material';

type Props = {
  selected: NodeLayout | null;
  isMoving: boolean;
  containerDrop: ContainerDrop | null;
  scale: number;
};

const OUTLINE_WIDTH = 2;
const HANDLE_SIZE_DP = 16;

/** The selection's outline and resize handle, or where the dragged widget would land. */
export function SketchOverlay({ selected, isMoving, containerDrop, scale }: Props) {
  const handleSize = HANDLE_SIZE_DP / scale;
  const handleFrame = {
    width: handleSize,
    height: handleSize,
    right: -handleSize / 2,
    bottom: -handleSize / 2,
  };
  return (
    <>
      {selected && isMoving && <View style={[getFrameStyle(selected.frame), styles.origin]} />}
      {selected && !isMoving && (
        <View style={[getFrameStyle(insetFrame(selected.frame, -OUTLINE_WIDTH)), styles.outline]}>
          {selected.node.type !== 'AppBar' && (
            <View testID="resize-handle" style={[styles.handle, handleFrame]} />
          )}
        </View>
      )}
      {containerDrop && (
        <>
          <View style={[getFrameStyle(containerDrop.container.frame), styles.outline, styles.target]} />
          <View style={[getFrameStyle(containerDrop.indicator), styles.indicator]} />
        </>
      )}
    </>
  );
}

// The canvas is light in both themes.
const styles = StyleSheet.create({
  outline: { borderWidth: OUTLINE_WIDTH, borderRadius: 6, borderColor: lightColors.highlight },
  handle: {
    position: 'absolute',
    borderRadius: 999,
    borderWidth: 3,
    borderColor: lightColors.highlight,
    backgroundColor: lightColors.background,
  },
  origin: { opacity: 0.75, backgroundColor: materialColors.surface },
  target: { backgroundColor: `${lightColors.highlight}14` },
  // Above the dragged widget, which would otherwise hide it.
  indicator: { zIndex: 1, borderRadius: 2, backgroundColor: lightColors.highlight },
});
