import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PipitMark } from '@/components/atoms/PipitMark';
import { Text } from '@/components/atoms/Text';
import { CenteredScreen } from '@/components/templates/CenteredScreen';
import { createStyles } from '@/theme/createStyles';

type Props = { title: string; message: string; actionBar: ReactNode; children: ReactNode };

const TOP_MARGIN_RATIO = 0.06;

/** The content starts at a fixed height, so it stays still while the action bar changes size. */
export function SetupPage({ title, message, actionBar, children }: Props) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <CenteredScreen actionBar={actionBar}>
      <View style={[styles.page, { paddingTop: height * TOP_MARGIN_RATIO }]}>
        <PipitMark />
        <View style={styles.text}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text variant="bodyLarge" color="textSecondary">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </CenteredScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  page: { flexGrow: 1, gap: spacing.xl },
  text: { gap: spacing.sm },
}));
