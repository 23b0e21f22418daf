import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { SearchField } from '@/components/molecules/SearchField';
import { useLogMatches } from '@/hooks/useBuildLog';
import type { BuildLogReader } from '@/services/build/BuildLogReader';
import { createStyles } from '@/theme/createStyles';

type Props = {
  reader: BuildLogReader;
  isLive: boolean;
  text: string;
  onChangeText: (text: string) => void;
  onShowLine: (lineIndex: number) => void;
};

export function LogSearchBar({ reader, isLive, text, onChangeText, onShowLine }: Props) {
  const { t } = useTranslation('build');
  const styles = useStyles();
  const matches = useLogMatches(reader, text, isLive).data;
  const [matchIndex, setMatchIndex] = useState(0);
  const matchCount = matches?.length ?? 0;
  const lineIndex = matches?.[matchIndex];

  const showLine = useEffectEvent(onShowLine);
  useEffect(() => {
    if (lineIndex !== undefined) showLine(lineIndex);
  }, [lineIndex]);

  function changeText(newText: string) {
    setMatchIndex(0);
    onChangeText(newText);
  }

  function moveMatch(step: number) {
    if (matchCount > 0) setMatchIndex((matchIndex + step + matchCount) % matchCount);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.controls}>
        <View style={styles.field}>
          <SearchField
            autoFocus
            label={t('log.search')}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={() => moveMatch(1)}
          />
        </View>
        <IconButton
          icon={ChevronUp}
          label={t('log.previousMatch')}
          isDisabled={matchCount === 0}
          onPress={() => moveMatch(-1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('log.nextMatch')}
          isDisabled={matchCount === 0}
          onPress={() => moveMatch(1)}
        />
      </View>
      <Text aria-live="polite" variant="caption" color="textTertiary" style={styles.position}>
        {matchCount > 0 && t('log.matchPosition', { position: matchIndex + 1, total: matchCount })}
        {matches?.length === 0 && t('log.noMatches')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing, typography }) => ({
  bar: { gap: spacing.xs, marginBottom: -spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
  position: { minHeight: typography.caption.lineHeight, paddingHorizontal: spacing.lg },
}));
