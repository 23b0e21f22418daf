import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { join } from 'pathe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/atoms/Text';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { StateMessage } from '@/components/molecules/StateMessage';
import { QueryState } from '@/components/organisms/common/QueryState';
import { useOpenSource } from '@/components/organisms/common/useOpenSource';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { SearchResultRow } from './SearchResultRow';
import { MAX_RESULT_COUNT, type SearchScope, useFileSearch } from './useFileSearch';

type Props = { project: Project; searchText: string };

export function FileSearchResults({ project, searchText }: Props) {
  const { t } = useTranslation('workspace');
  const styles = useStyles();
  const [scope, setScope] = useState<SearchScope>('names');
  const query = useFileSearch(project, scope, searchText);
  const openSource = useOpenSource();

  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('search.scope')}
        value={scope}
        onChange={setScope}
        options={[
          { value: 'names', label: t('search.names') },
          { value: 'text', label: t('search.text') },
        ]}
      />
      <QueryState query={query}>
        {(results) => (
          <FlashList
            data={results}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            keyExtractor={({ relativePath, lineNumber = 0 }) => `${relativePath}:${lineNumber}`}
            renderItem={({ item }) => (
              <SearchResultRow
                result={item}
                matchLength={searchText.length}
                onPress={() =>
                  openSource(project, join(project.rootDirectory, item.relativePath), item.lineNumber)
                }
              />
            )}
            ListEmptyComponent={
              <StateMessage
                icon={SearchX}
                title={t('search.noMatches')}
                message={t('search.noMatchesHint')}
              />
            }
            ListFooterComponent={
              results.length < MAX_RESULT_COUNT ? null : (
                <Text variant="caption" color="textTertiary" align="center" style={styles.footer}>
                  {t('search.truncated', { limit: MAX_RESULT_COUNT })}
                </Text>
              )
            }
          />
        )}
      </QueryState>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  footer: { padding: spacing.lg },
}));
