import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { PressableScale } from '@/motion/PressableScale';
import { createStyles } from '@/theme/createStyles';

import { getFileIcon } from './getFileIcon';
import type { TreeNode } from './useFileTree';

type Props = { node: TreeNode; isActive: boolean; onPress: () => unknown; onOpenMenu: () => unknown };

const INDENT_WIDTH = 16;
/** Deeper levels are not indented further, so their names stay readable. */
const MAX_INDENT_DEPTH = 7;

export function FileTreeRow({ node, isActive, onPress, onOpenMenu }: Props) {
  const { t } = useTranslation('workspace');
  const styles = useStyles();
  const { name, depth, isDirectory, isExpanded } = node;
  const directoryIcon = isExpanded ? FolderOpen : Folder;
  const restingColor = name.startsWith('.') ? 'textTertiary' : 'text';

  return (
    <View style={[styles.row, isActive && styles.active]}>
      <PressableScale
        aria-expanded={isDirectory ? isExpanded : undefined}
        pressedScale={0.985}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={[styles.main, { marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }]}
      >
        <Icon
          icon={isDirectory ? directoryIcon : getFileIcon(name)}
          size={18}
          color={isActive ? 'highlight' : 'textTertiary'}
        />
        <Text
          color={isActive ? 'highlight' : restingColor}
          weight={isActive ? 'semibold' : 'regular'}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}
        >
          {name}
        </Text>
      </PressableScale>
      <IconButton
        icon={EllipsisVertical}
        size="small"
        color="textTertiary"
        label={t('files.actions', { name })}
        onPress={() => void onOpenMenu()}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: spacing.sm, borderRadius: radii.md },
  active: { backgroundColor: colors.highlightSoft },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
  },
  name: { flex: 1 },
}));
