import Redo2 from 'lucide-react-native/icons/redo-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Notice } from '@/components/molecules/Notice';
import type { AutosavedDocument } from '@/services/core/AutosavedDocument';
import { createStyles } from '@/theme/createStyles';

type Props<Item> = { document: AutosavedDocument<Item[]>; onCreatePrompt: () => unknown };

/** Undo, Redo and Create prompt, under the failure of the latest save if there is one. */
export function DocumentActionBar<Item>({ document, onCreatePrompt }: Props<Item>) {
  const { t } = useTranslation(['sketch', 'ui']);
  const styles = useStyles();
  const { value, undoStack, redoStack, hasSaveFailed } = useStore(document.store);
  return (
    <>
      {hasSaveFailed && (
        <Notice
          tone="danger"
          message={t('document.saveFailed')}
          action={{ label: t('ui:retry'), onPress: () => document.saveChanges() }}
        />
      )}
      <View style={styles.buttons}>
        <IconButton
          icon={Undo2}
          variant="filled"
          label={t('document.undo')}
          isDisabled={undoStack.length === 0}
          onPress={() => document.undoEdit()}
        />
        <IconButton
          icon={Redo2}
          variant="filled"
          label={t('document.redo')}
          isDisabled={redoStack.length === 0}
          onPress={() => document.redoEdit()}
        />
        <Button
          icon={Sparkles}
          size="medium"
          label={t('document.createPrompt')}
          isDisabled={value.length === 0}
          onPress={onCreatePrompt}
          style={styles.mainButton}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainButton: { flex: 1 },
}));
