import { useRecyclingState } from '@shopify/flash-list';
import FileCode from 'lucide-react-native/icons/file-code';
import { basename } from 'pathe';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Chip } from '@/components/atoms/Chip';
import { Text } from '@/components/atoms/Text';
import type { ConsoleEntry } from '@/services/preview/PreviewConsole';
import { formatLocation, type SourceLocation } from '@/services/preview/sourceLocations';
import { createStyles } from '@/theme/createStyles';

type Props = { entry: ConsoleEntry; onOpenLocation: (location: SourceLocation) => unknown };

const COLLAPSED_LINE_COUNT = 4;
const MAX_LOCATION_COUNT = 6;

export function ConsoleRow({ entry: { id, level, text, repeatCount, locations }, onOpenLocation }: Props) {
  const { t } = useTranslation('preview');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);
  const lines = text.split('\n');
  const isLong = lines.length > COLLAPSED_LINE_COUNT;

  return (
    <View style={[styles.row, level === 'error' && styles.error]}>
      <View style={styles.message}>
        <Text selectable variant="label" isMono style={styles.text}>
          {isExpanded ? text : lines.slice(0, COLLAPSED_LINE_COUNT).join('\n').trimEnd()}
        </Text>
        {repeatCount > 1 && <Badge label={t('console.repeatCount', { count: repeatCount })} />}
        {level === 'error' && (
          <Text variant="label" color="danger">
            {t('console.error')}
          </Text>
        )}
      </View>
      {(isLong || locations.length > 0) && (
        <View style={styles.links}>
          {locations.slice(0, MAX_LOCATION_COUNT).map((location) => {
            const label = basename(formatLocation(location));
            return (
              <Chip
                key={formatLocation(location)}
                icon={FileCode}
                label={label}
                accessibilityLabel={t('openLocation', { location: label })}
                onPress={() => onOpenLocation(location)}
              />
            );
          })}
          {isLong && (
            <Chip
              label={t(isExpanded ? 'console.showLess' : 'console.showAll')}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  error: { marginVertical: 2, paddingVertical: spacing.sm, backgroundColor: colors.dangerSoft },
  message: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
