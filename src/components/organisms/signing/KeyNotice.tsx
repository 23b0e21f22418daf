import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/Notice';
import { useServices } from '@/hooks/useServices';
import { isBackedUp, type SigningKey } from '@/services/signing/SigningKey';

import { keyRoutes } from './keyRoutes';
import { useUnlockKey } from './useUnlockKey';

type Props = { signingKey: SigningKey };

/** The most urgent thing that is wrong with the key, with its remedy. */
export function KeyNotice({ signingKey }: Props) {
  const { t } = useTranslation('signing');
  const { signing } = useServices();
  const unlockKey = useUnlockKey();
  const { data: status = 'usable' } = useQuery({
    queryKey: ['signingKeys', signingKey.id, 'status'],
    queryFn: () => signing.checkKey(signingKey.id),
  });

  if (status === 'usable') {
    if (isBackedUp(signingKey)) return null;
    return <Notice tone="warning" title={t('notice.backup.title')} message={t('notice.backup.message')} />;
  }

  const remedies = {
    locked: () => unlockKey(signingKey),
    missing: () => router.navigate(keyRoutes.import),
    expired: () => router.navigate(keyRoutes.create),
  };
  return (
    <Notice
      tone="danger"
      title={t(`notice.${status}.title`)}
      message={t(`notice.${status}.message`)}
      action={{ label: t(`notice.${status}.action`), onPress: remedies[status] }}
    />
  );
}
