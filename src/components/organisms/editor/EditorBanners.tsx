import Lock from 'lucide-react-native/icons/lock';
import { basename } from 'pathe';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useAnalysis } from '@/hooks/useAnalysis';
import { useEditorTabs } from '@/hooks/useEditorTabs';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

type Props = { project: Project };

/** The most urgent thing that the user should know about the active tab, if any. */
export function EditorBanners({ project }: Props) {
  const { t } = useTranslation('editor');
  const { editor, analysis } = useServices();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const tab = useEditorTabs(project, (state) => state.activeTab);
  const hasCrashed = useAnalysis(project, ({ status }) => status === 'crashed');
  if (!tab) return null;
  const session = editor.getSession(project);
  const name = basename(tab.path);

  if (tab.conflict) {
    return (
      <Notice tone="warning" message={t(`conflict.${tab.conflict}.message`, { name })} style={styles.notice}>
        <View style={styles.choices}>
          <Button
            size="small"
            label={t(`conflict.${tab.conflict}.overwrite`)}
            onPress={() => session.overwriteFile(tab.path).catch(showError)}
            style={styles.choice}
          />
          <Button
            size="small"
            variant="secondary"
            label={t(`conflict.${tab.conflict}.revert`)}
            onPress={() => session.revertFile(tab.path).catch(showError)}
            style={styles.choice}
          />
        </View>
      </Notice>
    );
  }
  if (tab.saveError !== null && tab.isDirty) {
    return (
      <Notice
        tone="danger"
        title={t('saveFailed', { name })}
        message={getErrorMessage(tab.saveError)}
        action={{ label: t('saveAgain'), onPress: () => session.saveFile(tab.path).catch(showError) }}
        style={styles.notice}
      />
    );
  }
  if (tab.isReadOnly) {
    return (
      <View style={styles.strip}>
        <Icon icon={Lock} size={14} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.stripText}>
          {t('readOnly')}
        </Text>
      </View>
    );
  }
  if (!hasCrashed) return null;
  return (
    <View role="alert" style={[styles.strip, styles.dangerStrip]}>
      <Text variant="caption" color="danger" style={styles.stripText}>
        {t('analysis.crashed.title')}
      </Text>
      <Button
        size="small"
        variant="ghost"
        label={t('analysis.restart')}
        onPress={() => analysis.startAnalysis(project).catch(showError)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  notice: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1 },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  dangerStrip: { paddingRight: spacing.xs, backgroundColor: colors.dangerSoft },
  stripText: { flex: 1, paddingVertical: spacing.sm },
}));
