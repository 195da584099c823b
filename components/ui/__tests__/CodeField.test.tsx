import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeField } from '@/components/ui/CodeField';

function enterCode(text: string) {
  const onComplete = jest.fn();
  render(<CodeField label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return onComplete;
}

test.each(['012345', ' 012 345 ', '012-345', '٠١٢٣٤٥', '0123456'])(
  '"%s" completes the code 012345',
  (text) => {
    expect(enterCode(text)).toHaveBeenCalledWith('012345');
  },
);

test('five digits do not complete the code', () => {
  expect(enterCode('01234')).not.toHaveBeenCalled();
});
