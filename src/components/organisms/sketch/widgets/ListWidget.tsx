import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getProperty } from '@/services/sketch/SketchNode';

import { materialColors, type WidgetProps } from './material';
import { MaterialText } from './MaterialText';

const TILE_HEIGHT = 56;

export function ListWidget({ node, height }: WidgetProps) {
  const { t } = useTranslation('sketch');
  const leading = getProperty(node, 'itemLeading');
  const hasChevron = getProperty(node, 'itemTrailing') === 'chevron';
  const itemNumbers = Array.from({ length: Math.ceil(height / TILE_HEIGHT) }, (_, index) => index + 1);
  return itemNumbers.map((number) => (
    <View key={number} style={[styles.tile, number > 1 && styles.divider]}>
      {leading === 'checkbox' && <Square size={22} color={materialColors.onSurfaceVariant} />}
      {leading === 'avatar' && (
        <View style={styles.avatar}>
          <MaterialText color={materialColors.onPrimaryContainer}>{number}</MaterialText>
        </View>
      )}
      <MaterialText style={styles.title}>{`${node.label || t('listItem')} ${number}`}</MaterialText>
      {hasChevron && <ChevronRight color={materialColors.onSurfaceVariant} />}
    </View>
  ));
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', gap: 16, height: TILE_HEIGHT, paddingHorizontal: 8 },
  divider: { borderTopWidth: 1, borderTopColor: materialColors.surfaceContainerHighest },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: 20,
    backgroundColor: materialColors.primaryContainer,
  },
  title: { flex: 1 },
});
