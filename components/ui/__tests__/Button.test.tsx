import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';

test.each([
  [{}, 1],
  [{ isLoading: true }, 0],
  [{ isDisabled: true }, 0],
])('with the props %j, a press calls onPress %d times', async (props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
