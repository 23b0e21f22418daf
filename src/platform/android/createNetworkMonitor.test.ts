import { createNetworkMonitor } from './createNetworkMonitor';

const mockNetInfo = {
  configure: jest.fn<undefined, [{ reachabilityShouldRun: () => boolean }]>(),
  fetch: jest.fn(),
  addEventListener: jest.fn<() => void, [(state: object) => void]>(),
};

jest.mock('@react-native-community/netinfo', () => ({
  __esModule: true,
  get default() {
    return mockNetInfo;
  },
}));

test('turns off the reachability requests of the library', () => {
  createNetworkMonitor();

  expect(mockNetInfo.configure.mock.lastCall?.[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', async (isConnected, isOnline) => {
  mockNetInfo.fetch.mockResolvedValue({ isConnected });

  await expect(createNetworkMonitor().isOnline()).resolves.toBe(isOnline);
});

test('notifies a subscriber when the connection is lost', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  mockNetInfo.addEventListener.mock.lastCall?.[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
