import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ToastHost } from '@/components/ui/ToastHost';
import { showToast } from '@/src/store/toastStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast disappears after 2.6 seconds', () => {
  showToast({ title: 'Saved' });
  render(<ToastHost />);
  act(() => jest.advanceTimersByTime(2600));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a repeated toast restarts the timeout', () => {
  showToast({ title: 'Saved' });
  render(<ToastHost />);
  act(() => jest.advanceTimersByTime(2000));
  act(() => showToast({ title: 'Saved' }));
  act(() => jest.advanceTimersByTime(2000));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('an action can still be pressed after six seconds', () => {
  const onPress = jest.fn();
  showToast({ title: '3 imported', action: { label: 'Quick tag', onPress } });
  render(<ToastHost />);
  act(() => jest.advanceTimersByTime(6000));
  fireEvent.press(screen.getByRole('button', { name: 'Quick tag' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});
