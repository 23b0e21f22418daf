import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/molecules/Action';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useMenu } from '@/components/overlays/useMenu';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import { isValidSketchName, MAX_SKETCH_NAME_LENGTH, type Sketch } from '@/services/sketch/SketchService';

import { getSketchRoute } from './getSketchRoute';

export function useNewSketchAction(projectId: string): Action {
  const { t } = useTranslation('sketch');
  const { sketches } = useServices();
  const showError = useErrorToast();
  const openSketch = (sketchId: string) => router.navigate(getSketchRoute(projectId, sketchId));
  return {
    label: t('new'),
    icon: Plus,
    onPress: () => sketches.createSketch(projectId).then(openSketch, showError),
  };
}

/** Each action reports its own failure. */
export function useSketchActions() {
  const { t } = useTranslation('sketch');
  const { sketches } = useServices();
  const menu = useMenu();
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();

  async function renameSketch(sketchId: string, currentName: string) {
    const name = await dialogs.prompt({
      title: t('rename.title'),
      label: t('rename.label'),
      confirmLabel: t('rename.action'),
      initialValue: currentName,
      maxLength: MAX_SKETCH_NAME_LENGTH,
      validate: (text) => (isValidSketchName(text) ? null : t('errors.invalidName')),
    });
    if (name !== null) await sketches.renameSketch(sketchId, name).catch(showError);
  }

  async function deleteSketch(sketchId: string, name: string) {
    const isConfirmed = await dialogs.confirm({
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: t('delete.action'),
      isDestructive: true,
    });
    if (isConfirmed)
      await sketches.deleteSketch(sketchId).then(() => toast.success(t('delete.done')), showError);
  }

  async function openSketchMenu({ id, name }: Sketch) {
    const action = await menu.open({
      title: name,
      items: [
        { value: 'rename', label: t('rename.action'), icon: Pencil },
        { value: 'delete', label: t('delete.action'), icon: Trash2, isDestructive: true },
      ],
    });
    if (action === 'rename') await renameSketch(id, name);
    if (action === 'delete') await deleteSketch(id, name);
  }

  return { renameSketch, openSketchMenu };
}
