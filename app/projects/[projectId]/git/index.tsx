import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { QueryState } from '@/components/organisms/common/QueryState';
import { BranchChip } from '@/components/organisms/git/BranchChip';
import { BranchesTab } from '@/components/organisms/git/BranchesTab';
import { ChangesTab } from '@/components/organisms/git/ChangesTab';
import { CommitBar } from '@/components/organisms/git/CommitBar';
import { HistoryTab } from '@/components/organisms/git/HistoryTab';
import { NotRepositoryState } from '@/components/organisms/git/NotRepositoryState';
import { OperationBar } from '@/components/organisms/git/OperationBar';
import { RemotesTab } from '@/components/organisms/git/RemotesTab';
import { SyncBar } from '@/components/organisms/git/SyncBar';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useGitStatus, useLineStats } from '@/hooks/useGit';
import { useRouteProject } from '@/hooks/useRouteProject';
import type { GitStatus } from '@/services/git/GitChanges';

const tabs = ['changes', 'history', 'branches', 'remotes'] as const;

export default function GitRoute() {
  const { t } = useTranslation('git');
  const project = useRouteProject();
  const query = useGitStatus(project);
  const { data: lineStats } = useLineStats(project);
  const [tab, setTab] = useState<(typeof tabs)[number]>('changes');

  // A pull or a merge on another tab may stop at conflicts, which are listed under Changes.
  const operation = query.data?.operation;
  const [previousOperation, setPreviousOperation] = useState(operation);
  if (operation !== previousOperation) {
    setPreviousOperation(operation);
    if (operation) setTab('changes');
  }

  function renderActionBar(status: GitStatus) {
    if (status.operation)
      return <OperationBar project={project} status={status} operation={status.operation} />;
    return status.changeCount > 0 && <CommitBar project={project} stagedCount={status.staged.length} />;
  }

  function renderRepository(status: GitStatus) {
    const options = tabs.map((value) => ({ value, label: t(`tabs.${value}`) }));
    return (
      <>
        <SegmentedControl label={t('tabs.label')} options={options} value={tab} onChange={setTab} />
        <SyncBar project={project} status={status} />
        {tab === 'changes' && <ChangesTab project={project} status={status} lineStats={lineStats} />}
        {tab === 'history' && <HistoryTab project={project} />}
        {tab === 'branches' && <BranchesTab project={project} status={status} />}
        {tab === 'remotes' && <RemotesTab project={project} status={status} />}
      </>
    );
  }

  return (
    <DetailScreen
      layout="fill"
      title={t('title')}
      subtitle={project.name}
      actions={
        query.data && (
          <BranchChip project={project} status={query.data} onShowAll={() => setTab('branches')} />
        )
      }
      actionBar={query.data && tab === 'changes' && renderActionBar(query.data)}
    >
      <QueryState query={query}>
        {(status) => (status ? renderRepository(status) : <NotRepositoryState project={project} />)}
      </QueryState>
    </DetailScreen>
  );
}
