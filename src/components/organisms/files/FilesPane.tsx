import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { SearchField } from '@/components/molecules/SearchField';
import { StateMessage } from '@/components/molecules/StateMessage';
import { QueryState } from '@/components/organisms/common/QueryState';
import { useOpenSource } from '@/components/organisms/common/useOpenSource';
import { useEditorTabs } from '@/hooks/useEditorTabs';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { FileSearchResults } from './FileSearchResults';
import { FileTreeRow } from './FileTreeRow';
import { useFileMenu } from './useFileMenu';
import { useFileTree } from './useFileTree';

type Props = { project: Project };

export function FilesPane({ project }: Props) {
  const { t } = useTranslation('workspace');
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const { query, toggleDirectory, revealPath } = useFileTree(project);
  const openFileMenu = useFileMenu(project, revealPath);
  const openSource = useOpenSource();
  const activePath = useEditorTabs(project, (state) => state.activeTab?.path);

  return (
    <View style={styles.fill}>
      <View style={styles.toolbar}>
        <View style={styles.fill}>
          <SearchField label={t('search.label')} value={searchText} onChangeText={setSearchText} />
        </View>
        <IconButton
          icon={Plus}
          variant="filled"
          label={t('files.add')}
          onPress={() => void openFileMenu({ path: project.rootDirectory, isDirectory: true })}
        />
      </View>
      {searchText.trim() === '' ? (
        <QueryState query={query}>
          {(nodes) => (
            <FlashList
              data={nodes}
              extraData={activePath}
              keyboardShouldPersistTaps="handled"
              keyExtractor={({ path }) => path}
              maintainVisibleContentPosition={{ disabled: true }}
              ListEmptyComponent={<StateMessage title={t('files.emptyTitle')} />}
              renderItem={({ item: node }) => (
                <FileTreeRow
                  node={node}
                  isActive={node.path === activePath}
                  onPress={() =>
                    node.isDirectory ? toggleDirectory(node.path) : openSource(project, node.path)
                  }
                  onOpenMenu={() => openFileMenu(node)}
                />
              )}
            />
          )}
        </QueryState>
      ) : (
        <FileSearchResults project={project} searchText={searchText.trim()} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
