import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { type CompileError, formatLocation } from '@/services/preview/sourceLocations';
import { createStyles } from '@/theme/createStyles';

type Props = { error: CompileError; onPress: () => unknown };

export function CompileErrorCard({ error, onPress }: Props) {
  const { t } = useTranslation('preview');
  const styles = useStyles();
  const location = formatLocation(error);
  return (
    <Card
      tone="danger"
      accessibilityLabel={`${error.message} ${t('openLocation', { location })}`}
      onPress={onPress}
      style={styles.card}
    >
      <Text variant="code" color="danger" numberOfLines={1} ellipsizeMode="head">
        {location}
      </Text>
      <Text variant="callout" numberOfLines={4}>
        {error.message}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.md },
}));
