import PackageSearch from 'lucide-react-native/icons/package-search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Chip } from '@/components/atoms/Chip';
import { SearchField } from '@/components/molecules/SearchField';
import { StateMessage } from '@/components/molecules/StateMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { SearchResults } from './SearchResults';
import { TabScrollView } from './TabScrollView';
import type { PackageActions } from './usePackageActions';

const SEARCH_DELAY_MS = 300;
const SUGGESTED_QUERIES = ['http', 'provider', 'go_router', 'shared_preferences', 'sqflite', 'intl'];

type Props = {
  project: Project;
  actions: PackageActions;
  query: string;
  onChangeQuery: (query: string) => void;
};

export function SearchTab({ project, actions, query, onChangeQuery }: Props) {
  const { t } = useTranslation(['dependencies', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [debouncedQuery, debounce] = useDebounce(query.trim(), SEARCH_DELAY_MS);
  return (
    <>
      <SearchField
        label={t('search.label')}
        value={query}
        onChangeText={onChangeQuery}
        onSubmitEditing={() => debounce.flush()}
      />
      <TabScrollView>
        {query.trim() !== '' && debouncedQuery !== '' ? (
          <SearchResults project={project} actions={actions} query={debouncedQuery} />
        ) : isOnline ? (
          <StateMessage
            icon={PackageSearch}
            title={t('search.introTitle')}
            message={t('search.introMessage')}
          >
            <View style={styles.suggestions}>
              {SUGGESTED_QUERIES.map((suggestion) => (
                <Chip key={suggestion} label={suggestion} onPress={() => onChangeQuery(suggestion)} />
              ))}
            </View>
          </StateMessage>
        ) : (
          <StateMessage
            kind="offline"
            title={t('common:errors.offline', { resource: t('search.resource') })}
            message={t('search.offlineHint')}
          />
        )}
      </TabScrollView>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
}));
