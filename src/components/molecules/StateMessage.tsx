import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { IconCircle } from '@/components/atoms/IconCircle';
import { Text } from '@/components/atoms/Text';
import { FadeIn } from '@/motion/FadeIn';
import { createStyles } from '@/theme/createStyles';

import type { Action } from './Action';

type Props = {
  kind?: keyof typeof appearanceByKind;
  icon?: LucideIcon;
  title: string;
  message?: string;
  /** Adds a Retry button. */
  onRetry?: () => unknown;
  action?: Action;
  secondaryActions?: readonly Action[];
  children?: ReactNode;
};

const appearanceByKind = {
  empty: { icon: Inbox, tone: 'highlight' },
  error: { icon: CircleAlert, tone: 'danger' },
  offline: { icon: WifiOff, tone: 'warning' },
} as const;

/** Fills the free space with an empty, error or offline state. */
export function StateMessage({
  kind = 'empty',
  icon,
  title,
  message,
  onRetry,
  action,
  secondaryActions,
  children,
}: Props) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const appearance = appearanceByKind[kind];
  return (
    <FadeIn style={styles.container}>
      <View role={kind === 'empty' ? undefined : 'alert'} style={styles.summary}>
        <IconCircle icon={icon ?? appearance.icon} tone={appearance.tone} size={76} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
      {action && <Button {...action} />}
      {onRetry && (
        <Button
          label={t('retry')}
          icon={RotateCcw}
          variant={action ? 'secondary' : 'primary'}
          onPress={onRetry}
        />
      )}
      {secondaryActions && (
        <View style={styles.secondaryActions}>
          {secondaryActions.map((secondaryAction) => (
            <Button
              key={secondaryAction.label}
              variant="secondary"
              {...secondaryAction}
              style={styles.secondaryAction}
            />
          ))}
        </View>
      )}
    </FadeIn>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    paddingVertical: spacing.xxl,
  },
  summary: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.lg },
  title: { maxWidth: '100%', marginTop: spacing.sm },
  message: { maxWidth: '90%' },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondaryAction: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
