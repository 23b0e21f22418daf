import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/molecules/ScreenHeader';
import { spacing } from '@/theme/tokens';

import { useScreenStyles } from './useScreenStyles';

type Props = ComponentProps<typeof ScreenHeader> & {
  /** An `ActionBar`, which stays above the keyboard. */
  actionBar?: ReactNode;
  children: ReactNode;
};

/** Keeps a field's hint or error visible under the caret. */
const caretClearance = 56;

export function FormScreen({ actionBar, children, ...header }: Props) {
  const styles = useScreenStyles();
  const insets = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.column}>
        <ScreenHeader {...header} />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={actionBarHeight + caretClearance}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
      >
        <View style={[styles.column, styles.margins, styles.scrollContent, { gap: spacing.lg }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
      >
        {actionBar}
      </KeyboardStickyView>
    </SafeAreaView>
  );
}
