import { useEffect, useId, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FadeIn } from '@/motion/FadeIn';
import { createStyles } from '@/theme/createStyles';

import { useOverlayStore } from './overlayStore';
import { ToastHost } from './ToastHost';

type Props = {
  label: string;
  /** Called by the Android back button. */
  onRequestClose: () => void;
  onBackdropPress?: () => void;
  children: ReactNode;
};

/** A window above the app, which confines the screen reader and receives the back button. */
export function ModalLayer({ label, onRequestClose, onBackdropPress, children }: Props) {
  const styles = useStyles();
  const store = useOverlayStore();
  const layerId = useId();

  useEffect(() => {
    store.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () => store.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
  }, [layerId, store]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {/* An Android modal is outside the app's root view, so gestures need a root of their own. */}
      <GestureHandlerRootView style={styles.root}>
        <FadeIn offset={0} style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onBackdropPress} style={styles.pressArea} />
        </FadeIn>
        {children}
        <ToastHost layerId={layerId} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1 },
  // The window focuses its first child on opening, which would outline the whole screen.
  pressArea: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  backdrop: { backgroundColor: colors.scrim },
}));
