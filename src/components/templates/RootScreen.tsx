import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Text } from '@/components/atoms/Text';
import { createStyles } from '@/theme/createStyles';

import { ScreenBody, type BodyLayout } from './ScreenBody';
import { useScreenStyles } from './useScreenStyles';

type Props = {
  title: string;
  /** A control beside the title. */
  action?: ReactNode;
  /** Stays under the title while the body scrolls. */
  banner?: ReactNode;
  layout?: BodyLayout;
  children: ReactNode;
};

// The tab bar covers the bottom inset.
const safeEdges = ['top', 'left', 'right'] as const;

export function RootScreen({ title, action, banner, layout = 'scroll', children }: Props) {
  const screenStyles = useScreenStyles();
  const styles = useStyles();
  return (
    <SafeAreaView edges={safeEdges} style={screenStyles.screen}>
      <View style={[screenStyles.column, screenStyles.margins, styles.header]}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="largeTitle" style={screenStyles.fill}>
            {title}
          </Text>
          {action}
        </View>
        {banner}
      </View>
      <ScreenBody layout={layout}>{children}</ScreenBody>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
}));
