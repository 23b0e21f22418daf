import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import type { BuildRecord } from '@/services/build/BuildRecord';

type Props = {
  status: BuildRecord['status'];
  /** Replaces the status's name. The badge then has an icon, so that colour alone does not tell the status. */
  label?: string;
};

const appearanceByStatus = {
  queued: { tone: 'neutral', icon: undefined },
  running: { tone: 'highlight', icon: undefined },
  succeeded: { tone: 'success', icon: Check },
  failed: { tone: 'danger', icon: X },
  cancelled: { tone: 'neutral', icon: undefined },
} as const;

export function BuildStatusBadge({ status, label }: Props) {
  const { t } = useTranslation('build');
  const { tone, icon } = appearanceByStatus[status];
  return (
    <Badge
      tone={tone}
      icon={label === undefined ? undefined : icon}
      label={label ?? t(`statuses.${status}`)}
    />
  );
}
