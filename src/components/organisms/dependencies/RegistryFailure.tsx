import { useTranslation } from 'react-i18next';

import { CodeBlock } from '@/components/molecules/CodeBlock';
import { StateMessage } from '@/components/molecules/StateMessage';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { AppError } from '@/services/core/AppError';
import { isOfflineError } from '@/services/dependencies/RegistryClient';

type Props = { error: unknown; offlineHint: string; onRetry: () => unknown };

export function RegistryFailure({ error, offlineHint, onRetry }: Props) {
  const { t } = useTranslation();
  const message = useErrorMessage()(error);
  if (isOfflineError(error)) {
    return <StateMessage kind="offline" title={message} message={offlineHint} onRetry={onRetry} />;
  }
  const detail = error instanceof AppError ? error.parameters.detail : undefined;
  return (
    <StateMessage kind="error" title={t('loadFailed')} message={message} onRetry={onRetry}>
      {detail ? <CodeBlock code={String(detail)} /> : null}
    </StateMessage>
  );
}
