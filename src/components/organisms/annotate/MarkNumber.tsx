import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/atoms/Text';

// Marks lie on the user's app and leave in the shared image, so they do not follow Pipit's theme.
export const MARK_COLOR = '#D81B4A';
export const MARK_HALO_COLOR = '#FFFFFF';
export const MARK_NUMBER_SIZE = 28;

type Props = { number: number; style?: StyleProp<ViewStyle> };

export function MarkNumber({ number, style }: Props) {
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" allowFontScaling={false} style={styles.number}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARK_NUMBER_SIZE,
    height: MARK_NUMBER_SIZE,
    borderRadius: MARK_NUMBER_SIZE / 2,
    borderWidth: 2,
    borderColor: MARK_HALO_COLOR,
    backgroundColor: MARK_COLOR,
  },
  number: { color: MARK_HALO_COLOR },
});
