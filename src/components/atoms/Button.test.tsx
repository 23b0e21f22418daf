import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

async function renderPendingButton() {
  let resolvePress: (() => void) | undefined;
  const onPress = jest.fn(() => new Promise<void>((resolve) => (resolvePress = resolve)));
  await render(<Button label="Save" onPress={onPress} />);
  await fireEvent.press(screen.getByRole('button'));
  return { onPress, settlePress: () => act(() => resolvePress?.()) };
}

test('is busy while the promise from onPress is pending', async () => {
  await renderPendingButton();

  expect(screen.getByRole('button')).toBeBusy();
});

test('ignores a second press while the promise from onPress is pending', async () => {
  const { onPress } = await renderPendingButton();

  await fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press after the promise from onPress resolves', async () => {
  const { onPress, settlePress } = await renderPendingButton();
  await settlePress();

  await fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each([{ isBusy: true }, { isDisabled: true }])('ignores a press with %o', async (props) => {
  const onPress = jest.fn();
  await render(<Button label="Save" onPress={onPress} {...props} />);

  await fireEvent.press(screen.getByRole('button'));

  expect(onPress).not.toHaveBeenCalled();
});
