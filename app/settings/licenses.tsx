import { useTranslation } from 'react-i18next';

import { LicenseList } from '@/components/organisms/settings/LicenseList';
import { DetailScreen } from '@/components/templates/DetailScreen';

export default function LicensesScreen() {
  const { t } = useTranslation('settings');
  return (
    <DetailScreen title={t('licenses.title')} layout="fill">
      <LicenseList />
    </DetailScreen>
  );
}
