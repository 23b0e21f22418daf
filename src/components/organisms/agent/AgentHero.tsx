import Bot from 'lucide-react-native/icons/bot';
import BotOff from 'lucide-react-native/icons/bot-off';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/atoms/IconCircle';
import { Text } from '@/components/atoms/Text';
import type { AgentConnection } from '@/services/agent/AgentService';
import { createStyles } from '@/theme/createStyles';

type Props = { connection: AgentConnection | null };

const appearanceByStatus = {
  off: { icon: BotOff, tone: 'neutral' },
  listening: { icon: RadioTower, tone: 'highlight' },
  connected: { icon: Bot, tone: 'success' },
} as const;

export function AgentHero({ connection }: Props) {
  const { t } = useTranslation('agent');
  const styles = useStyles();
  const status = getStatus(connection);
  return (
    <View role="status" aria-label={t('status.label')} aria-live="polite" style={styles.hero}>
      <IconCircle {...appearanceByStatus[status]} size={72} />
      <View style={styles.text}>
        <Text variant="title">{t(`status.${status}`)}</Text>
        <Text variant="callout" color="textSecondary">
          {t(`status.${status}Detail`, {
            port: connection?.port ?? '',
            client: connection?.clientName ?? '',
          })}
        </Text>
      </View>
    </View>
  );
}

function getStatus(connection: AgentConnection | null): keyof typeof appearanceByStatus {
  if (!connection) return 'off';
  return connection.clientName === null ? 'listening' : 'connected';
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.xs },
  text: { flex: 1, gap: 2 },
}));
