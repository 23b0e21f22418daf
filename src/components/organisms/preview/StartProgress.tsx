import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Text } from '@/components/atoms/Text';
import { createStyles } from '@/theme/createStyles';

type Props = { title: string; toolMessage?: string | null };

export function StartProgress({ title, toolMessage }: Props) {
  const { t } = useTranslation('preview');
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-live="polite" style={styles.content}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <ProgressBar label={title} />
        <Text variant="caption" color="textTertiary" align="center" numberOfLines={3}>
          {toolMessage ?? t('steps.hint')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.screen,
    backgroundColor: colors.background,
  },
  content: { width: '100%', maxWidth: 280, gap: spacing.md },
}));
