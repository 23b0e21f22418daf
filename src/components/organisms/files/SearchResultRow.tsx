import { basename, dirname } from 'pathe';
import { View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { PressableScale } from '@/motion/PressableScale';
import { createStyles } from '@/theme/createStyles';

import { getFileIcon } from './getFileIcon';
import type { SearchResult } from './useFileSearch';

type Props = { result: SearchResult; matchLength: number; onPress: () => unknown };

export function SearchResultRow({ result, matchLength, onPress }: Props) {
  const styles = useStyles();
  const { relativePath, lineNumber, excerpt, matchIndex = 0 } = result;
  const matchEnd = matchIndex + matchLength;

  return (
    <PressableScale pressedScale={0.985} onPress={onPress} style={styles.row}>
      <Icon icon={getFileIcon(relativePath)} size={18} color="textTertiary" />
      <View style={styles.texts}>
        {excerpt === undefined ? (
          <Text numberOfLines={1}>{basename(relativePath)}</Text>
        ) : (
          <Text variant="code" numberOfLines={2}>
            {excerpt.slice(0, matchIndex)}
            <Text variant="code" color="highlight" style={styles.match}>
              {excerpt.slice(matchIndex, matchEnd)}
            </Text>
            {excerpt.slice(matchEnd)}
          </Text>
        )}
        <Text variant="caption" color="textTertiary" numberOfLines={1} ellipsizeMode="head">
          {lineNumber === undefined ? dirname(`/${relativePath}`) : `${relativePath}:${lineNumber}`}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.sm },
  texts: { flex: 1 },
  match: { backgroundColor: colors.highlightSoft },
}));
