import ChevronDown from 'lucide-react-native/icons/chevron-down';
import GitBranch from 'lucide-react-native/icons/git-branch';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/atoms/Chip';
import { useAsyncPress } from '@/components/atoms/useAsyncPress';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import type { MenuItem } from '@/components/overlays/MenuSheet';
import { useMenu } from '@/components/overlays/useMenu';
import { useServices } from '@/hooks/useServices';
import type { GitStatus } from '@/services/git/GitChanges';
import { SHORT_HASH_LENGTH } from '@/services/git/gitDirectory';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { useBranchActions } from './useBranchActions';

type Props = { project: Project; status: GitStatus; onShowAll: () => void };

const maxRecentBranchCount = 5;

/** Shows the current branch, and switches to a recent one. */
export function BranchChip({ project, status: { branchName, headHash }, onShowAll }: Props) {
  const { branches } = useServices().git;
  const { t } = useTranslation('git');
  const styles = useStyles();
  const menu = useMenu();
  const showError = useErrorToast();
  const { createBranch, switchBranch } = useBranchActions(project);
  const name = branchName ?? headHash?.slice(0, SHORT_HASH_LENGTH) ?? '';

  async function openMenu() {
    const recentBranches = (await branches.listBranches(project))
      .filter(({ isRemote, isCurrent }) => !isRemote && !isCurrent)
      .slice(0, maxRecentBranchCount);
    const items: MenuItem<() => unknown>[] = [
      ...recentBranches.map((branch) => ({
        label: branch.name,
        icon: GitBranch,
        value: () => switchBranch(branch),
      })),
      { label: t('branches.create'), icon: Plus, value: createBranch },
      { label: t('branches.showAll'), icon: List, value: onShowAll },
    ];
    const onSelect = await menu.open({
      title: t('branches.switchTitle'),
      subtitle: t('branches.chipLabel', { name }),
      items,
    });
    await onSelect?.();
  }

  const { handlePress } = useAsyncPress(() => openMenu().catch(showError), false);
  return (
    <View style={styles.container}>
      <Chip
        label={name}
        icon={GitBranch}
        trailingIcon={ChevronDown}
        accessibilityLabel={t('branches.chipLabel', { name })}
        onPress={handlePress}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { maxWidth: '50%', marginRight: spacing.md },
}));
