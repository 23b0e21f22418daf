import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Menu from 'lucide-react-native/icons/menu';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';

import { getProperty } from '@/services/sketch/SketchNode';

import { materialColors, type WidgetProps } from './material';
import { MaterialText } from './MaterialText';

const icons = { none: null, back: ArrowLeft, menu: Menu, search: Search, more: EllipsisVertical };

export function AppBarWidget({ node }: WidgetProps) {
  const LeadingIcon = icons[getProperty(node, 'leading')];
  const ActionIcon = icons[getProperty(node, 'action')];
  return (
    <View style={styles.bar}>
      {LeadingIcon && <LeadingIcon color={materialColors.onSurface} />}
      <MaterialText variant="titleLarge" style={styles.title}>
        {node.label || node.type}
      </MaterialText>
      {ActionIcon && <ActionIcon color={materialColors.onSurfaceVariant} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: 16,
    backgroundColor: materialColors.primaryContainer,
  },
  title: { flex: 1 },
});
