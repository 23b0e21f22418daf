import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { AppError } from '@/services/core/AppError';
import { isOfflineError } from '@/services/dependencies/RegistryClient';
import { createStyles } from '@/theme/createStyles';

import { LogSheet } from './LogSheet';

type Props = {
  title: string;
  error: unknown;
  /** Follows the error's message. */
  note?: string;
  log?: string;
  onRetry?: () => unknown;
  onDismiss?: () => void;
};

/** A failure of pub, with the start of pub's own explanation. */
export function FailureNotice({ title, error, note, log = '', onRetry, onDismiss }: Props) {
  const { t } = useTranslation(['dependencies', 'ui']);
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const [isLogOpen, setIsLogOpen] = useState(false);
  const detail = error instanceof AppError ? String(error.parameters.detail ?? '') : '';
  const isOffline = isOfflineError(error);
  const hasLog = !isOffline && (log || detail) !== '';
  return (
    <Notice
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? WifiOff : undefined}
      title={title}
      message={getErrorMessage(error)}
      onDismiss={onDismiss}
    >
      {detail !== '' && (
        <Text variant="code" color="textSecondary" numberOfLines={4}>
          {detail}
        </Text>
      )}
      {note ? (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      ) : null}
      {(hasLog || onRetry) && (
        <View style={styles.actions}>
          {onRetry && <Button size="small" label={t('ui:retry')} onPress={onRetry} style={styles.action} />}
          {hasLog && (
            <Button
              size="small"
              variant={onRetry ? 'secondary' : 'primary'}
              label={t('operation.showLog')}
              onPress={() => setIsLogOpen(true)}
              style={styles.action}
            />
          )}
        </View>
      )}
      <LogSheet isOpen={isLogOpen} subtitle={title} log={log || detail} onClose={() => setIsLogOpen(false)} />
    </Notice>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
}));
