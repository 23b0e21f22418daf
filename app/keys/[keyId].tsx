import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/organisms/common/NotFoundScreen';
import { QueryState } from '@/components/organisms/common/QueryState';
import { KeyActionBar } from '@/components/organisms/signing/KeyActionBar';
import { KeyDetails } from '@/components/organisms/signing/KeyDetails';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useSigningKeys } from '@/hooks/useSigningKeys';

export default function SigningKeyScreen() {
  const { t } = useTranslation('signing');
  const { keyId } = useLocalSearchParams<{ keyId: string }>();
  const keysQuery = useSigningKeys();
  const signingKey = keysQuery.data?.find(({ id }) => id === keyId);
  if (keysQuery.isSuccess && !keysQuery.isFetching && !signingKey) return <NotFoundScreen />;

  return (
    <DetailScreen
      title={t('details.title')}
      actionBar={signingKey && <KeyActionBar signingKey={signingKey} />}
    >
      <QueryState query={keysQuery}>{() => signingKey && <KeyDetails signingKey={signingKey} />}</QueryState>
    </DetailScreen>
  );
}
