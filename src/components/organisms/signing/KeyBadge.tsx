import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { isBackedUp, isExpired, type SigningKey } from '@/services/signing/SigningKey';

type Props = { signingKey: SigningKey };

export function KeyBadge({ signingKey }: Props) {
  const { t } = useTranslation('signing');
  if (isExpired(signingKey)) return <Badge tone="danger" icon={X} label={t('badge.expired')} />;
  if (!isBackedUp(signingKey))
    return <Badge tone="warning" icon={TriangleAlert} label={t('badge.notBackedUp')} />;
  return (
    <Badge
      tone="success"
      icon={Check}
      label={t(signingKey.exportedAt ? 'badge.backedUp' : 'badge.imported')}
    />
  );
}
