import * as ExpoNotifications from 'expo-notifications';
import { AppState } from 'react-native';

import { createNotifications } from './createNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  DEFAULT_ACTION_IDENTIFIER: 'default',
  addNotificationResponseReceivedListener: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const agentNotification = { id: 'agent', channel: 'agent', title: 'Agent', body: 'Listening' } as const;

function createResponse(actionIdentifier: string, data: object) {
  const notification = { request: { identifier: 'agent', content: { data } } };
  return { actionIdentifier, notification } as ExpoNotifications.NotificationResponse;
}

beforeEach(() => jest.clearAllMocks());

test('creates each channel under its translated name', async () => {
  await createNotifications().registerChannels({ builds: 'ビルド', agent: 'エージェント' });

  expect(library.setNotificationChannelAsync.mock.calls.map(([id, { name }]) => [id, name])).toEqual([
    ['builds', 'ビルド'],
    ['agent', 'エージェント'],
  ]);
});

test('reports a denied permission', async () => {
  library.requestPermissionsAsync.mockResolvedValue({
    granted: false,
  } as ExpoNotifications.NotificationPermissionsStatus);

  await expect(createNotifications().requestPermission()).resolves.toBe(false);
});

test('shows an ongoing notification that neither a swipe nor a tap removes', async () => {
  await createNotifications().show({ ...agentNotification, isOngoing: true });

  expect(library.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
    identifier: 'agent',
    content: { title: 'Agent', body: 'Listening', sticky: true, autoDismiss: false },
    trigger: { channelId: 'agent' },
  });
});

test('adds an action that leaves the app in the background', async () => {
  await createNotifications().show({
    ...agentNotification,
    action: { id: 'disconnect', label: 'Disconnect' },
  });

  expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('disconnect', [
    { identifier: 'disconnect', buttonTitle: 'Disconnect', options: { opensAppToForeground: false } },
  ]);
  expect(library.scheduleNotificationAsync.mock.lastCall?.[0].content.categoryIdentifier).toBe('disconnect');
});

test('dismisses a notification by its id', async () => {
  await createNotifications().dismiss('agent');

  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('agent');
});

test.each([
  ['a tap', createResponse('default', { route: '/builds' }), { actionId: null, route: '/builds' }],
  ['an action', createResponse('disconnect', {}), { actionId: 'disconnect', route: null }],
])('reports %s to a subscriber', (_, response, expected) => {
  const listener = jest.fn();
  createNotifications().subscribe(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);

  expect(listener).toHaveBeenCalledWith({ notificationId: 'agent', ...expected });
});

test('reports the tap that launched the app to a later subscriber', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(createResponse('default', { route: '/builds' }));
  const listener = jest.fn();

  createNotifications().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ route: '/builds' }));
});

test('forgets the tap that launched the app once the app is left', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(createResponse('default', { route: '/builds' }));
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const notifications = createNotifications();
  const listener = jest.fn();

  addAppStateListener.mock.lastCall?.[1]('background');
  notifications.subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
});
