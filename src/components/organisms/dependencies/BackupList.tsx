import History from 'lucide-react-native/icons/history';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Sheet } from '@/components/overlays/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useDependencyBackups } from '@/hooks/useProjectPackages';
import type { DependencyBackup } from '@/services/dependencies/DependencyBackups';
import type { Project } from '@/services/projects/Project';

import { QueryState } from '../common/QueryState';
import { useBackupActions } from './useBackupActions';
import { VersionChangeRow } from './VersionChangeRow';

type Props = { project: Project; isBusy: boolean; onRollBack: (backupId: string) => Promise<void> };

export function BackupList({ project, isBusy, onRollBack }: Props) {
  const { t } = useTranslation('dependencies');
  const { formatDayAndTime } = useFormatters();
  const query = useDependencyBackups(project.id);
  const { confirmRollBack, deleteBackup } = useBackupActions(project);
  const [openBackup, setOpenBackup] = useState<DependencyBackup | null>(null);
  const summarizeBackup = ({ versionChanges }: DependencyBackup) =>
    t('backups.summary', { count: versionChanges?.length ?? 0 });

  async function rollBack(backup: DependencyBackup) {
    if (await confirmRollBack(backup)) await onRollBack(backup.id);
  }

  return (
    <Section title={t('backups.title')}>
      <QueryState query={query}>
        {(backups) =>
          backups.length === 0 ? (
            <Notice icon={History} message={t('backups.empty')} />
          ) : (
            <RowGroup>
              {backups.map((backup) => (
                <Row
                  key={backup.id}
                  icon={History}
                  title={formatDayAndTime(backup.createdAt)}
                  subtitle={summarizeBackup(backup)}
                  onPress={() => setOpenBackup(backup)}
                  trailing={
                    <Button
                      size="small"
                      variant="secondary"
                      label={t('backups.rollBack')}
                      isDisabled={isBusy}
                      onPress={() => rollBack(backup)}
                    />
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
      {openBackup && (
        <Sheet
          isOpen
          icon={History}
          title={formatDayAndTime(openBackup.createdAt)}
          subtitle={summarizeBackup(openBackup)}
          onClose={() => setOpenBackup(null)}
        >
          <RowGroup>
            {openBackup.versionChanges?.map((change) => (
              <VersionChangeRow key={change.name} change={change} />
            ))}
          </RowGroup>
          <RowGroup>
            <Row
              isDanger
              icon={Trash2}
              title={t('backups.delete')}
              onPress={() => {
                setOpenBackup(null);
                void deleteBackup(openBackup);
              }}
            />
          </RowGroup>
        </Sheet>
      )}
    </Section>
  );
}
