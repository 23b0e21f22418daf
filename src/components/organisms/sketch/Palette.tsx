import { type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewInstance } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { PressableScale } from '@/motion/PressableScale';
import { WIDGET_TYPES, type WidgetType } from '@/services/sketch/SketchNode';
import { createStyles } from '@/theme/createStyles';

import type { SketchDrag } from './useSketchDrag';
import { widgetIcons } from './widgetIcons';

type Props = {
  canvasRef: RefObject<ViewInstance | null>;
  sketchDrag: SketchDrag;
  onAdd: (type: WidgetType) => void;
};

export function Palette(props: Props) {
  const { t } = useTranslation('sketch');
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label={t('palette')} style={styles.palette}>
      {WIDGET_TYPES.map((type) => (
        <PaletteTile key={type} type={type} {...props} />
      ))}
    </View>
  );
}

function PaletteTile({ type, canvasRef, sketchDrag, onAdd }: Props & { type: WidgetType }) {
  const { t } = useTranslation('sketch');
  const styles = useStyles();
  const canvasOrigin = useRef({ x: 0, y: 0 });
  const hasDragged = useRef(false);

  // The release that ends a drag can also arrive as a press.
  function handlePress() {
    if (!hasDragged.current) onAdd(type);
    hasDragged.current = false;
  }

  function toCanvasPoint({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }) {
    const { x, y } = canvasOrigin.current;
    return sketchDrag.fit.toCanvasPoint({ x: absoluteX - x, y: absoluteY - y });
  }

  const pan = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    onBegin: () => {
      hasDragged.current = false;
      canvasRef.current?.measureInWindow((x, y) => {
        canvasOrigin.current = { x, y };
      });
    },
    onActivate: (event) => {
      hasDragged.current = true;
      sketchDrag.startPaletteDrag(type, toCanvasPoint(event));
    },
    onUpdate: (event) => sketchDrag.updateDrag(toCanvasPoint(event)),
    onDeactivate: (event) => sketchDrag.endDrag(event.canceled ? null : toCanvasPoint(event)),
  });

  return (
    <View style={styles.cell}>
      <GestureDetector gesture={pan}>
        <View collapsable={false}>
          <PressableScale aria-label={t('addWidget', { type })} onPress={handlePress} style={styles.tile}>
            <Icon icon={widgetIcons[type]} size={18} />
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {type}
            </Text>
          </PressableScale>
        </View>
      </GestureDetector>
    </View>
  );
}

const cellPadding = 3;

const useStyles = createStyles(({ colors, radii }) => ({
  palette: { flexDirection: 'row', flexWrap: 'wrap', margin: -cellPadding },
  cell: { width: '25%', padding: cellPadding },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 50,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
