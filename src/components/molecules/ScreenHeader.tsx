import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { createStyles } from '@/theme/createStyles';

type Props = {
  title: string;
  /** A string is shown as a caption; an element is shown as it is. */
  subtitle?: ReactNode;
  actions?: ReactNode;
  /** Defaults to going back, or to `/` when there is no history. */
  onBack?: () => unknown;
};

export function ScreenHeader({ title, subtitle, actions, onBack = navigateBack }: Props) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('back')} onPress={() => void onBack()} />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {actions}
    </View>
  );
}

function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 60,
    paddingHorizontal: spacing.sm,
  },
  titles: { flex: 1 },
}));
