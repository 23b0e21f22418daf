import FileCode from 'lucide-react-native/icons/file-code';
import FileX from 'lucide-react-native/icons/file-x';
import { basename } from 'pathe';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { StateMessage } from '@/components/molecules/StateMessage';
import { useEditorTabs } from '@/hooks/useEditorTabs';
import { showWorkspacePane } from '@/hooks/useWorkspacePane';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';
import { useWindowClass } from '@/theme/useWindowClass';

import { CodeSkeleton } from './CodeSkeleton';
import { ImagePreview } from './ImagePreview';

type Props = { project: Project };

/** Covers the code view, which stays loaded underneath, whenever the active tab has no text. */
export function EditorPlaceholder({ project }: Props) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <PlaceholderContent project={project} />
    </View>
  );
}

function PlaceholderContent({ project }: Props) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const isPhone = useWindowClass() === 'phone';
  const { isRestored, activeTab } = useEditorTabs(project, (state) => state);
  if (!isRestored) return <CodeSkeleton />;
  if (activeTab?.content.kind === 'image')
    return <ImagePreview path={activeTab.path} image={activeTab.content} />;

  const browseAction = { label: t('empty.action'), onPress: () => showWorkspacePane(project.id, 'files') };
  return (
    <ScrollView contentContainerStyle={styles.message}>
      {activeTab?.content.kind === 'unsupported' ? (
        <StateMessage
          icon={FileX}
          title={t(`unsupported.${activeTab.content.reason}.title`)}
          message={t(`unsupported.${activeTab.content.reason}.message`, { name: basename(activeTab.path) })}
        />
      ) : (
        <StateMessage
          icon={FileCode}
          title={t('empty.title')}
          message={t('empty.message')}
          action={isPhone ? browseAction : undefined}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  cover: { backgroundColor: colors.background },
  message: { flexGrow: 1, paddingHorizontal: spacing.screen },
}));
