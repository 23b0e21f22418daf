import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BranchLabel } from '@/components/organisms/projects/BranchLabel';
import { usePrefetchGitStatus } from '@/hooks/useGit';
import { useServices } from '@/hooks/useServices';
import { PressableScale } from '@/motion/PressableScale';
import { routes } from '@/routes';
import type { Project } from '@/services/projects/Project';

type Props = { project: Project };

export function BranchButton({ project }: Props) {
  const { t } = useTranslation('workspace');
  const { git } = useServices();
  const prefetchGitStatus = usePrefetchGitStatus(project);
  const { data: summary } = useQuery({
    queryKey: ['git', 'summary', project.rootDirectory],
    queryFn: () => git.getSummary(project),
  });

  function openGitScreen(): void {
    prefetchGitStatus();
    // A transition yields while it renders, so git's output is read in the meantime.
    router.navigate(routes.projectPage(project.id, 'git'), { inTransition: true });
  }

  function describeSummary(): string {
    if (summary === undefined) return t('menu.git');
    if (summary === null) return t('branch.none');
    const branch = summary.branchName ?? summary.headCommit?.hash.slice(0, 7) ?? '';
    return summary.changeCount === 0 ? branch : t('branch.changes', { branch, count: summary.changeCount });
  }

  return (
    <PressableScale
      aria-label={t('branch.open', { summary: describeSummary() })}
      hitSlop={{ top: 22, bottom: 10 }}
      onPress={openGitScreen}
      style={{ alignSelf: 'flex-start', maxWidth: '100%' }}
    >
      <BranchLabel text={describeSummary()} />
    </PressableScale>
  );
}
