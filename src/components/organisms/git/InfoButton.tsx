import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { CodeBlock } from '@/components/molecules/CodeBlock';
import { useCopyText } from '@/components/organisms/common/useCopyText';
import { Sheet } from '@/components/overlays/Sheet';
import { formatGitCommand } from '@/services/git/formatGitCommand';

import { type Term, termIcons } from './terms';

export type Explanation = {
  term: Term;
  /** The arguments of each equivalent git command, with the current values. */
  commands: string[][];
};

/** The "i" beside an action. It opens a sheet that explains the term and shows the command. */
export function InfoButton({ term, commands }: Explanation) {
  const { t } = useTranslation('git');
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`terms.${term}.title`);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton
        icon={Info}
        size="small"
        color="textSecondary"
        label={t('info.label', { title })}
        onPress={openSheet}
      />
      {isOpen && <ExplanationSheet term={term} commands={commands} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ExplanationSheet({ term, commands, onClose }: Explanation & { onClose: () => void }) {
  const { t } = useTranslation('git');
  const copyText = useCopyText();
  return (
    <Sheet isOpen icon={termIcons[term]} title={t(`terms.${term}.title`)} onClose={onClose}>
      <Text variant="bodyLarge" color="textSecondary">
        {t(`terms.${term}.text`)}
      </Text>
      <Text variant="caption" color="textTertiary">
        {t('info.commandCaption')}
      </Text>
      <CodeBlock
        code={commands.map(formatGitCommand).join('\n')}
        copyLabel={t('info.copy')}
        onCopy={copyText}
      />
      <Button variant="secondary" label={t('info.close')} onPress={onClose} />
    </Sheet>
  );
}
