import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { IconCircle } from '@/components/atoms/IconCircle';
import { Text } from '@/components/atoms/Text';
import type { ColorRole, Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';

type Props = {
  /** A string, or nested `Text` elements. */
  title: ReactNode;
  subtitle?: ReactNode;
  subtitleColor?: ColorRole;
  /** Truncates the title and the subtitle, which wrap by default. */
  numberOfLines?: number;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  value?: string;
  /** Non-interactive content at the end, such as a badge. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  /** When defined, the row is a radio button with a check mark while selected. */
  isSelected?: boolean;
  isDanger?: boolean;
  /** Dims the icon and the title. The subtitle stays readable, because it gives the reason. */
  isDisabled?: boolean;
  /** Non-interactive content under the title, such as a progress bar. */
  children?: ReactNode;
};

export function RowContent({
  title,
  subtitle,
  subtitleColor = 'textTertiary',
  numberOfLines,
  icon,
  isDanger,
  isDisabled,
  iconTone = isDanger ? 'danger' : 'neutral',
  leading,
  value,
  accessory,
  hasChevron,
  isSelected,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <>
      {icon ? (
        <View style={isDisabled && styles.dimmed}>
          <IconCircle icon={icon} tone={iconTone} />
        </View>
      ) : (
        leading
      )}
      <View style={styles.text}>
        <Text
          variant="bodyLarge"
          color={isDanger ? 'danger' : 'text'}
          style={isDisabled && styles.dimmed}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor} numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.children}>{children}</View> : null}
      </View>
      {value ? (
        <Text variant="callout" color="textTertiary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {accessory}
      {isSelected && <Icon icon={Check} color="highlight" />}
      {hasChevron && <Icon icon={ChevronRight} color="textTertiary" />}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  dimmed: { opacity: 0.4 },
  text: { flex: 1 },
  children: { marginTop: 6, gap: spacing.xs },
  value: { maxWidth: '45%' },
}));
