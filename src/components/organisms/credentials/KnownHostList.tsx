import Server from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { QueryState } from '@/components/organisms/common/QueryState';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useKnownHosts } from '@/hooks/useCredentials';
import { useServices } from '@/hooks/useServices';

/** Shows nothing until the user has accepted a server. */
export function KnownHostList() {
  const { knownHosts } = useServices().credentials;
  const { t } = useTranslation('credentials');
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();
  const query = useKnownHosts();
  if (query.isPending || query.data?.length === 0) return null;

  async function forgetHost(host: string) {
    const isConfirmed = await dialogs.confirm({
      title: t('hosts.forgetTitle', { host }),
      message: t('hosts.forgetMessage'),
      confirmLabel: t('hosts.forget'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await knownHosts.forgetHost(host);
    toast.success(t('hosts.forgotten', { host }));
  }

  return (
    <Section title={t('hosts.title')}>
      <QueryState query={query}>
        {(hostKeys) => (
          <RowGroup>
            {hostKeys.map(({ host, fingerprint }) => (
              <Row
                key={host}
                icon={Server}
                title={host}
                subtitle={fingerprint}
                numberOfLines={1}
                trailing={
                  <IconButton
                    icon={Trash}
                    size="small"
                    label={t('hosts.forgetLabel', { host })}
                    onPress={() => forgetHost(host).catch(showError)}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
