import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MessageSquareCode from 'lucide-react-native/icons/message-square-code';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Save from 'lucide-react-native/icons/save';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { PressableScale } from '@/motion/PressableScale';
import type { en } from '@/i18n/en';
import type { ViewConnection } from '@/services/editor/ViewConnection';
import { createStyles } from '@/theme/createStyles';

type CommandKey = { command: keyof typeof en.editor.keys; icon: LucideIcon };

/** A string is a symbol to type. The most used keys come first; the rest scroll into view. */
const KEYS: (string | CommandKey)[] = [
  { command: 'indent', icon: ArrowRightToLine },
  ...['{', '(', ';', ',', "'"],
  { command: 'cursorLeft', icon: ChevronLeft },
  { command: 'cursorRight', icon: ChevronRight },
  { command: 'undo', icon: Undo2 },
  { command: 'redo', icon: Redo2 },
  { command: 'cursorUp', icon: ChevronUp },
  { command: 'cursorDown', icon: ChevronDown },
  ...[')', '}', '[', ']', '.', ':', '=', '<', '>', '"', '$', '_', '?', '!', '&', '|', '/', '@'],
  { command: 'outdent', icon: ArrowLeftToLine },
  { command: 'toggleComment', icon: MessageSquareCode },
];

const keyHitSlop = { top: 6, bottom: 6, left: 2, right: 2 };

type Props = { connection: ViewConnection; onSave: () => void; onFocus: () => void };

export function KeyRow({ connection, onSave, onFocus }: Props) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const keyProps = { hitSlop: keyHitSlop, pressedScale: 0.9, style: styles.key, onFocus };

  function handleSave() {
    onSave();
    connection.sendCommand('focus');
  }

  return (
    <View role="toolbar" aria-label={t('keyRow')} style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        {KEYS.map((key) =>
          typeof key === 'string' ? (
            <PressableScale
              key={key}
              {...keyProps}
              aria-label={key}
              onPress={() => connection.sendMessage({ type: 'insert', text: key })}
            >
              <Text variant="bodyLarge" isMono>
                {key}
              </Text>
            </PressableScale>
          ) : (
            <PressableScale
              key={key.command}
              {...keyProps}
              aria-label={t(`keys.${key.command}`)}
              onPress={() => connection.sendCommand(key.command)}
            >
              <Icon icon={key.icon} size={18} />
            </PressableScale>
          ),
        )}
      </ScrollView>
      <PressableScale
        {...keyProps}
        aria-label={t('actions.save')}
        onPress={handleSave}
        style={[styles.key, styles.saveKey]}
      >
        <Icon icon={Save} size={18} color="onPrimary" />
      </PressableScale>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, backgroundColor: colors.surface },
  keys: { gap: spacing.xs, paddingLeft: spacing.sm, paddingVertical: 6 },
  key: {
    width: 34,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceStrong,
  },
  saveKey: { width: 40, marginRight: spacing.sm, backgroundColor: colors.primary },
}));
