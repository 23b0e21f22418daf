import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/atoms/Checkbox';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Sheet } from '@/components/overlays/Sheet';
import { EXPORT_DIRECTORY } from '@/platform/handoff';
import type { FileManager } from '@/services/handoff/HandoffService';

export type FileManagerChoice = { fileManager: FileManager; isRemembered: boolean };

type Props = {
  fileName: string;
  fileManagers: FileManager[];
  onClose: (choice: FileManagerChoice | null) => void;
};

export function FileManagerSheet({ fileName, fileManagers, onClose }: Props) {
  const { t } = useTranslation('handoff');
  const [isRemembered, setIsRemembered] = useState(false);

  const describeFileManager = (fileManager: FileManager) =>
    fileManager.kind === 'viewer'
      ? { icon: FolderOpen, title: fileManager.viewer.label, subtitle: t('choice.viewerHint') }
      : {
          icon: Folder,
          title: t('systemFiles'),
          subtitle: t('choice.systemFilesHint', { directory: EXPORT_DIRECTORY }),
        };

  return (
    <Sheet isOpen title={t('choice.title')} subtitle={fileName} onClose={() => onClose(null)}>
      <RowGroup>
        {fileManagers.map((fileManager) => (
          <Row
            key={fileManager.id}
            hasChevron
            {...describeFileManager(fileManager)}
            onPress={() => onClose({ fileManager, isRemembered })}
          />
        ))}
      </RowGroup>
      <Checkbox label={t('choice.remember')} value={isRemembered} onChange={setIsRemembered} />
    </Sheet>
  );
}
