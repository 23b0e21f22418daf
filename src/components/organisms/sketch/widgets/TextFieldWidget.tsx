import Eye from 'lucide-react-native/icons/eye';
import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';

import { getProperty } from '@/services/sketch/SketchNode';

import { materialColors, type WidgetProps } from './material';
import { MaterialText } from './MaterialText';

const icons = { text: null, email: Mail, number: Hash, password: Eye };

export function TextFieldWidget({ node }: WidgetProps) {
  const InputIcon = icons[getProperty(node, 'input')];
  return (
    <View style={[styles.field, styles[getProperty(node, 'decoration')]]}>
      <MaterialText color={materialColors.onSurfaceVariant} style={styles.label}>
        {node.label || node.type}
      </MaterialText>
      {InputIcon && <InputIcon size={22} color={materialColors.onSurfaceVariant} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    borderColor: materialColors.outline,
  },
  outlined: { borderWidth: 1, borderRadius: 4 },
  filled: {
    borderBottomWidth: 1,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: materialColors.surfaceContainerHighest,
  },
  label: { flex: 1 },
});
