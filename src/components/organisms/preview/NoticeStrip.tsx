import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import type { Action } from '@/components/molecules/Action';
import { toneRoles } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';

type Props = {
  tone: 'danger' | 'warning';
  title: string;
  message: string;
  /** One action sits beside the text, and more go below it. */
  actions: Action[];
  onDismiss?: () => void;
};

/** A `Notice` low enough to leave the app visible below the code. */
export function NoticeStrip({ tone, title, message, actions, onDismiss }: Props) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { foreground, background } = toneRoles[tone];
  const { colors } = useTheme();
  const buttons = actions.map((action) => <Button key={action.label} size="small" {...action} />);
  return (
    <View style={[styles.strip, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        <View role="alert" style={styles.text}>
          <Text variant="callout" weight="semibold" color={foreground}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={3}>
            {message}
          </Text>
        </View>
        {actions.length === 1 && <View style={styles.sideAction}>{buttons}</View>}
        {onDismiss && <IconButton icon={X} size="small" label={t('dismiss')} onPress={onDismiss} />}
      </View>
      {actions.length > 1 && <View style={styles.actions}>{buttons}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  strip: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  sideAction: { maxWidth: '45%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
