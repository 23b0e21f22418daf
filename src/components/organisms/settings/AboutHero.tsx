import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PipitMark } from '@/components/atoms/PipitMark';
import { Text } from '@/components/atoms/Text';
import { useServices } from '@/hooks/useServices';
import { createStyles } from '@/theme/createStyles';

export function AboutHero() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { appVersion } = useServices().platform.config;
  return (
    <View style={styles.hero}>
      <PipitMark />
      <View>
        <Text role="heading" variant="largeTitle" align="center">
          {t('about.appName')}
        </Text>
        <Text selectable variant="callout" color="textTertiary" align="center">
          {t('about.version', { version: appVersion })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
}));
