import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useServices } from '@/hooks/useServices';
import { PORT_RANGE, portSchema } from '@/services/agent/AgentSettings';

/** Returns a function that asks for a port and stores it. It resolves to false when the user cancels. */
export function usePortPrompt(projectId: string): (currentPort: number) => Promise<boolean> {
  const { t } = useTranslation('agent');
  const { agent } = useServices();
  const dialogs = useDialogs();

  return async (currentPort) => {
    const text = await dialogs.prompt({
      title: t('port.change'),
      label: t('port.label'),
      hint: t('port.hint'),
      initialValue: String(currentPort),
      keyboardType: 'number-pad',
      confirmLabel: t('port.save'),
      validate: (value) =>
        portSchema.safeParse(Number(value)).success ? null : t('errors.invalidPort', PORT_RANGE),
    });
    if (text !== null) await agent.settings.setPort(projectId, Number(text));
    return text !== null;
  };
}
