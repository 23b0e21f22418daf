import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { androidViews } from '@/platform/android/androidViews';
import { createAndroidPlatform } from '@/platform/android/createAndroidPlatform';
import { registerHeadlessTask } from '@/platform/android/foregroundService';

registerHeadlessTask();
registerRootComponent(createApp(createAndroidPlatform, androidViews));
