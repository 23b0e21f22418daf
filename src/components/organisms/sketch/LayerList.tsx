import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { PressableScale } from '@/motion/PressableScale';
import type { SketchNode } from '@/services/sketch/SketchNode';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

import type { SketchEditorState } from './useSketchEditor';
import { widgetIcons } from './widgetIcons';

type Props = { editor: SketchEditorState; onSelect: (nodeId: string) => void };

const MAX_INDENT_DEPTH = 6;

/** The widget tree, for selecting a container that its children cover, and for screen readers. */
export function LayerList({ editor: { layouts, selected }, onSelect }: Props) {
  const { t } = useTranslation('sketch');
  if (layouts.length === 0) return <Text color="textTertiary">{t('emptyHint')}</Text>;
  return (
    <View role="radiogroup" aria-label={t('layers')}>
      {layouts.map(({ node, depth }) => (
        <Layer
          key={node.id}
          node={node}
          depth={depth}
          isSelected={node === selected?.node}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

type LayerProps = Pick<Props, 'onSelect'> & { node: SketchNode; depth: number; isSelected: boolean };

const Layer = memo(function Layer({ node, depth, isSelected, onSelect }: LayerProps) {
  const styles = useStyles();
  const paddingLeft = spacing.md + Math.min(depth, MAX_INDENT_DEPTH) * spacing.screen;
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      pressedScale={0.985}
      onPress={() => onSelect(node.id)}
      style={[styles.layer, isSelected && styles.selected, { paddingLeft }]}
    >
      <Icon icon={widgetIcons[node.type]} size={18} color={isSelected ? 'highlight' : 'textSecondary'} />
      <Text variant="bodyStrong" color={isSelected ? 'highlight' : 'text'}>
        {node.type}
      </Text>
      <Text color="textSecondary" numberOfLines={1} style={styles.label}>
        {node.label}
      </Text>
    </PressableScale>
  );
});

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  layer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.md,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.highlightSoft },
  label: { flex: 1 },
}));
