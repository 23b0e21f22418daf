import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from '@/components/molecules/SkeletonList';
import { NotFoundScreen } from '@/components/organisms/common/NotFoundScreen';
import { QueryState } from '@/components/organisms/common/QueryState';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useCredentials } from '@/hooks/useCredentials';
import type { Credential } from '@/services/credentials/Credential';

type Props = { credentialId: string; children: (credential: Credential) => ReactNode };

/** Shows a credential's screen once it is loaded, and a whole screen for the other states. */
export function CredentialLoader({ credentialId, children }: Props) {
  const { t } = useTranslation('credentials');
  const query = useCredentials();
  const credential = query.data?.find(({ id }) => id === credentialId);
  if (credential) return children(credential);
  if (query.isSuccess && !query.isFetching) return <NotFoundScreen />;
  return (
    <DetailScreen title={t('title')}>
      <QueryState query={query}>{() => <SkeletonList />}</QueryState>
    </DetailScreen>
  );
}
