import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/atoms/IconButton';
import { IconCircle } from '@/components/atoms/IconCircle';
import { Text } from '@/components/atoms/Text';
import { springs } from '@/motion/springs';
import { createStyles } from '@/theme/createStyles';
import { sizes, spacing } from '@/theme/tokens';

import { ModalLayer } from './ModalLayer';
import { SheetBackground } from './SheetBackground';

type Props = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Text inputs belong in a dialog or a `FormScreen`: a sheet does not avoid the keyboard. */
  children: ReactNode;
};

export function Sheet({ isOpen, onClose, title, subtitle, icon, children }: Props) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  if (!isOpen) return null;

  return (
    <ModalLayer label={title} onRequestClose={onClose} onBackdropPress={onClose}>
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={springs.settle}
        maxDynamicContentSize={height - insets.top - spacing.xxl}
        backgroundComponent={SheetBackground}
        handleComponent={null}
        onClose={onClose}
        style={{ marginHorizontal: Math.max(0, (width - sizes.maxSheetWidth) / 2) }}
      >
        <BottomSheetScrollView style={styles.scroller}>
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.screen }]}>
            <View style={styles.handle} />
            <View style={styles.header}>
              {icon && <IconCircle icon={icon} tone="highlight" />}
              <View style={styles.titles}>
                <Text role="heading" variant="title" numberOfLines={3}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="textTertiary">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon={X} size="small" color="textTertiary" label={t('close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  scroller: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: 10 },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceStrong,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  titles: { flex: 1 },
}));
