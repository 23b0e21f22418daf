import { StyleSheet, View } from 'react-native';

import { getProperty } from '@/services/sketch/SketchNode';

import { materialColors, type WidgetProps } from './material';
import { MaterialText } from './MaterialText';

const labelColors = {
  filled: materialColors.onPrimary,
  tonal: materialColors.onSecondaryContainer,
  outlined: materialColors.primary,
  text: materialColors.primary,
};

export function ButtonWidget({ node }: WidgetProps) {
  const buttonStyle = getProperty(node, 'buttonStyle');
  return (
    <View style={[styles.button, styles[buttonStyle]]}>
      <MaterialText variant="labelLarge" color={labelColors[buttonStyle]}>
        {node.label || node.type}
      </MaterialText>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 999,
  },
  filled: { backgroundColor: materialColors.primary },
  tonal: { backgroundColor: materialColors.secondaryContainer },
  outlined: { borderWidth: 1, borderColor: materialColors.outline },
  text: {},
});
