import { useTranslation } from 'react-i18next';

import { CredentialList } from '@/components/organisms/credentials/CredentialList';
import { SigningKeyList } from '@/components/organisms/signing/SigningKeyList';
import { LowMemoryBanner } from '@/components/organisms/setup/LowMemoryBanner';
import { RootScreen } from '@/components/templates/RootScreen';

export default function KeysScreen() {
  const { t } = useTranslation();
  return (
    <RootScreen banner={<LowMemoryBanner />} title={t('tabs.keys')}>
      <SigningKeyList />
      <CredentialList />
    </RootScreen>
  );
}
