import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/atoms/Text';
import { CodeBlock } from '@/components/molecules/CodeBlock';
import { Sheet } from '@/components/overlays/Sheet';

import { useCopyText } from '../common/useCopyText';

type Props = { isOpen: boolean; subtitle: string; log: string; onClose: () => void };

export function LogSheet({ log, ...sheet }: Props) {
  const { t } = useTranslation('dependencies');
  const copyText = useCopyText();
  const text = log.trim();
  return (
    <Sheet {...sheet} title={t('operation.log')} icon={ScrollText}>
      {text === '' ? (
        <Text color="textSecondary">{t('operation.emptyLog')}</Text>
      ) : (
        <CodeBlock code={text} onCopy={copyText} />
      )}
    </Sheet>
  );
}
