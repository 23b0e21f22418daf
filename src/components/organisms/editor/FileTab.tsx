import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { PressableScale } from '@/motion/PressableScale';
import type { EditorTab } from '@/services/editor/TabSet';
import { createStyles } from '@/theme/createStyles';
import { getHitSlop } from '@/theme/tokens';

const height = 36;

type Props = {
  tab: EditorTab;
  title: string;
  isActive: boolean;
  onSelect: () => void;
  onClose: () => void;
  onWidthChange: (width: number) => void;
};

export function FileTab({ tab, title, isActive, onSelect, onClose, onWidthChange }: Props) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const hasWarning = tab.conflict !== null || tab.saveError !== null;
  return (
    <View
      onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}
      style={[styles.tab, isActive && styles.activeTab]}
    >
      {/* A tab list may hold only tabs, so the close button stays outside it. */}
      <View role="tablist">
        <PressableScale
          role="tab"
          aria-selected={isActive}
          aria-label={tab.isDirty ? t('unsavedTab', { name: title }) : title}
          hitSlop={{ top: getHitSlop(height), bottom: getHitSlop(height) }}
          onPress={onSelect}
          style={[styles.title, isActive && styles.activeTitle]}
        >
          {tab.isReadOnly && <Icon icon={Lock} size={13} color="textTertiary" />}
          <Text
            variant="callout"
            weight={isActive ? 'semibold' : 'medium'}
            color={isActive ? 'text' : 'textTertiary'}
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.name}
          >
            {title}
          </Text>
          {tab.isDirty && <View style={[styles.dirtyMark, hasWarning && styles.warningMark]} />}
        </PressableScale>
      </View>
      {isActive && (
        <PressableScale
          aria-label={t('closeTab', { name: title })}
          hitSlop={getHitSlop(height)}
          onPress={onClose}
          style={styles.close}
        >
          <Icon icon={X} size={15} />
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tab: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.md },
  activeTab: { backgroundColor: colors.surface },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: height,
    paddingHorizontal: spacing.md,
  },
  activeTitle: { paddingRight: 0 },
  name: { maxWidth: 190 },
  dirtyMark: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.highlight },
  warningMark: { backgroundColor: colors.warning },
  close: { width: 34, height, alignItems: 'center', justifyContent: 'center' },
}));
