import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/molecules/ScreenHeader';

import { ScreenBody, type BodyLayout } from './ScreenBody';
import { useScreenStyles } from './useScreenStyles';

type Props = ComponentProps<typeof ScreenHeader> & {
  layout?: BodyLayout;
  /** An `ActionBar`, pinned under the body. */
  actionBar?: ReactNode;
  children: ReactNode;
};

export function DetailScreen({ layout = 'scroll', actionBar, children, ...header }: Props) {
  const styles = useScreenStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <View style={layout !== 'bleed' && styles.column}>
        <ScreenHeader {...header} />
      </View>
      <ScreenBody layout={layout}>{children}</ScreenBody>
      {actionBar}
    </SafeAreaView>
  );
}
