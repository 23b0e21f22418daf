import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { ActionBar } from '@/components/molecules/ActionBar';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useFormatters } from '@/hooks/useFormatters';
import { useLinkedProjects } from '@/hooks/useLinkedProjects';
import { useServices } from '@/hooks/useServices';
import { isBackedUp, type SigningKey } from '@/services/signing/SigningKey';

import { useErrorToast } from '../common/useErrorToast';

type Props = { signingKey: SigningKey };

export function KeyActionBar({ signingKey }: Props) {
  const { t } = useTranslation(['signing', 'handoff']);
  const { signing } = useServices();
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();
  const { formatDate } = useFormatters();
  const { id, alias, exportedAt } = signingKey;
  const projectNames = useLinkedProjects(id).map(({ name }) => name);

  async function exportKeystore() {
    toast.success(t('handoff:exported', { location: await signing.exportKeystore(id) }));
  }

  async function deleteKey() {
    const paragraphs: string[] = [t(isBackedUp(signingKey) ? 'delete.backedUp' : 'delete.notBackedUp')];
    if (projectNames.length > 0) paragraphs.push(t('delete.projects', { names: projectNames.join(', ') }));
    const isConfirmed = await dialogs.confirm({
      title: t('delete.title', { alias }),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('delete.confirm'),
      requiredText: alias,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the screen from showing its not-found state.
    router.back();
    await signing.deleteKey(id);
    toast.success(t('delete.done', { alias }));
  }

  return (
    <ActionBar
      action={{ label: t('export.action'), icon: Download, onPress: () => exportKeystore().catch(showError) }}
      caption={exportedAt ? t('export.lastExported', { date: formatDate(exportedAt) }) : t('export.hint')}
    >
      <IconButton
        icon={Trash}
        label={t('delete.action')}
        variant="filled"
        size="large"
        color="danger"
        onPress={() => deleteKey().catch(showError)}
      />
    </ActionBar>
  );
}
