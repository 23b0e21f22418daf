import { AppState } from 'react-native';

import { createMockNativeModules } from './__fixtures__/createMockNativeModules';
import { createAppLifecycle } from './createAppLifecycle';

function createFixture() {
  const { system } = createMockNativeModules();
  const remove = jest.fn();
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  system.addListener.mockReturnValue({ remove });
  const listener = jest.fn();
  const unsubscribe = createAppLifecycle(system).subscribe(listener);
  return { system, addAppStateListener, remove, listener, unsubscribe };
}

test.each([
  ['active', 'foreground'],
  ['background', 'background'],
] as const)('reports the app state %s as %s', (appState, expected) => {
  const { addAppStateListener, listener } = createFixture();

  addAppStateListener.mock.lastCall?.[1](appState);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('reports removal from Recents as closed', () => {
  const { system, listener } = createFixture();

  system.addListener.mock.lastCall?.[1]();

  expect(listener).toHaveBeenCalledWith('closed');
});

test('removes both listeners on unsubscribe', () => {
  const { remove, unsubscribe } = createFixture();

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(2);
});
