import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, useEffect, useState } from 'react';

import type { Platform } from '@/platform/Platform';
import type { PlatformViews } from '@/platform/preview';

import { AppRoot } from './AppRoot';
import { StartupFailure } from './components/organisms/common/StartupFailure';
import { createServices, type Services } from './createServices';
import { useAppFonts } from './theme/useAppFonts';

type Startup = { status: 'ready'; services: Services } | { status: 'failed'; error: unknown };

/** Starts the services once and returns the root component, which Android may mount many times. */
export function createApp(loadPlatform: () => Promise<Platform>, views: PlatformViews): ComponentType {
  async function startServices(): Promise<Startup> {
    try {
      return { status: 'ready', services: await createServices(await loadPlatform()) };
    } catch (error) {
      return { status: 'failed', error };
    }
  }

  void SplashScreen.preventAutoHideAsync();
  let currentStartup = startServices();
  async function retryStartup() {
    currentStartup = startServices();
    return currentStartup;
  }

  return function App() {
    const [startup, setStartup] = useState<Startup | null>(null);
    const areFontsLoaded = useAppFonts();
    const isReady = startup !== null && areFontsLoaded;
    useEffect(() => void currentStartup.then(setStartup), []);
    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    if (startup.status === 'failed') {
      return <StartupFailure error={startup.error} onRetry={() => retryStartup().then(setStartup)} />;
    }
    return <AppRoot services={startup.services} views={views} />;
  };
}
