import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/Notice';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { AboutHero } from '@/components/organisms/settings/AboutHero';
import { ToolVersionList } from '@/components/organisms/settings/ToolVersionList';
import { DetailScreen } from '@/components/templates/DetailScreen';

export default function AboutScreen() {
  const { t } = useTranslation('settings');
  return (
    <DetailScreen title={t('about.title')}>
      <AboutHero />
      <Notice
        tone="success"
        icon={ShieldCheck}
        title={t('about.privacyTitle')}
        message={t('about.privacyMessage')}
      />
      <RowGroup>
        <Row
          hasChevron
          icon={Scale}
          title={t('licenses.title')}
          onPress={() => router.navigate('/settings/licenses')}
        />
      </RowGroup>
      <ToolVersionList />
    </DetailScreen>
  );
}
