import { getProperty } from '@/services/sketch/SketchNode';

import { materialTextStyles, type WidgetProps } from './material';
import { MaterialText } from './MaterialText';

export function TextWidget({ node, height }: WidgetProps) {
  const variant = getProperty(node, 'textStyle');
  return (
    <MaterialText
      variant={variant}
      numberOfLines={Math.max(1, Math.floor(height / materialTextStyles[variant].lineHeight))}
      style={{ marginVertical: 'auto', textAlign: getProperty(node, 'textAlign') }}
    >
      {node.label || node.type}
    </MaterialText>
  );
}
