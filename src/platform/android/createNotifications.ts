import * as ExpoNotifications from 'expo-notifications';
import { AppState } from 'react-native';

import type { AppNotification, NotificationResponse, Notifications } from '../system';
import { mapErrors, mapErrorsWithoutResult } from './mapErrors';

export function createNotifications(): Notifications {
  // Without a handler the library drops notifications while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  // The tap that launched the app precedes every subscription, so subscribers get it until the app is first left.
  let launchResponse = ExpoNotifications.getLastNotificationResponse();
  AppState.addEventListener('change', (state) => {
    if (state === 'background') launchResponse = null;
  });

  return {
    registerChannels: (channelNames) =>
      mapErrorsWithoutResult(() =>
        Promise.all(Object.entries(channelNames).map(([channel, name]) => registerChannel(channel, name))),
      ),
    requestPermission: async () =>
      (await mapErrors(() => ExpoNotifications.requestPermissionsAsync())).granted,
    show: (notification) => mapErrors(() => showNotification(notification)),
    dismiss: (notificationId) => mapErrors(() => ExpoNotifications.dismissNotificationAsync(notificationId)),
    subscribe: (listener) => {
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) =>
        listener(toResponse(response)),
      );
      if (launchResponse) listener(toResponse(launchResponse));
      return () => subscription.remove();
    },
  };
}

function registerChannel(channel: string, name: string) {
  return ExpoNotifications.setNotificationChannelAsync(channel, {
    name,
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
    sound: null,
  });
}

async function showNotification(notification: AppNotification): Promise<void> {
  const { id, channel, title, body, isOngoing = false, route, action } = notification;
  if (action) {
    await ExpoNotifications.setNotificationCategoryAsync(action.id, [
      { identifier: action.id, buttonTitle: action.label, options: { opensAppToForeground: false } },
    ]);
  }
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sticky: isOngoing,
      autoDismiss: !isOngoing,
      data: { route },
      ...(action && { categoryIdentifier: action.id }),
    },
    trigger: { channelId: channel },
  });
}

function toResponse({
  actionIdentifier,
  notification,
}: ExpoNotifications.NotificationResponse): NotificationResponse {
  const route = notification.request.content.data?.route;
  return {
    notificationId: notification.request.identifier,
    actionId: actionIdentifier === ExpoNotifications.DEFAULT_ACTION_IDENTIFIER ? null : actionIdentifier,
    route: typeof route === 'string' ? route : null,
  };
}
