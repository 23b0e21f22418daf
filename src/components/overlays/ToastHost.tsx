import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/atoms/Button';
import { IconCircle } from '@/components/atoms/IconCircle';
import { Text } from '@/components/atoms/Text';
import { FadeIn } from '@/motion/FadeIn';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

import { useOverlayStore } from './overlayStore';

type Props = {
  /** The modal window that contains this host; undefined for the app's own window. */
  layerId?: string;
};

const shortDurationMs = 3000;
const longDurationMs = 7000;
/** More than the height of a tab bar, or of an action bar with its caption. */
const bottomBarClearance = 112;

/** Every window has a host, and only the topmost shows the toast, so that no sheet covers it. */
export function ToastHost({ layerId }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useOverlayStore();
  const toast = useStore(store, (state) => (state.layerIds.at(-1) === layerId ? state.toast : null));

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.action || toast.tone === 'danger' ? longDurationMs : shortDurationMs;
    const timer = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) return null;
  const { tone, icon, message, action } = toast;

  // Over a sheet or dialog, only the top of the window is free.
  const isInModal = layerId !== undefined;
  const position = isInModal
    ? { top: insets.top + spacing.md }
    : { bottom: insets.bottom + bottomBarClearance };

  function runAction() {
    store.setState({ toast: null });
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      enabled={!isInModal}
      pointerEvents={action ? 'box-none' : 'none'}
      style={[styles.anchor, position]}
    >
      <FadeIn key={message} style={styles.toast}>
        <IconCircle icon={icon} tone={tone} size={34} />
        <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.message}>
          <Text variant="callout" weight="medium" numberOfLines={6}>
            {message}
          </Text>
        </View>
        {action && <Button size="small" variant="secondary" label={action.label} onPress={runAction} />}
      </FadeIn>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  anchor: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 10,
    maxWidth: sizes.maxSheetWidth,
    padding: spacing.sm,
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.2)',
  },
  message: { flexShrink: 1, paddingRight: spacing.sm },
}));
