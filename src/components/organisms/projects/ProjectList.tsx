import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { SearchField } from '@/components/molecules/SearchField';
import { StateMessage } from '@/components/molecules/StateMessage';
import { ActiveBuildCard } from '@/components/organisms/build/ActiveBuildCard';
import { routes } from '@/routes';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { ProjectCard } from './ProjectCard';
import { useProjectImport } from './useProjectImport';
import { useProjectMenu } from './useProjectMenu';

type Props = { projects: Project[] };

export function ProjectList({ projects }: Props) {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const importProject = useProjectImport();
  const openProjectMenu = useProjectMenu(projects);
  const sourceActions = [
    { label: t('clone'), icon: GitBranch, onPress: () => router.navigate(routes.cloneProject) },
    { label: t('importZip'), icon: Package, onPress: importProject },
  ];

  if (projects.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <StateMessage
          icon={FolderPlus}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('new'), icon: Plus, onPress: () => router.navigate(routes.newProject) }}
          secondaryActions={sourceActions}
        />
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={projects.filter(({ name }) => name.toLowerCase().includes(query.trim().toLowerCase()))}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <ProjectCard project={item} onOpenMenu={openProjectMenu} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField label={t('search')} value={query} onChangeText={setQuery} />
          <ActiveBuildCard />
        </View>
      }
      ListEmptyComponent={
        <Text color="textSecondary" align="center" style={styles.noMatches}>
          {t('noMatches', { query })}
        </Text>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {sourceActions.map((action) => (
            <Button key={action.label} variant="secondary" {...action} style={styles.footerAction} />
          ))}
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  emptyContent: { flexGrow: 1 },
  header: { gap: spacing.md, marginBottom: spacing.md },
  noMatches: { paddingVertical: spacing.xxl },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.xl },
  footerAction: { flexGrow: 1, minWidth: '45%' },
}));
