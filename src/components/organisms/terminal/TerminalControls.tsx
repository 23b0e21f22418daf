import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/atoms/Chip';
import { IconButton } from '@/components/atoms/IconButton';
import { ChipRow } from '@/components/molecules/ChipRow';
import type { TerminalSession } from '@/services/terminal/TerminalSession';
import { createStyles } from '@/theme/createStyles';

import { TerminalField, type TerminalFieldRef } from './TerminalField';
import { type RowKey, TerminalKeyRow } from './TerminalKeyRow';
import { useCaret } from './useCaret';
import { useTerminalInput } from './useTerminalInput';

const SUGGESTED_LINES = ['help', 'git status', 'flutter analyze', 'pub get'];
const MAX_CANDIDATE_COUNT = 40;

type Props = {
  projectId: string;
  session: TerminalSession;
  fieldRef: RefObject<TerminalFieldRef | null>;
  /** A short pane has no suggestions, and a button that shows its key row. */
  isCompact: boolean;
  /** Shown in a short pane, which has no tab bar to hold it. */
  menuButton: ReactNode;
};

/** Everything under the output: suggestions or completions, the text field and the key row. */
export function TerminalControls({ projectId, session, fieldRef, isCompact, menuButton }: Props) {
  const { t } = useTranslation('terminal');
  const styles = useStyles();
  const input = useTerminalInput(projectId, session);
  const caret = useCaret(input.text);
  const hasRunCommand = useStore(session.store, (state) => state.hasRunCommand);
  const [isKeyRowRequested, setIsKeyRowRequested] = useState(false);
  const isEditingLine = input.inputMode !== 'keystrokes';

  function handleKeyPress(key: RowKey): void {
    fieldRef.current?.focus();
    if (key === 'control') input.toggleControl();
    else if (key === 'interrupt') input.pressControlKey('c');
    else if (isEditingLine && (key === 'left' || key === 'right')) caret.moveCaret(key);
    else if (isEditingLine && key === 'backspace') input.replaceLine(caret.deleteBackward());
    else input.pressKey(key);
  }

  const completions = input.candidates
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ label, line }) => ({ label, onPress: () => input.replaceLine(line) }));
  const suggestions = SUGGESTED_LINES.map((line) => ({ label: line, onPress: () => input.runLine(line) }));
  const chips = completions.length > 0 || hasRunCommand || isCompact ? completions : suggestions;

  return (
    <>
      {chips.length > 0 && (
        <View style={styles.chips}>
          <ChipRow>
            {chips.map((chip) => (
              <Chip key={chip.label} {...chip} />
            ))}
          </ChipRow>
        </View>
      )}
      <TerminalField
        {...caret.fieldProps}
        session={session}
        input={input}
        fieldRef={fieldRef}
        trailing={
          isCompact && (
            <>
              <IconButton
                icon={Keyboard}
                variant={isKeyRowRequested ? 'highlighted' : 'plain'}
                label={t(isKeyRowRequested ? 'keys.hide' : 'keys.show')}
                onPress={() => setIsKeyRowRequested(!isKeyRowRequested)}
              />
              {menuButton}
            </>
          )
        }
      />
      {(isKeyRowRequested || !isCompact) && (
        <TerminalKeyRow isControlArmed={input.isControlArmed} onPress={handleKeyPress} />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { marginLeft: spacing.sm, paddingRight: spacing.screen, paddingVertical: spacing.sm },
}));
