import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { toneRoles, type Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';

import type { Action } from './Action';

type Props = {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: Action;
  onDismiss?: () => void;
  /** Shown between the message and the action. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const defaultIcons: Record<Tone, LucideIcon> = {
  neutral: Info,
  highlight: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  action,
  onDismiss,
  children,
  style,
}: Props) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const color = toneRoles[tone].foreground;
  return (
    <Card tone={tone} style={style}>
      <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={styles.text}>
        <View style={styles.header}>
          <Icon icon={icon ?? defaultIcons[tone]} color={color} />
          {title ? (
            <Text variant="bodyLarge" weight="semibold" color={color} style={styles.headerText}>
              {title}
            </Text>
          ) : (
            <Text style={styles.headerText}>{message}</Text>
          )}
          {onDismiss && (
            <View style={styles.dismiss}>
              <IconButton icon={X} label={t('dismiss')} onPress={onDismiss} />
            </View>
          )}
        </View>
        {title && message ? <Text>{message}</Text> : null}
      </View>
      {children}
      {action && <Button size="small" {...action} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  text: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  headerText: { flex: 1 },
  dismiss: { margin: -14, marginLeft: -spacing.sm },
}));
