import { useTranslation } from 'react-i18next';

import { CodeBlock } from '@/components/molecules/CodeBlock';
import { StateMessage } from '@/components/molecules/StateMessage';
import { CenteredScreen } from '@/components/templates/CenteredScreen';
import { getErrorText } from '@/services/core/AppError';

type Props = { error: unknown; onRetry: () => unknown };

export function CrashScreen({ error, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <StateMessage kind="error" title={t('crash.title')} message={t('crash.message')} onRetry={onRetry}>
        <CodeBlock code={getErrorText(error)} />
      </StateMessage>
    </CenteredScreen>
  );
}
