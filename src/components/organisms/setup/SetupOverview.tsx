import { useTranslation } from 'react-i18next';

import { useDeviceReport } from '@/hooks/useDeviceReport';

import { QueryState } from '../common/QueryState';
import { DeviceChecks } from './DeviceChecks';
import { SetupHero } from './SetupHero';

export function SetupOverview() {
  const { t } = useTranslation('setup');
  const reportQuery = useDeviceReport();
  const variant = reportQuery.data?.unpackReason === 'update' ? 'update' : 'welcome';
  return (
    <>
      <SetupHero title={t(`${variant}.title`)} message={t(`${variant}.message`)} />
      <QueryState query={reportQuery}>{(report) => <DeviceChecks report={report} />}</QueryState>
    </>
  );
}
