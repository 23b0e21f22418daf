import { useTranslation } from 'react-i18next';

import { useDeviceReport } from '@/hooks/useDeviceReport';

import { QueryState } from '../common/QueryState';
import { DeviceChecks } from './DeviceChecks';
import { SetupActionBar } from './SetupActionBar';
import { SetupPage } from './SetupPage';

export function SetupOverview() {
  const { t } = useTranslation('setup');
  const reportQuery = useDeviceReport();
  const variant = reportQuery.data?.unpackReason === 'update' ? 'update' : 'welcome';
  return (
    <SetupPage title={t(`${variant}.title`)} message={t(`${variant}.message`)} actionBar={<SetupActionBar />}>
      <QueryState query={reportQuery}>{(report) => <DeviceChecks report={report} />}</QueryState>
    </SetupPage>
  );
}
