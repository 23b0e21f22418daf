import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/atoms/Chip';
import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { removeNode, reorderNode } from '@/services/sketch/editSketch';
import { createStyles } from '@/theme/createStyles';

import type { SketchEditorState } from './useSketchEditor';

type Props = {
  editor: SketchEditorState;
  /** Omitted where the properties are already on screen. */
  onOpenProperties?: () => void;
};

export function SelectionBar({ editor: { nodes, selected, applyEdit }, onOpenProperties }: Props) {
  const { t } = useTranslation('sketch');
  const styles = useStyles();
  if (!selected) {
    return (
      <View style={styles.bar}>
        <Text variant="caption" color="textTertiary" align="center" style={styles.hint}>
          {t(nodes.length === 0 ? 'emptyHint' : 'selectionHint')}
        </Text>
      </View>
    );
  }

  const { id, type } = selected.node;
  const isInRow = selected.parent?.type === 'Row';
  const reorderButtons = [
    { offset: -1, label: t('moveEarlier'), icon: isInRow ? ArrowLeft : ArrowUp },
    { offset: 1, label: t('moveLater'), icon: isInRow ? ArrowRight : ArrowDown },
  ] as const;

  return (
    <View style={styles.bar}>
      <View style={styles.name}>
        {onOpenProperties ? (
          <Chip icon={SlidersHorizontal} label={t('editWidget', { type })} onPress={onOpenProperties} />
        ) : (
          <Text role="heading" variant="heading">
            {type}
          </Text>
        )}
      </View>
      {reorderButtons.map(({ offset, label, icon }) => (
        <IconButton
          key={offset}
          icon={icon}
          label={label}
          isDisabled={reorderNode(nodes, id, offset) === nodes}
          onPress={() => applyEdit((current) => reorderNode(current, id, offset))}
        />
      ))}
      <IconButton
        icon={Trash2}
        color="danger"
        label={t('deleteWidget')}
        onPress={() => applyEdit((current) => removeNode(current, id))}
      />
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xs,
  },
  name: { flex: 1, alignItems: 'flex-start', justifyContent: 'center', minHeight: sizes.touchTarget },
  hint: { flex: 1 },
}));
