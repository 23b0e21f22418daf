import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/Notice';
import { SHORT_HASH_LENGTH } from '@/services/git/gitDirectory';
import type { GitStatus } from '@/services/git/GitChanges';
import type { Project } from '@/services/projects/Project';

import { termIcons } from './terms';
import { useBranchActions } from './useBranchActions';

type Props = { project: Project; status: GitStatus };

/** Explains an unusual state of HEAD: a merge in progress, no branch, or no commit yet. */
export function HeadNotice({
  project,
  status: { operation, conflicts, branchName, headHash, changeCount },
}: Props) {
  const { t } = useTranslation('git');
  const { createBranch } = useBranchActions(project);

  if (operation) {
    return (
      <Notice
        tone={conflicts.length > 0 ? 'warning' : 'success'}
        icon={termIcons.merge}
        title={t(`operations.${operation}.title`)}
        message={
          conflicts.length > 0 ? t('conflicts.remaining', { count: conflicts.length }) : t('conflicts.none')
        }
      />
    );
  }
  if (branchName === null) {
    return (
      <Notice
        tone="warning"
        title={t('branches.detached')}
        message={t('branches.detachedMessage', { hash: headHash?.slice(0, SHORT_HASH_LENGTH) ?? '' })}
        action={{ label: t('branches.create'), onPress: createBranch }}
      />
    );
  }
  if (headHash !== null || changeCount === 0) return null;
  return <Notice tone="highlight" icon={termIcons.commit} message={t('changes.firstCommit')} />;
}
