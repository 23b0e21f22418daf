import FolderOpen from 'lucide-react-native/icons/folder-open';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pointer from 'lucide-react-native/icons/pointer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Sheet } from '@/components/overlays/Sheet';
import { EXPORT_DIRECTORY } from '@/platform/handoff';
import type { FileManager } from '@/services/handoff/HandoffService';

type Props = { fileName: string; fileManager: FileManager; onClose: (isConfirmed: boolean) => void };

/** Explains the taps that remain once the file manager has the APK. */
export function InstallStepsSheet({ fileName, fileManager, onClose }: Props) {
  const { t } = useTranslation('handoff');
  const appName = fileManager.kind === 'viewer' ? fileManager.viewer.label : t('systemFiles');
  const values = { appName, fileName, directory: EXPORT_DIRECTORY };
  return (
    <Sheet isOpen title={t('steps.title')} subtitle={t('steps.subtitle')} onClose={() => onClose(false)}>
      <RowGroup>
        <Row
          icon={Pointer}
          iconTone="highlight"
          title={t(`steps.${fileManager.kind}.title`, values)}
          subtitle={t(`steps.${fileManager.kind}.detail`, values)}
        />
        <Row
          icon={ShieldCheck}
          iconTone="highlight"
          title={t('steps.allow.title')}
          subtitle={t('steps.allow.detail', values)}
        />
        <Row
          icon={PackageCheck}
          iconTone="highlight"
          title={t('steps.install.title')}
          subtitle={t('steps.install.detail')}
        />
      </RowGroup>
      <Button label={t('steps.open', values)} icon={FolderOpen} onPress={() => onClose(true)} />
    </Sheet>
  );
}
