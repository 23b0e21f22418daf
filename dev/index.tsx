import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { connectToHost } from './browser/connectToHost';
import { createBrowserPlatform } from './browser/createBrowserPlatform';
import { createBrowserViews } from './preview/createBrowserViews';

const hostedApp = connectToHost();

registerRootComponent(
  createApp(
    async () => createBrowserPlatform((await hostedApp).platform),
    createBrowserViews(hostedApp.then(({ surfaceChannel }) => surfaceChannel)),
  ),
);
