import componentCatalog from '../../../assets/components.json';
import type * as Fixtures from './__fixtures__/createMockNativeModules';
import { createAndroidPlatform } from './createAndroidPlatform';

jest.mock('../../../modules/toolchain', () => ({
  nativeModules: jest
    .requireActual<typeof Fixtures>('./__fixtures__/createMockNativeModules')
    .createMockNativeModules(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ja' }, { languageCode: null }, { languageCode: 'en' }],
}));
jest.mock('expo-notifications', () => ({
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('react-native-zip-archive', () => ({}));

test('configures the app from the device and the bundled catalog', async () => {
  const { config } = await createAndroidPlatform();

  expect(config).toEqual({
    appVersion: '1.2.3',
    systemLanguages: ['ja', 'en'],
    dataDirectory: '/data/data/dev.pipit.ide/files',
    cacheDirectory: '/data/data/dev.pipit.ide/cache',
    registryUrl: 'https://pub.dev',
    componentCatalog,
  });
});
