import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import type { Action } from '@/components/molecules/Action';
import { useCopyText } from '@/components/organisms/common/useCopyText';
import { Sheet } from '@/components/overlays/Sheet';
import { createStyles } from '@/theme/createStyles';

type Props = { prompt: string; subtitle: string; action?: Action; onClose: () => void };

/** The width of one space of the code font, in dp. */
const INDENT_WIDTH = 8;

/** Shows a prompt that is already on the clipboard. */
export function PromptSheet({ prompt, subtitle, action, onClose }: Props) {
  const { t } = useTranslation('sketch');
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <Sheet
      isOpen
      icon={ClipboardCheck}
      title={t('document.promptCopied')}
      subtitle={subtitle}
      onClose={onClose}
    >
      <View style={styles.buttons}>
        <Button
          icon={Copy}
          size="medium"
          variant="secondary"
          label={t('document.copyAgain')}
          onPress={() => copyText(prompt)}
          style={styles.button}
        />
        {action && <Button size="medium" variant="secondary" {...action} style={styles.button} />}
      </View>
      {/* One Text per line, so that a wrapped line keeps its indent and the tree stays readable. */}
      <View style={styles.prompt}>
        {prompt.split('\n').map((line, index) => (
          <Text
            key={index}
            variant="code"
            style={{ paddingLeft: (line.length - line.trimStart().length) * INDENT_WIDTH }}
          >
            {line.trimStart()}
          </Text>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  prompt: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
