import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useServices } from '@/hooks/useServices';

import { hostingPages } from './hostingPages';

type Props = { host: string; page: 'tokenUrl' | 'sshKeyUrl' };

/** Opens the host's settings page in the browser. Shows nothing for a host whose pages are unknown. */
export function HostingPageButton({ host, page }: Props) {
  const { systemShell } = useServices().platform;
  const { t } = useTranslation('credentials');
  const showError = useErrorToast();
  const url = hostingPages.get(host)?.[page];
  if (url === undefined) return null;
  return (
    <Button
      size="medium"
      variant="secondary"
      icon={ExternalLink}
      label={t(`hostingPages.${page}`, { host })}
      onPress={() => systemShell.openUrl(url).catch(showError)}
    />
  );
}
