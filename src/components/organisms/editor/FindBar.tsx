import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Regex from 'lucide-react-native/icons/regex';
import Replace from 'lucide-react-native/icons/replace';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Chip } from '@/components/atoms/Chip';
import { IconButton } from '@/components/atoms/IconButton';
import { Input, verbatimInputProps } from '@/components/atoms/Input';
import { Text } from '@/components/atoms/Text';
import type { ViewConnection } from '@/services/editor/ViewConnection';
import { MAX_MATCH_COUNT, type SearchRequest, type SearchResult } from '@/services/editor/viewProtocol';
import { createStyles } from '@/theme/createStyles';

const emptyRequest: SearchRequest = { search: '', replace: '', caseSensitive: false, regexp: false };

type Props = {
  connection: ViewConnection;
  /** A new value moves the focus to the search field. */
  focusKey: number;
  isReadOnly: boolean;
  onClose: () => void;
};

export function FindBar({ connection, focusKey, isReadOnly, onClose }: Props) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const [request, setRequest] = useState(emptyRequest);
  const [isReplacing, setIsReplacing] = useState(false);
  const { matchCount, matchNumber } = useSearch(connection, request);
  const updateRequest = (changes: Partial<SearchRequest>) => setRequest({ ...request, ...changes });
  const hasNoMatch = matchCount === 0;
  const total = matchCount < MAX_MATCH_COUNT ? String(matchCount) : `${MAX_MATCH_COUNT}+`;

  return (
    <View role="group" aria-label={t('actions.find')} style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.field}>
          <Input
            key={focusKey}
            {...verbatimInputProps}
            autoFocus
            selectTextOnFocus
            isMono
            shape="pill"
            label={t('find.search')}
            placeholder={t('find.search')}
            returnKeyType="search"
            submitBehavior="submit"
            value={request.search}
            onChangeText={(search) => updateRequest({ search })}
            onSubmitEditing={() => connection.sendCommand('findNext')}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
            trailing={
              request.search !== '' && (
                <Text
                  role="status"
                  variant="caption"
                  color={hasNoMatch ? 'danger' : 'textTertiary'}
                  style={styles.count}
                >
                  {hasNoMatch ? t('find.noMatch') : t('find.position', { matchNumber, total })}
                </Text>
              )
            }
          />
        </View>
        <IconButton
          icon={ChevronUp}
          size="small"
          label={t('find.previous')}
          isDisabled={hasNoMatch}
          onPress={() => connection.sendCommand('findPrevious')}
        />
        <IconButton
          icon={ChevronDown}
          size="small"
          label={t('find.next')}
          isDisabled={hasNoMatch}
          onPress={() => connection.sendCommand('findNext')}
        />
        <IconButton icon={X} size="small" label={t('find.close')} onPress={onClose} />
      </View>
      {isReplacing && !isReadOnly && (
        <View style={styles.row}>
          <View style={styles.field}>
            <Input
              {...verbatimInputProps}
              isMono
              shape="pill"
              label={t('find.replacement')}
              placeholder={t('find.replacement')}
              value={request.replace}
              onChangeText={(replace) => updateRequest({ replace })}
            />
          </View>
          <Button
            size="small"
            variant="secondary"
            label={t('find.replaceNext')}
            isDisabled={hasNoMatch}
            onPress={() => connection.sendCommand('replaceNext')}
          />
          <Button
            size="small"
            variant="secondary"
            label={t('find.replaceAll')}
            isDisabled={hasNoMatch}
            onPress={() => connection.sendCommand('replaceAll')}
          />
        </View>
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {!isReadOnly && (
          <Chip
            role="checkbox"
            icon={Replace}
            label={t('find.replace')}
            isSelected={isReplacing}
            onPress={() => setIsReplacing(!isReplacing)}
          />
        )}
        <Chip
          role="checkbox"
          icon={CaseSensitive}
          label={t('find.matchCase')}
          isSelected={request.caseSensitive}
          onPress={() => updateRequest({ caseSensitive: !request.caseSensitive })}
        />
        <Chip
          role="checkbox"
          icon={Regex}
          label={t('find.regex')}
          isSelected={request.regexp}
          onPress={() => updateRequest({ regexp: !request.regexp })}
        />
      </ScrollView>
    </View>
  );
}

/** Keeps the view searching for `request` while the component is mounted. */
function useSearch(connection: ViewConnection, request: SearchRequest): SearchResult {
  const [result, setResult] = useState<SearchResult>({ matchCount: 0, matchNumber: 0 });
  useEffect(() => {
    const unsubscribe = connection.events.subscribe((event) => {
      if (event.type === 'searchResult') setResult(event.result);
    });
    return () => {
      unsubscribe();
      connection.setSearchRequest(null);
    };
  }, [connection]);
  useEffect(() => connection.setSearchRequest(request), [connection, request]);
  return result;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.md },
  field: { flex: 1 },
  count: { paddingRight: 10 },
}));
