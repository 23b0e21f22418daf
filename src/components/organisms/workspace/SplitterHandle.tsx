import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useServices } from '@/hooks/useServices';
import { createStyles } from '@/theme/createStyles';

import type { Splitter } from './workspaceLayout';

type Props = { splitter: Splitter };
type Pointer = { absoluteX: number; absoluteY: number };

const GRIP_LENGTH = 96;
const GRIP_THICKNESS = 24;
const ACCESSIBILITY_STEP_DP = 48;
const accessibilityActions = [{ name: 'increment' }, { name: 'decrement' }];

/** Draws a pane's edge. Only its middle takes the drag, so the controls beside the edge stay tappable. */
export function SplitterHandle({ splitter: { setting, frame, value, valuePerDp } }: Props) {
  const { t } = useTranslation('workspace');
  const styles = useStyles();
  const { settings } = useServices();
  const showError = useErrorToast();
  const isVertical = frame.width === 0;
  const dragStart = useRef({ value, position: 0 });
  const saveValue = (newValue: number) =>
    void settings.updateSettings({ [setting]: newValue }).catch(showError);
  const getPosition = ({ absoluteX, absoluteY }: Pointer) => (isVertical ? absoluteX : absoluteY);
  const getDraggedValue = (pointer: Pointer) =>
    dragStart.current.value + (getPosition(pointer) - dragStart.current.position) * valuePerDp;

  const pan = usePanGesture({
    runOnJS: true,
    onBegin: (pointer) => {
      dragStart.current = { value, position: getPosition(pointer) };
    },
    onUpdate: (pointer) => settings.store.setState({ [setting]: getDraggedValue(pointer) }),
    onDeactivate: (pointer) => saveValue(getDraggedValue(pointer)),
  });

  const width = isVertical ? GRIP_THICKNESS : GRIP_LENGTH;
  const height = isVertical ? GRIP_LENGTH : GRIP_THICKNESS;
  const left = frame.left + (frame.width - width) / 2;
  const top = frame.top + (frame.height - height) / 2;
  const sizeDp = Math.round(value / Math.abs(valuePerDp));
  return (
    <>
      <View style={[styles.line, frame, isVertical ? { width: 1 } : { height: 1 }]} />
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="slider"
          aria-label={t(`resize.${setting}`)}
          aria-valuenow={sizeDp}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            saveValue(
              value + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_DP * Math.abs(valuePerDp),
            )
          }
          style={[styles.grip, { left, top, width, height }]}
        >
          <View style={[styles.mark, isVertical ? styles.verticalMark : styles.horizontalMark]} />
        </View>
      </GestureDetector>
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  line: { position: 'absolute', backgroundColor: colors.border, pointerEvents: 'none' },
  grip: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  mark: { borderRadius: radii.pill, backgroundColor: colors.textTertiary },
  verticalMark: { width: 4, height: 32 },
  horizontalMark: { width: 32, height: 4 },
}));
