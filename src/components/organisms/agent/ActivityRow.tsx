import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/atoms/Text';
import { Row } from '@/components/molecules/Row';
import { useFormatters } from '@/hooks/useFormatters';
import type { ActivityEntry } from '@/services/agent/ActivityLog';
import { createStyles } from '@/theme/createStyles';

import { activityAppearance } from './activityAppearance';

type Props = { entry: ActivityEntry; onPress: () => void };

export function ActivityRow({ entry, onPress }: Props) {
  const { t } = useTranslation('agent');
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { title, argumentsSummary, resultText, status, startedAt } = entry;
  const { icon, tone } = activityAppearance[status];
  return (
    <Row
      icon={icon}
      iconTone={tone}
      title={title}
      subtitle={argumentsSummary || resultText.split('\n', 1)[0]}
      numberOfLines={1}
      accessory={
        <View style={styles.outcome}>
          <Text variant="caption" color="textSecondary">
            {t(`activity.statuses.${status}`)}
          </Text>
          <Text variant="caption" color="textTertiary">
            {formatTime(startedAt)}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(() => ({ outcome: { alignItems: 'flex-end', gap: 2 } }));
