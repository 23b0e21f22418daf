import PackageOpen from 'lucide-react-native/icons/package-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/atoms/Button';
import { ActionBar } from '@/components/molecules/ActionBar';
import { Notice } from '@/components/molecules/Notice';
import { useDeviceReport } from '@/hooks/useDeviceReport';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import type { DeviceReport } from '@/services/setup/deviceReport';
import { createStyles } from '@/theme/createStyles';
import { formatBytes } from '@/utils/format';

import { SetupProgress } from './SetupProgress';

/** The pinned part of Setup: its progress, or what is in the way and the next step. */
export function SetupActionBar() {
  const styles = useStyles();
  const { data: report, refetch } = useDeviceReport();
  if (!report) return null;
  return (
    <ActionBar>
      <View style={styles.column}>
        <SetupStep report={report} onCheckAgain={() => refetch()} />
      </View>
    </ActionBar>
  );
}

function SetupStep({ report, onCheckAgain }: { report: DeviceReport; onCheckAgain: () => unknown }) {
  const { t } = useTranslation(['setup', 'common', 'ui']);
  const { setup } = useServices();
  const getErrorMessage = useErrorMessage();
  const status = useStore(setup.store, (state) => state.status);
  const { blocker, shortfallBytes, unpackReason } = report;
  // A failure arrives through `status`.
  const runSetup = () => Promise.allSettled([setup.runSetup()]);

  if (status.phase === 'unpacking' || status.phase === 'checkingTools')
    return <SetupProgress status={status} />;
  if (blocker)
    return <Notice tone="danger" title={t(`blockers.${blocker}`)} message={t(`errors.${blocker}`)} />;
  if (shortfallBytes > 0) {
    const message = t('common:errors.insufficientStorage', { shortfallBytes: formatBytes(shortfallBytes) });
    return (
      <>
        <Notice tone="danger" message={message} />
        <Button label={t('checkAgain')} icon={RotateCcw} onPress={onCheckAgain} />
      </>
    );
  }
  if (status.phase === 'failed') {
    return (
      <>
        <Notice tone="danger" title={t('failed')} message={getErrorMessage(status.error)} />
        <Button label={t('ui:retry')} icon={RotateCcw} onPress={runSetup} />
      </>
    );
  }
  if (unpackReason === 'firstRun' || unpackReason === 'update') {
    return <Button label={t('start')} icon={PackageOpen} onPress={runSetup} />;
  }
  return (
    <>
      <Notice tone="warning" title={t('interrupted.title')} message={t('interrupted.message')} />
      <Button label={t('interrupted.action')} icon={RotateCcw} onPress={runSetup} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ column: { flex: 1, gap: spacing.md } }));
