import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Text } from '@/components/atoms/Text';
import { useProblemCount } from '@/hooks/useProblemCount';
import { showWorkspacePane, useWorkspacePane } from '@/hooks/useWorkspacePane';
import { PressableScale } from '@/motion/PressableScale';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

type Props = { project: Project };

/** Switches between Terminal and Problems, below the code on a tablet. */
export function BottomPaneTabs({ project }: Props) {
  const { t } = useTranslation('workspace');
  const styles = useStyles();
  const { bottomPane } = useWorkspacePane(project.id);
  const problemCount = useProblemCount(project);

  return (
    <View role="tablist" style={styles.tabs}>
      {(['terminal', 'problems'] as const).map((pane) => (
        <PressableScale
          key={pane}
          role="tab"
          aria-selected={pane === bottomPane}
          hitSlop={6}
          onPress={() => showWorkspacePane(project.id, pane)}
          style={[styles.tab, pane === bottomPane && styles.selected]}
        >
          <Text variant="caption" weight="semibold" color={pane === bottomPane ? 'text' : 'textTertiary'}>
            {t(`panes.${pane}`)}
          </Text>
          {pane === 'problems' && problemCount > 0 && <Badge tone="warning" label={String(problemCount)} />}
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tabs: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.surface },
}));
