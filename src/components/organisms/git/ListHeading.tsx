import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import type { Action } from '@/components/molecules/Action';
import { createStyles } from '@/theme/createStyles';

import { type Explanation, InfoButton } from './InfoButton';

type Props = { title: string; explanation: Explanation; action?: Action };

export function ListHeading({ title, explanation, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <InfoButton {...explanation} />
      {action && <Button variant="ghost" size="small" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: 48, paddingVertical: spacing.xs },
  title: { flexShrink: 1 },
  action: { flexShrink: 1, marginLeft: 'auto' },
}));
