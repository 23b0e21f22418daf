import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { DependencyBackup } from '@/services/dependencies/DependencyBackups';
import { type LineEdit, listLostEdits } from '@/services/dependencies/listLostEdits';
import type { Project } from '@/services/projects/Project';
import { getManifestPath } from '@/services/pubspec/getManifestPath';

import { useErrorToast } from '../common/useErrorToast';

const MAX_LISTED_EDIT_COUNT = 12;

export function useBackupActions(project: Project) {
  const { packages, editor } = useServices();
  const { t } = useTranslation('dependencies');
  const { formatDayAndTime } = useFormatters();
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();

  function describeLostEdits(edits: LineEdit[]): string {
    const lines = edits
      .slice(0, MAX_LISTED_EDIT_COUNT)
      .map(({ kind, text }) => `${kind === 'added' ? '+' : '−'} ${text.trim()}`);
    if (edits.length > lines.length)
      lines.push(t('backups.moreEdits', { count: edits.length - lines.length }));
    return t('backups.lostEditsMessage', { edits: lines.join('\n') });
  }

  /** Resolves to whether the user agrees, after seeing which edits of the manifest would be lost. */
  async function confirmRollBack(backup: DependencyBackup): Promise<boolean> {
    const manifest = await editor.readFile(project, getManifestPath(project)).catch(showError);
    if (typeof manifest !== 'string') return false;
    const lostEdits = listLostEdits(backup, manifest);
    return dialogs.confirm({
      title: t('backups.rollBackTitle', { date: formatDayAndTime(backup.createdAt) }),
      message: lostEdits.length > 0 ? describeLostEdits(lostEdits) : t('backups.rollBackMessage'),
      confirmLabel: t('backups.rollBack'),
      isDestructive: lostEdits.length > 0,
    });
  }

  async function deleteBackup({ id }: DependencyBackup): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('backups.deleteTitle'),
      message: t('backups.deleteMessage'),
      confirmLabel: t('backups.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      await packages.backups.deleteBackup(id).then(() => toast.success(t('backups.deleted')), showError);
  }

  return { confirmRollBack, deleteBackup };
}
