import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { ComponentList } from '@/components/organisms/settings/ComponentList';
import { Preferences } from '@/components/organisms/settings/Preferences';
import { StorageCard } from '@/components/organisms/settings/StorageCard';
import { LowMemoryBanner } from '@/components/organisms/setup/LowMemoryBanner';
import { RootScreen } from '@/components/templates/RootScreen';
import { useServices } from '@/hooks/useServices';

export default function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { appVersion } = useServices().platform.config;
  return (
    <RootScreen banner={<LowMemoryBanner />} title={t('common:tabs.settings')}>
      <Preferences />
      <Section title={t('components.title')}>
        <ComponentList />
      </Section>
      <StorageCard />
      <RowGroup>
        <Row
          hasChevron
          icon={Info}
          title={t('about.title')}
          value={appVersion}
          onPress={() => router.navigate('/settings/about')}
        />
      </RowGroup>
    </RootScreen>
  );
}
