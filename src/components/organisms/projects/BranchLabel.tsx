import GitBranch from 'lucide-react-native/icons/git-branch';
import { View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { createStyles } from '@/theme/createStyles';

type Props = { text: string; hasIcon?: boolean };

export function BranchLabel({ text, hasIcon = true }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {hasIcon && <Icon icon={GitBranch} size={13} color="textTertiary" />}
      <Text
        variant="caption"
        color="textTertiary"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
}));
