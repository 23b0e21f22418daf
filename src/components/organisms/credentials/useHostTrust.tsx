import { useTranslation } from 'react-i18next';

import { CodeBlock } from '@/components/molecules/CodeBlock';
import { Field } from '@/components/molecules/Field';
import { Dialog } from '@/components/overlays/Dialog';
import { presentOverlay, useOverlayStore } from '@/components/overlays/overlayStore';
import { useServices } from '@/hooks/useServices';
import type { HostKey } from '@/services/credentials/Credential';
import { UnknownHostError } from '@/services/credentials/CredentialError';

/** Returns a function that shows an unknown host's fingerprint, and resolves to whether the user accepts it. */
function useHostKeyConfirmation(): (hostKey: HostKey) => Promise<boolean> {
  const { t } = useTranslation(['credentials', 'ui']);
  const store = useOverlayStore();

  return ({ host, keyType, fingerprint }) =>
    presentOverlay<boolean>(store, (close) => (
      <Dialog
        title={t('hosts.unknownTitle', { host })}
        message={t('hosts.unknownMessage')}
        onClose={() => close(false)}
        actions={[
          { label: t('hosts.trust'), onPress: () => close(true) },
          { label: t('ui:cancel'), variant: 'secondary', onPress: () => close(false) },
        ]}
      >
        <Field label={t('hosts.fingerprint', { keyType })}>
          <CodeBlock code={fingerprint} />
        </Field>
      </Dialog>
    ));
}

/**
 * Returns a function that runs an action which connects over SSH. For an unknown host it shows the fingerprint,
 * and runs the action again once the user accepts. It resolves to false when the user declines.
 */
export function useHostTrust(): (action: () => Promise<unknown>) => Promise<boolean> {
  const { knownHosts } = useServices().credentials;
  const confirmHostKey = useHostKeyConfirmation();

  async function runWithHostTrust(action: () => Promise<unknown>): Promise<boolean> {
    try {
      await action();
      return true;
    } catch (error) {
      if (!(error instanceof UnknownHostError)) throw error;
      if (!(await confirmHostKey(error.hostKey))) return false;
      await knownHosts.trustHost(error.hostKey);
      return runWithHostTrust(action);
    }
  }

  return runWithHostTrust;
}
