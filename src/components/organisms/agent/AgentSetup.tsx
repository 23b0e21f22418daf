import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Network from 'lucide-react-native/icons/network';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/atoms/Chip';
import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { ChipRow } from '@/components/molecules/ChipRow';
import { CodeBlock } from '@/components/molecules/CodeBlock';
import { Notice } from '@/components/molecules/Notice';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useCopyText } from '@/components/organisms/common/useCopyText';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import type { ConnectionSettings } from '@/services/agent/AgentSettings';
import {
  CLIENT_FORMATS,
  type ClientFormat,
  formatClientConfiguration,
} from '@/services/agent/clientConfiguration';

import { usePortPrompt } from './usePortPrompt';

const HIDDEN_TOKEN = '••••••••';

type Props = { projectId: string; settings: ConnectionSettings; isOn: boolean };

/** What a client needs in order to connect. The token is never on screen; only copies contain it. */
export function AgentSetup({ projectId, settings, isOn }: Props) {
  const { t } = useTranslation('agent');
  const { agent } = useServices();
  const dialogs = useDialogs();
  const toast = useToast();
  const copyText = useCopyText();
  const showError = useErrorToast();
  const promptForPort = usePortPrompt(projectId);
  const [format, setFormat] = useState<ClientFormat>('json');

  async function regenerateToken(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('token.regenerateTitle'),
      message: t('token.regenerateMessage'),
      confirmLabel: t('token.regenerateConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await agent.regenerateToken(projectId);
    toast.success(t('token.regenerated'));
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={Network}
          title={t('port.label')}
          subtitle={t(isOn ? 'port.lockedHint' : 'port.localHint')}
          value={String(settings.port)}
          hasChevron={!isOn}
          onPress={isOn ? undefined : () => promptForPort(settings.port).catch(showError)}
        />
        <Row
          icon={KeyRound}
          title={t('token.label')}
          subtitle={HIDDEN_TOKEN}
          trailing={
            <>
              <IconButton
                icon={RefreshCw}
                label={t('token.regenerate')}
                onPress={() => void regenerateToken().catch(showError)}
              />
              <IconButton
                icon={Copy}
                label={t('token.copy')}
                onPress={() => copyText(settings.token, t('token.copied'))}
              />
            </>
          }
        />
      </RowGroup>
      <Section title={t('configuration.title')}>
        <ChipRow>
          {CLIENT_FORMATS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`configuration.formats.${value}`)}
              isSelected={value === format}
              onPress={() => setFormat(value)}
            />
          ))}
        </ChipRow>
        <CodeBlock
          code={formatClientConfiguration(format, { ...settings, token: HIDDEN_TOKEN })}
          copyLabel={t('configuration.copy')}
          onCopy={() => copyText(formatClientConfiguration(format, settings), t('configuration.copied'))}
        />
        <Text variant="caption" color="textTertiary">
          {t(`configuration.hints.${format}`)}
        </Text>
      </Section>
      <Notice icon={ShieldAlert} title={t('access.title')} message={t('access.message')} />
    </>
  );
}
