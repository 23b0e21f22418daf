import { getLocales } from 'expo-localization';
import { type ComponentProps, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n } from '@/i18n/createI18n';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { CrashScreen } from './CrashScreen';

/** Shown when the services cannot start, so it follows the system's language and theme, not the settings. */
export function StartupFailure(props: ComponentProps<typeof CrashScreen>) {
  const [i18n] = useState(() => createI18n(getLocales()[0].languageCode === 'ja' ? 'ja' : 'en'));
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider scheme={scheme}>
          <CrashScreen {...props} />
        </ThemeProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
