import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { PreviewWidget, WidgetTree } from '@/services/preview/widgetTree';
import { createStyles } from '@/theme/createStyles';

import type { Inspector } from './useInspector';

type Props = { inspector: Inspector };

function getOutlineFrame({ bounds }: PreviewWidget, { width, height }: WidgetTree): ViewStyle {
  return {
    left: `${(bounds.x / width) * 100}%`,
    top: `${(bounds.y / height) * 100}%`,
    width: `${(bounds.width / width) * 100}%`,
    height: `${(bounds.height / height) * 100}%`,
  };
}

/** Covers the app, so that a tap selects a widget instead of pressing it. */
export function InspectorOverlay({ inspector: { tree, selectedWidget, inspectPoint, setLayout } }: Props) {
  const { t } = useTranslation('preview');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('inspector.surface')}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        inspectPoint({ x: nativeEvent.locationX, y: nativeEvent.locationY })
      }
    >
      {tree && selectedWidget && (
        <View testID="inspector-outline" style={[styles.outline, getOutlineFrame(selectedWidget, tree)]} />
      )}
    </View>
  );
}

// The outline lies on the user's app, whose colours do not follow Pipit's theme.
const OUTLINE_COLOR = '#1F7AFF';

const useStyles = createStyles(() => ({
  outline: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: 2,
    borderRadius: 4,
    borderColor: OUTLINE_COLOR,
    backgroundColor: `${OUTLINE_COLOR}29`,
  },
}));
