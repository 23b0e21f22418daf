import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import type { Action } from '@/components/molecules/Action';
import { StateMessage } from '@/components/molecules/StateMessage';
import { createStyles } from '@/theme/createStyles';

type Props = {
  kind?: 'empty' | 'error';
  icon?: LucideIcon;
  title: string;
  message?: string;
  action: Action;
  /** Drops the icon and shrinks the button, to fit below the code. */
  isCompact: boolean;
  children?: ReactNode;
};

export function PaneMessage({ isCompact, ...props }: Props) {
  const styles = useStyles();
  const { kind, title, message, action, children } = props;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isCompact ? (
        <View role={kind === 'error' ? 'alert' : undefined} style={styles.compact}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {message ? (
            <Text variant="callout" color="textSecondary" align="center">
              {message}
            </Text>
          ) : null}
          {children}
          <Button size="small" {...action} style={styles.compactAction} />
        </View>
      ) : (
        <StateMessage {...props} />
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.screen },
  compact: { gap: spacing.sm, paddingVertical: spacing.md },
  compactAction: { alignSelf: 'center', minWidth: 160, marginTop: spacing.xs },
}));
