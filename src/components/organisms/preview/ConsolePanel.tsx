import { FlashList } from '@shopify/flash-list';
import Ban from 'lucide-react-native/icons/ban';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { usePreviewConsole } from '@/hooks/usePreviewState';
import { useServices } from '@/hooks/useServices';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { useCopyText } from '../common/useCopyText';
import { ConsoleRow } from './ConsoleRow';
import { usePreviewActions } from './usePreviewActions';

type Props = { project: Project; isFullHeight: boolean; onClose: () => void };

const FOLLOW_LATEST_ENTRY = { autoscrollToBottomThreshold: 0.2, animateAutoScrollToBottom: false };

/** Lies over the app, so that opening it does not lay the app out again. */
export function ConsolePanel({ project, isFullHeight, onClose }: Props) {
  const { t } = useTranslation('preview');
  const styles = useStyles();
  const { preview } = useServices();
  const entries = usePreviewConsole(project.id);
  const { openLocation } = usePreviewActions(project);
  const copyText = useCopyText();
  const isEmpty = entries.length === 0;
  const copyEntries = () => copyText(entries.map(({ text }) => text).join('\n'), t('console.copied'));

  return (
    <View style={[styles.panel, { height: isFullHeight ? '100%' : '55%' }]}>
      <View style={styles.header}>
        <Text role="heading" variant="callout" weight="semibold" style={styles.title}>
          {t('console.title')}
        </Text>
        <IconButton
          icon={Copy}
          size="small"
          label={t('console.copy')}
          isDisabled={isEmpty}
          onPress={copyEntries}
        />
        <IconButton
          icon={Ban}
          size="small"
          label={t('console.clear')}
          isDisabled={isEmpty}
          onPress={() => preview.console.clear()}
        />
        <IconButton icon={ChevronDown} size="small" label={t('console.close')} onPress={onClose} />
      </View>
      {isEmpty ? (
        <Text variant="callout" color="textTertiary" align="center" style={styles.empty}>
          {t('console.empty')}
        </Text>
      ) : (
        <FlashList
          data={entries}
          keyExtractor={({ id }) => String(id)}
          initialScrollIndex={entries.length - 1}
          maintainVisibleContentPosition={FOLLOW_LATEST_ENTRY}
          renderItem={({ item }) => <ConsoleRow entry={item} onOpenLocation={openLocation} />}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  empty: { margin: 'auto', padding: spacing.screen },
}));
