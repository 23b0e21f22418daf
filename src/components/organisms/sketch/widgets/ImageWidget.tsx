import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';

import { getProperty } from '@/services/sketch/SketchNode';

import { materialColors, type WidgetProps } from './material';
import { MaterialText } from './MaterialText';

const MIN_HEIGHT_FOR_LABEL = 80;

export function ImageWidget({ node, width, height }: WidgetProps) {
  const diameter = Math.min(width, height);
  const shapeStyle = {
    rectangle: { width, height },
    rounded: { width, height, borderRadius: 16 },
    circle: { width: diameter, height: diameter, borderRadius: diameter / 2 },
  }[getProperty(node, 'shape')];
  return (
    <View style={[styles.image, shapeStyle]}>
      <ImageIcon size={Math.min(40, diameter / 2)} strokeWidth={1.5} color={materialColors.primary} />
      {node.label !== '' && height >= MIN_HEIGHT_FOR_LABEL && (
        <MaterialText variant="labelLarge" color={materialColors.onSecondaryContainer}>
          {node.label}
        </MaterialText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    margin: 'auto',
    backgroundColor: materialColors.secondaryContainer,
  },
});
