import Copy from 'lucide-react-native/icons/copy';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import type { Action } from '@/components/molecules/Action';
import { CodeBlock } from '@/components/molecules/CodeBlock';
import { useCopyText } from '@/components/organisms/common/useCopyText';
import { Sheet } from '@/components/overlays/Sheet';
import { createStyles } from '@/theme/createStyles';

type Props = { prompt: string; subtitle: string; action?: Action; onClose: () => void };

export function PromptSheet({ prompt, subtitle, action, onClose }: Props) {
  const { t } = useTranslation('sketch');
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <Sheet isOpen icon={Sparkles} title={t('document.promptTitle')} subtitle={subtitle} onClose={onClose}>
      <View style={styles.buttons}>
        <Button
          icon={Copy}
          size="medium"
          variant="secondary"
          label={t('document.copyAgain')}
          onPress={() => copyText(prompt, t('document.promptCopied'))}
          style={styles.button}
        />
        {action && <Button size="medium" variant="secondary" {...action} style={styles.button} />}
      </View>
      <CodeBlock code={prompt} />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
