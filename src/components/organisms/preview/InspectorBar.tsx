import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';

import { Chip } from '@/components/atoms/Chip';
import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { formatLocation } from '@/services/preview/sourceLocations';
import { listAncestors, listChildren } from '@/services/preview/widgetTree';
import { createStyles } from '@/theme/createStyles';

import type { Inspector } from './useInspector';

type Props = { inspector: Inspector };

const MAX_CHILD_COUNT = 30;
/** Keeps part of the parent in view to the left of the selected widget. */
const SCROLL_LEAD = 110;

/** The selected widget between its ancestors and its children. */
export function InspectorBar({ inspector: { tree, selectedWidget, selectWidget } }: Props) {
  const { t } = useTranslation('preview');
  const styles = useStyles();
  const scrollRef = useRef<ScrollViewInstance>(null);

  if (!tree || !selectedWidget) {
    return (
      <View aria-live="polite" style={[styles.bar, styles.row]}>
        <Icon icon={ScanSearch} size={16} color="highlight" />
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.hint}>
          {t(tree ? 'inspector.nothingHere' : 'inspector.hint')}
        </Text>
      </View>
    );
  }

  const ancestors = listAncestors(tree.widgets, selectedWidget);
  const children = listChildren(tree.widgets, selectedWidget).slice(0, MAX_CHILD_COUNT);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.row}
    >
      {[...ancestors, selectedWidget, ...children].map((widget, index) => {
        const isSelected = widget === selectedWidget;
        const startsLevel = index > 0 && index <= ancestors.length + 1;
        return (
          // A new key makes the selected item report its layout, which scrolls it into view.
          <View
            key={`${widget.id}:${String(isSelected)}`}
            style={styles.item}
            onLayout={({ nativeEvent: { layout } }) => {
              if (isSelected) scrollRef.current?.scrollTo({ x: Math.max(0, layout.x - SCROLL_LEAD) });
            }}
          >
            {startsLevel && <Icon icon={ChevronRight} size={14} color="textTertiary" />}
            <Chip
              role="radio"
              label={isSelected ? `${widget.type} :${widget.location.lineNumber}` : widget.type}
              accessibilityLabel={t('inspector.selectWidget', {
                type: widget.type,
                location: formatLocation(widget.location),
              })}
              isSelected={isSelected}
              onPress={() => selectWidget(tree, widget)}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  // A fixed height keeps the app from moving under the finger when the first tap fills the bar.
  bar: { flexGrow: 0, height: sizes.touchTarget, backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.xs },
  hint: { flex: 1, marginLeft: spacing.xs },
}));
