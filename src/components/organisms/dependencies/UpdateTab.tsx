import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar } from '@/components/molecules/ActionBar';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { StateMessage } from '@/components/molecules/StateMessage';
import { useIsPackageOperationActive, usePackageUpdates } from '@/hooks/useProjectPackages';
import { type PackageUpdate, selectUpdates } from '@/services/dependencies/packageUpdates';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { BackupList } from './BackupList';
import { RegistryFailure } from './RegistryFailure';
import { TabScrollView } from './TabScrollView';
import { UpdatePreview } from './UpdatePreview';
import type { PackageActions } from './usePackageActions';

const NO_UPDATES: PackageUpdate[] = [];

type Props = { project: Project; actions: PackageActions };

export function UpdateTab({ project, actions }: Props) {
  const { t } = useTranslation('dependencies');
  const styles = useStyles();
  const query = usePackageUpdates(project);
  const isBusy = useIsPackageOperationActive(project.id);
  const [optInNames, setOptInNames] = useState<string[]>([]);
  // A large project has over a hundred rows, so they render without blocking input.
  const updates = useDeferredValue(query.isSuccess ? query.data : NO_UPDATES, NO_UPDATES);
  const selectedUpdates = selectUpdates(updates, optInNames);
  const count = selectedUpdates.length;

  async function runUpdate() {
    await actions.updatePackages(selectedUpdates);
    setOptInNames([]);
  }

  return (
    <>
      <TabScrollView>
        {query.isPending && <SkeletonList rowCount={3} />}
        {query.isError && (
          <RegistryFailure
            error={query.error}
            offlineHint={t('update.offlineHint')}
            onRetry={() => query.refetch()}
          />
        )}
        {query.isSuccess && query.data.length === 0 && (
          <StateMessage
            icon={CircleCheck}
            title={t('update.upToDateTitle')}
            message={t('update.upToDateMessage')}
            secondaryActions={[
              { label: t('update.checkAgain'), icon: RefreshCw, onPress: () => query.refetch() },
            ]}
          />
        )}
        <UpdatePreview updates={updates} optInNames={optInNames} onChangeOptInNames={setOptInNames} />
        <BackupList project={project} isBusy={isBusy} onRollBack={actions.rollBack} />
      </TabScrollView>
      {updates.length > 0 && (
        <View style={styles.actionBar}>
          <ActionBar
            action={{
              label: count > 0 ? t('update.action', { count }) : t('update.actionWithoutCount'),
              isDisabled: isBusy || count === 0,
              onPress: runUpdate,
            }}
            caption={t(
              isBusy
                ? 'errors.operationRunning'
                : count > 0
                  ? 'update.backupCaption'
                  : 'update.selectCaption',
            )}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The bar has its own margins and gap.
  actionBar: { marginHorizontal: -spacing.screen, marginTop: -spacing.md },
}));
