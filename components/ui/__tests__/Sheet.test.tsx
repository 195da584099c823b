import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { DialogHost } from '@/components/ui/DialogHost';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

async function renderSheet({ hasUnsavedChanges = false, navigation = undefined } = {}) {
  const onClose = jest.fn();
  render(
    <BottomSheetModalProvider>
      <NavigationContext value={navigation}>
        <Sheet isOpen title="Clip details" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
          <Text>Content</Text>
        </Sheet>
      </NavigationContext>
      <DialogHost />
    </BottomSheetModalProvider>,
  );
  await screen.findByText('Content');
  return onClose;
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

afterEach(() => jest.restoreAllMocks());

test('the close button calls onClose', async () => {
  const onClose = await renderSheet();
  await pressButton('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Android's back button calls onClose", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = await renderSheet();
  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => handleBackPress());
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('with unsaved changes, "%s" calls onClose %d times', async (answer, expectedCallCount) => {
  const onClose = await renderSheet({ hasUnsavedChanges: true });
  await pressButton('Close');
  await pressButton(answer);
  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});

test('leaving the screen calls onClose', async () => {
  const navigation = { addListener: jest.fn() };
  const onClose = await renderSheet({ navigation });
  const [, handleBlur] = navigation.addListener.mock.lastCall;
  handleBlur();
  expect(onClose).toHaveBeenCalledTimes(1);
});
