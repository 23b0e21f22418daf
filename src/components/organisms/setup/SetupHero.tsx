import { View } from 'react-native';

import { PipitMark } from '@/components/atoms/PipitMark';
import { Text } from '@/components/atoms/Text';
import { createStyles } from '@/theme/createStyles';

type Props = { title: string; message: string };

export function SetupHero({ title, message }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <PipitMark size={72} />
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      <Text variant="bodyLarge" color="textSecondary">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { gap: spacing.sm, marginBottom: spacing.sm },
  title: { marginTop: spacing.md },
}));
