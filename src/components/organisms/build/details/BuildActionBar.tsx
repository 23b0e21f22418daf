import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { ActionBar } from '@/components/molecules/ActionBar';
import type { BuildRecord } from '@/services/build/BuildRecord';

import { useBuildActions } from '../useBuildActions';

type Props = { record: BuildRecord };

export function BuildActionBar({ record }: Props) {
  const { t } = useTranslation('build');
  const { startBuild, handOffArtifact } = useBuildActions();

  if (record.status !== 'succeeded') {
    const buildAgain = () => startBuild(record.projectId, record);
    return (
      <ActionBar
        action={{ label: t('buildAgain'), icon: RotateCcw, variant: 'secondary', onPress: buildAgain }}
      />
    );
  }

  const openAction = {
    label: t('details.openApk'),
    icon: FolderOpen,
    onPress: () => handOffArtifact('openApk', record),
  };
  const shareAction = {
    label: t('details.share'),
    icon: Share2,
    onPress: () => handOffArtifact('shareArtifact', record),
  };
  const exportAction = {
    label: t('details.export'),
    icon: Download,
    onPress: () => handOffArtifact('exportArtifact', record),
  };
  const isApk = record.format === 'apk';
  return (
    <ActionBar
      action={isApk ? openAction : exportAction}
      caption={isApk ? t('details.apkHint') : t('details.aabHint')}
    >
      <IconButton variant="filled" size="large" {...shareAction} />
      {isApk && <IconButton variant="filled" size="large" {...exportAction} />}
    </ActionBar>
  );
}
