import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/createStyles';

import { ScreenBody } from './ScreenBody';
import { useScreenStyles } from './useScreenStyles';

type Props = { actionBar?: ReactNode; children: ReactNode };

/** A screen without a header. Its content is centred, and scrolls when it is too tall. */
export function CenteredScreen({ actionBar, children }: Props) {
  const screenStyles = useScreenStyles();
  const styles = useStyles();
  return (
    <SafeAreaView style={screenStyles.screen}>
      <ScreenBody layout="scroll">
        <View style={styles.content}>{children}</View>
      </ScreenBody>
      {actionBar}
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
}));
