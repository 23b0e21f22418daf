import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/overlays/MenuSheet';
import { useMenu } from '@/components/overlays/useMenu';
import { type BuildRecord, formatVersion } from '@/services/build/BuildRecord';

import { joinLabels } from './buildLabels';
import { useBuildActions } from './useBuildActions';

type Options = { onDeleted?: () => void; onSelect?: (buildId: string) => void };

/** Returns a function that opens the actions of a finished build. */
export function useBuildMenu({ onDeleted, onSelect }: Options): (record: BuildRecord) => Promise<void> {
  const { t } = useTranslation('build');
  const menu = useMenu();
  const { startBuild, handOffArtifact, deleteBuilds } = useBuildActions();

  return async (record) => {
    const hasArtifact = record.status === 'succeeded';
    const deleteBuild = async () => {
      if (await deleteBuilds([record.id])) onDeleted?.();
    };
    const items: (MenuItem<() => unknown> | false | undefined)[] = [
      hasArtifact &&
        record.format === 'apk' && {
          label: t('details.openApk'),
          icon: FolderOpen,
          value: () => handOffArtifact('openApk', record),
        },
      hasArtifact && {
        label: t('details.share'),
        icon: Share2,
        value: () => handOffArtifact('shareArtifact', record),
      },
      hasArtifact && {
        label: t('details.export'),
        icon: Download,
        value: () => handOffArtifact('exportArtifact', record),
      },
      { label: t('buildAgain'), icon: RotateCcw, value: () => startBuild(record.projectId, record) },
      onSelect && { label: t('history.select'), icon: ListChecks, value: () => onSelect(record.id) },
      { label: t('history.delete'), icon: Trash, isDestructive: true, value: deleteBuild },
    ];
    const runAction = await menu.open({
      title: t('title', { number: record.number }),
      subtitle: joinLabels([record.projectName, formatVersion(record)]),
      items: items.filter((item) => typeof item === 'object'),
    });
    await runAction?.();
  };
}
