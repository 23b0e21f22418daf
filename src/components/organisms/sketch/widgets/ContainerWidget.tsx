import { StyleSheet, View } from 'react-native';

import { materialColors, type WidgetProps } from './material';
import { MaterialText } from './MaterialText';

/** A Column or a Row paints nothing in Flutter, so the sketch shows its outline. */
export function ContainerWidget({ node }: WidgetProps) {
  return (
    <View style={styles.outline}>
      {node.children.length === 0 && (
        <MaterialText variant="labelLarge" color={materialColors.onSurfaceVariant}>
          {`${node.label || node.type} ${node.type === 'Row' ? '→' : '↓'}`}
        </MaterialText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: materialColors.outlineVariant,
  },
});
