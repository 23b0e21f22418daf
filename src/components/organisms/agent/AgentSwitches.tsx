import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Plug from 'lucide-react-native/icons/plug';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Spinner } from '@/components/atoms/Spinner';
import { Switch } from '@/components/atoms/Switch';
import { Notice } from '@/components/molecules/Notice';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useTrustGate } from '@/components/organisms/common/useTrustGate';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import { AgentError } from '@/services/agent/AgentError';
import type { Project } from '@/services/projects/Project';

import { usePortPrompt } from './usePortPrompt';

type Props = { project: Project; port: number };

/** The connection and "Allow changes" switches, and what stands in the way of turning them on. */
export function AgentSwitches({ project, port }: Props) {
  const { t } = useTranslation('agent');
  const { agent, platform } = useServices();
  const dialogs = useDialogs();
  const requestTrust = useTrustGate();
  const promptForPort = usePortPrompt(project.id);
  const showError = useErrorToast();
  const getErrorMessage = useErrorMessage();
  const { connection, canChangeByProject } = useStore(agent.store);
  const isOn = connection?.project.id === project.id;
  const canChange = canChangeByProject[project.id] === true;
  const otherName = isOn ? undefined : connection?.project.name;

  const toggle = useMutation({
    mutationFn: (shouldEnable: boolean) =>
      shouldEnable ? agent.enableConnection(project) : agent.disableConnection(project.id),
  });

  async function allowChanges(): Promise<void> {
    const isConfirmed =
      (await requestTrust(project.id)) &&
      (await dialogs.confirm({
        title: t('changes.confirmTitle'),
        message: t('changes.confirmMessage'),
        confirmLabel: t('changes.label'),
      }));
    if (isConfirmed) agent.setChangesAllowed(project.id, true);
  }

  async function retryOnAnotherPort(): Promise<void> {
    if (await promptForPort(port + 1)) toggle.mutate(true);
  }

  const errorCode = toggle.error instanceof AgentError ? toggle.error.code : 'unknown';
  const actionByErrorCode = {
    notificationsDenied: {
      label: t('connection.openSettings'),
      run: () => platform.systemShell.openSettingsPage('notifications'),
    },
    portInUse: { label: t('port.change'), run: retryOnAnotherPort },
  };
  const action =
    errorCode === 'notificationsDenied' || errorCode === 'portInUse' ? actionByErrorCode[errorCode] : null;

  return (
    <>
      {toggle.isError && (
        <Notice
          tone="danger"
          icon={errorCode === 'notificationsDenied' ? BellOff : undefined}
          title={t('connection.failed')}
          message={getErrorMessage(toggle.error)}
          action={action ? { label: action.label, onPress: () => action.run().catch(showError) } : undefined}
          onDismiss={toggle.reset}
        />
      )}
      <RowGroup>
        <Row
          icon={Plug}
          iconTone={isOn ? 'highlight' : 'neutral'}
          title={t('connection.label')}
          subtitle={
            otherName === undefined
              ? t('connection.hint')
              : t('connection.replacesOther', { name: otherName })
          }
          accessory={toggle.isPending && <Spinner size={18} />}
          trailing={
            <Switch
              label={t('connection.label')}
              value={isOn}
              isDisabled={toggle.isPending}
              onChange={toggle.mutate}
            />
          }
        />
        <Row
          icon={Pencil}
          iconTone={canChange ? 'warning' : 'neutral'}
          title={t('changes.label')}
          subtitle={t(canChange ? 'changes.onHint' : 'changes.offHint')}
          trailing={
            <Switch
              label={t('changes.label')}
              value={canChange}
              onChange={(value) =>
                value ? allowChanges().catch(showError) : agent.setChangesAllowed(project.id, false)
              }
            />
          }
        />
      </RowGroup>
      {isOn && !project.isTrusted && (
        <Notice
          tone="warning"
          message={t('untrusted.message')}
          action={{ label: t('untrusted.action'), onPress: () => requestTrust(project.id).catch(showError) }}
        />
      )}
    </>
  );
}
