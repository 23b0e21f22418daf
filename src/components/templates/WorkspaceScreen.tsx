import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useWindowClass } from '@/theme/useWindowClass';

import { useScreenStyles } from './useScreenStyles';

type Props = { header: ReactNode; tabBar: ReactNode; children: ReactNode };

// On a phone the tab bar covers the bottom inset.
const safeEdges = { phone: ['top', 'left', 'right'], tablet: ['top', 'left', 'right', 'bottom'] } as const;

/** Gives the whole width to its panes, and shrinks them above the keyboard. */
export function WorkspaceScreen({ header, tabBar, children }: Props) {
  const styles = useScreenStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={safeEdges[useWindowClass()]} style={styles.fill}>
        {header}
        {children}
        {tabBar}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
