import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import { gitArgs } from '@/services/git/gitArgs';
import { createUnusedNameSchema, type Remote, remoteSchema } from '@/services/git/gitInputs';
import { DEFAULT_REMOTE_NAME } from '@/services/git/GitRemotes';
import { removeUserInfo } from '@/services/git/remoteUrl';
import type { Project } from '@/services/projects/Project';

import { useFormDialog } from './useFormDialog';
import { useGitAction } from './useGitAction';

export const EXAMPLE_REMOTE_URL = 'https://github.com/user/app.git';

/** The URL for an explanation's command: what is typed so far, without a login, or an example. */
export function getShownUrl(typedUrl: string): string {
  return removeUserInfo(typedUrl.trim().replace(/^git\s+clone\s+/, '')) || EXAMPLE_REMOTE_URL;
}

export function useRemoteDialogs(project: Project) {
  const { remotes: remoteService } = useServices().git;
  const { t } = useTranslation('git');
  const dialogs = useDialogs();
  const toast = useToast();
  const openFormDialog = useFormDialog();
  const runAction = useGitAction(project);
  const urlField = {
    name: 'url',
    label: t('remotes.url'),
    placeholder: EXAMPLE_REMOTE_URL,
    isCode: true,
    autoFocus: true,
    keyboardType: 'url',
  } as const;

  /** Resolves to the added remote, or to null. */
  async function addRemote(remotes: Remote[]): Promise<Remote | null> {
    const remote = await openFormDialog({
      title: t('remotes.add'),
      message: t('remotes.addMessage'),
      confirmLabel: t('remotes.addConfirm'),
      schema: remoteSchema.extend({ name: createUnusedNameSchema(remotes.map(({ name }) => name)) }),
      initialValues: { name: remotes.length === 0 ? DEFAULT_REMOTE_NAME : '', url: '' },
      fields: [{ name: 'name', label: t('remotes.name'), isCode: true }, urlField],
      getExplanation: ({ name, url }) => ({
        term: 'addRemote',
        commands: [gitArgs.addRemote({ name, url: getShownUrl(url) })],
      }),
    });
    if (!remote || !(await runAction(() => remoteService.addRemote(project, remote)))) return null;
    toast.success(t('remotes.added', { name: remote.name }));
    return remote;
  }

  async function editRemote({ name, url }: Remote): Promise<void> {
    const values = await openFormDialog({
      title: t('remotes.edit'),
      confirmLabel: t('remotes.editConfirm'),
      schema: remoteSchema.pick({ url: true }),
      initialValues: { url },
      fields: [urlField],
      getExplanation: (typed) => ({
        term: 'editRemote',
        commands: [gitArgs.setRemoteUrl({ name, url: getShownUrl(typed.url) })],
      }),
    });
    if (values && (await runAction(() => remoteService.setRemoteUrl(project, { name, ...values })))) {
      toast.success(t('remotes.edited', { name }));
    }
  }

  async function removeRemote({ name }: Remote): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('remotes.removeTitle', { name }),
      message: t('remotes.removeMessage'),
      confirmLabel: t('remotes.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => remoteService.removeRemote(project, name)))) {
      toast.success(t('remotes.removed', { name }));
    }
  }

  return { addRemote, editRemote, removeRemote };
}
