import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { PressableScale } from '@/motion/PressableScale';
import { createStyles } from '@/theme/createStyles';

type Props<Value> = {
  tabs: readonly { value: Value; label: string; icon: LucideIcon; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => unknown;
  /** Root tabs have rounded top corners; the workspace's bar is flat. */
  shape?: 'rounded' | 'flat';
};

const maxBadgeCount = 99;

export function TabBar<Value extends string>({ tabs, value, onChange, shape = 'rounded' }: Props<Value>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.backdrop}>
      <View style={[styles.bar, styles[shape], { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ value: tabValue, label, icon, badgeCount = 0 }) => {
            const isSelected = tabValue === value;
            const color = isSelected ? 'highlight' : 'textTertiary';
            return (
              <PressableScale
                key={tabValue}
                role="tab"
                aria-selected={isSelected}
                aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
                onPress={() => onChange(tabValue)}
                style={styles.tab}
              >
                <View>
                  <Icon icon={icon} size={24} color={color} />
                  {badgeCount > 0 && (
                    <View style={styles.badgeAnchor}>
                      <Text
                        variant="label"
                        color="onPrimary"
                        align="center"
                        allowFontScaling={false}
                        style={styles.badge}
                      >
                        {badgeCount > maxBadgeCount ? `${maxBadgeCount}+` : badgeCount}
                      </Text>
                    </View>
                  )}
                </View>
                <Text
                  variant="label"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.label}
                >
                  {label}
                </Text>
              </PressableScale>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  // Fills the area outside the rounded corners.
  backdrop: { backgroundColor: colors.background },
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
  },
  rounded: { borderTopLeftRadius: radii.group, borderTopRightRadius: radii.group },
  flat: {},
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.maxSheetWidth, paddingHorizontal: spacing.sm },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.md, paddingBottom: spacing.sm },
  label: { maxWidth: '100%' },
  badgeAnchor: { position: 'absolute', top: -5, left: 15, width: 40, flexDirection: 'row' },
  badge: {
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
