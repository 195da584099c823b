import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { NumberField } from '@/components/ui/NumberField';

function WeightField({ initialValue }: { initialValue: string }) {
  const [value, setValue] = useState(initialValue);
  return (
    <NumberField
      label="Weight"
      unit="kg"
      step={2.5}
      min={0}
      max={2000}
      value={value}
      onChangeText={setValue}
    />
  );
}

test.each([
  ['Increase weight', '100', '102.5'],
  ['Increase weight', '102,5', '105'],
  ['Increase weight', '', '2.5'],
  ['Increase weight', '1999', '2000'],
  ['Decrease weight', '101.25', '98.75'],
  ['Decrease weight', '2.5', ''],
])('"%s" changes "%s" to "%s"', (buttonName, initialValue, expected) => {
  render(<WeightField initialValue={initialValue} />);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue(expected);
});

test('keeps invalid text as typed', () => {
  render(<WeightField initialValue="" />);
  fireEvent.changeText(screen.getByLabelText('Weight'), '1,2,5');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('1,2,5');
});

test('steps once for every 16 points of a swipe', () => {
  render(<WeightField initialValue="100" />);
  act(() =>
    fireGestureHandler(getByGestureTestId('step-gesture'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: 20 },
      { translationX: 50 },
    ]),
  );
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('107.5');
});

test('steps on a screen-reader action', () => {
  render(<WeightField initialValue="100" />);
  fireEvent(screen.getByLabelText('Weight'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('97.5');
});
