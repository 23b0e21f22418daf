import { useTranslation } from 'react-i18next';

import { BuildHistoryPane } from '@/components/organisms/build/history/BuildHistoryPane';
import { SelectBuildsButton } from '@/components/organisms/build/history/SelectBuildsButton';
import { useBuildSelection } from '@/components/organisms/build/history/useBuildSelection';
import { LowMemoryBanner } from '@/components/organisms/setup/LowMemoryBanner';
import { RootScreen } from '@/components/templates/RootScreen';

export default function BuildsRoute() {
  const { t } = useTranslation('build');
  const selection = useBuildSelection();
  return (
    <RootScreen
      banner={<LowMemoryBanner />}
      layout="fill"
      title={t('history.title')}
      action={<SelectBuildsButton selection={selection} />}
    >
      <BuildHistoryPane selection={selection} />
    </RootScreen>
  );
}
