import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createStyles } from '@/theme/createStyles';

type Props = { children: ReactNode };

export function TabScrollView({ children }: Props) {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xl },
}));
