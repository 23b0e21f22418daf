import Cloud from 'lucide-react-native/icons/cloud';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useMenu } from '@/components/overlays/useMenu';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import type { GitStatus } from '@/services/git/GitChanges';
import { isGitError } from '@/services/git/GitError';
import type { Remote } from '@/services/git/gitInputs';
import { findUpstreamRemote } from '@/services/git/GitRemotes';
import type { Project } from '@/services/projects/Project';

import { useGitAction } from './useGitAction';
import { useMergeAction } from './useMergeAction';
import { useRemoteDialogs } from './useRemoteDialogs';

export type SyncKind = 'fetch' | 'pull' | 'push';

export function useSyncActions(project: Project, status: GitStatus) {
  const { git } = useServices();
  const { t } = useTranslation('git');
  const dialogs = useDialogs();
  const menu = useMenu();
  const toast = useToast();
  const runAction = useGitAction(project);
  const runMerge = useMergeAction(project);
  const { addRemote } = useRemoteDialogs(project);

  function fetchRemote(remote: Remote) {
    return runAction(async () => {
      await git.sync.fetchRemote(project, remote);
      toast.success(t('sync.fetched', { remote: remote.name }));
    });
  }

  function pullBranch(remote: Remote) {
    return runMerge(
      (options) => git.sync.pullBranch(project, remote, options),
      t('sync.pulled', { remote: remote.name }),
    );
  }

  async function suggestPull(remote: Remote) {
    const isConfirmed = await dialogs.confirm({
      title: t('sync.rejectedTitle'),
      message: t('errors.pushRejected'),
      confirmLabel: t('sync.pull'),
    });
    if (isConfirmed) await pullBranch(remote);
  }

  function pushBranch(remote: Remote) {
    return runAction(async () => {
      try {
        const outcome = await git.sync.pushBranch(project, remote);
        toast.success(t(`sync.pushOutcomes.${outcome}`, { remote: remote.name }));
      } catch (error) {
        if (!isGitError(error, 'pushRejected')) throw error;
        await suggestPull(remote);
      }
    });
  }

  /** The upstream's remote or the only one. Otherwise the user picks one, or adds the first. */
  async function chooseRemote(remotes: Remote[]): Promise<Remote | null> {
    const [firstRemote, ...otherRemotes] = remotes;
    if (!firstRemote) return addRemote(remotes);
    if (otherRemotes.length === 0) return firstRemote;
    const items = remotes.map((remote) => ({
      value: remote,
      label: remote.name,
      subtitle: remote.url,
      icon: Cloud,
    }));
    return (
      findUpstreamRemote(remotes, status.upstream) ?? menu.open({ title: t('sync.chooseRemote'), items })
    );
  }

  async function syncBranch(kind: SyncKind, remotes: Remote[]) {
    const remote = await chooseRemote(remotes);
    if (remote) await { fetch: fetchRemote, pull: pullBranch, push: pushBranch }[kind](remote);
  }

  return { fetchRemote, syncBranch };
}
