import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { CrashScreen } from '@/components/organisms/common/CrashScreen';
import { useStackOptions } from '@/components/organisms/common/useStackOptions';
import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { useIsSetUp } from '@/hooks/useIsSetUp';
import { useNotificationRouting } from '@/hooks/useNotificationRouting';
import { useTheme } from '@/theme/useTheme';

// A link or a notification opens its screen above the tabs, so Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return <CrashScreen error={error} onRetry={retry} />;
}

export default function RootLayout() {
  const { scheme, colors } = useTheme();
  const isSetUp = useIsSetUp();
  useNotificationRouting();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  return (
    <OverlayProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={isSetUp}>
          <Stack.Screen name="projects/new" />
          <Stack.Screen name="projects/[projectId]" />
        </Stack.Protected>
      </Stack>
    </OverlayProvider>
  );
}
