import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { PressableScale } from '@/motion/PressableScale';
import { createStyles } from '@/theme/createStyles';
import { useWindowClass } from '@/theme/useWindowClass';

interface Tile {
  id: string;
  title: string;
  subtitle: string;
  thumbnail: ReactNode;
  button: ComponentProps<typeof IconButton>;
  onPress: () => void;
}

type Props = { tiles: Tile[] };

export function ThumbnailGrid({ tiles }: Props) {
  const styles = useStyles();
  const columnCount = useWindowClass() === 'tablet' ? 3 : 2;
  return (
    <View style={styles.grid}>
      <FlashList
        data={tiles}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <PressableScale
              aria-label={`${item.title}, ${item.subtitle}`}
              pressedScale={0.98}
              onPress={item.onPress}
              style={styles.card}
            >
              <View aria-hidden style={styles.thumbnail}>
                {item.thumbnail}
              </View>
              <View style={styles.titles}>
                <Text variant="bodyStrong" numberOfLines={1}>
                  {item.title}
                </Text>
                <Text variant="caption" color="textTertiary" numberOfLines={1}>
                  {item.subtitle}
                </Text>
              </View>
            </PressableScale>
            <View style={styles.button}>
              <IconButton size="small" color="textTertiary" {...item.button} />
            </View>
          </View>
        )}
      />
    </View>
  );
}

const cellPadding = 6;

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { flex: 1, marginHorizontal: -cellPadding },
  cell: { padding: cellPadding },
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  thumbnail: { height: 216, pointerEvents: 'none' },
  titles: { paddingLeft: spacing.md, paddingRight: 40, paddingBottom: spacing.md },
  button: { position: 'absolute', right: spacing.sm, bottom: cellPadding + spacing.md },
}));
