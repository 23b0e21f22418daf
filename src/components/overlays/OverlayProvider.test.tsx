import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createI18n } from '@/i18n/createI18n';

import { OverlayProvider } from './OverlayProvider';
import { useDialogs } from './useDialogs';
import { useMenu } from './useMenu';
import { useToast } from './useToast';

const i18n = createI18n('en');
const insets = { top: 0, right: 0, bottom: 0, left: 0 };
const confirmOptions = { title: 'Delete demo_app?', confirmLabel: 'Delete' };

function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={insets}>
      <I18nextProvider i18n={i18n}>
        <OverlayProvider>{children}</OverlayProvider>
      </I18nextProvider>
    </SafeAreaInsetsContext>
  );
}

async function renderOverlays() {
  const { result } = await renderHook(() => ({ dialogs: useDialogs(), menu: useMenu(), toast: useToast() }), {
    wrapper: Providers,
  });
  return result.current;
}

/** Calls `open` and returns a mock that receives the overlay's result. */
async function openOverlay(open: () => Promise<unknown>) {
  const onResult = jest.fn();
  await act(() => void open().then(onResult));
  return onResult;
}

function pressButton(name: string | RegExp) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

test.each([
  { label: 'Delete', expected: true },
  { label: 'Cancel', expected: false },
])('confirm resolves to $expected on $label', async ({ label, expected }) => {
  const { dialogs } = await renderOverlays();
  const onResult = await openOverlay(() => dialogs.confirm(confirmOptions));

  await pressButton(label);

  expect(onResult).toHaveBeenCalledWith(expected);
});

test('confirm resolves to false on the back button', async () => {
  const { dialogs } = await renderOverlays();
  const onResult = await openOverlay(() => dialogs.confirm(confirmOptions));

  await fireEvent(screen.getByLabelText(confirmOptions.title), 'requestClose');

  expect(onResult).toHaveBeenCalledWith(false);
});

test.each([
  { typedText: 'demo', isDisabled: true },
  { typedText: 'demo_app', isDisabled: false },
])(
  'confirm with requiredText has isDisabled $isDisabled for $typedText',
  async ({ typedText, isDisabled }) => {
    const { dialogs } = await renderOverlays();
    await openOverlay(() => dialogs.confirm({ ...confirmOptions, requiredText: 'demo_app' }));

    await fireEvent.changeText(screen.getByLabelText('Type demo_app to confirm'), typedText);

    expect(screen.getByRole('button', { name: 'Delete', disabled: isDisabled })).toBeOnTheScreen();
  },
);

test('prompt resolves to the typed text', async () => {
  const { dialogs } = await renderOverlays();
  const onResult = await openOverlay(() => dialogs.prompt({ title: 'Rename', label: 'Name' }));

  await fireEvent.changeText(screen.getByLabelText('Name'), 'main.dart');
  await pressButton('OK');

  expect(onResult).toHaveBeenCalledWith('main.dart');
});

test('prompt stays open with the error that validate returns', async () => {
  const { dialogs } = await renderOverlays();
  await openOverlay(() =>
    dialogs.prompt({ title: 'Rename', label: 'Name', validate: () => 'Already exists' }),
  );

  await pressButton('OK');

  expect(screen.getByText('Already exists')).toBeOnTheScreen();
});

test('shows a second dialog only after the first closes', async () => {
  const { dialogs } = await renderOverlays();
  await openOverlay(() => dialogs.alert({ title: 'First' }));
  await openOverlay(() => dialogs.alert({ title: 'Second' }));
  expect(screen.queryByText('Second')).toBeNull();

  await pressButton('OK');

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('menu resolves to the value of the pressed item', async () => {
  const { menu } = await renderOverlays();
  const onResult = await openOverlay(() =>
    menu.open({ title: 'File', items: [{ value: 'rename', label: 'Rename' }] }),
  );

  await pressButton('Rename');

  expect(onResult).toHaveBeenCalledWith('rename');
});

test('menu disables an item that has a disabledReason', async () => {
  const { menu } = await renderOverlays();

  await openOverlay(() =>
    menu.open({ title: 'Git', items: [{ value: 'push', label: 'Push', disabledReason: 'No remote' }] }),
  );

  expect(screen.getByRole('button', { name: /No remote/ })).toBeDisabled();
});

test('shows a toast once while a dialog is open', async () => {
  const { dialogs, toast } = await renderOverlays();
  await openOverlay(() => dialogs.alert({ title: 'Notice' }));

  await act(() => toast.success('Copied'));

  expect(screen.getAllByText('Copied', { includeHiddenElements: true })).toHaveLength(1);
});
