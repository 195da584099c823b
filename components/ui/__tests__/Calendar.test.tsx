import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ComponentProps } from 'react';

import { Calendar } from '@/components/ui/Calendar';

function MarchCalendar(props: Partial<ComponentProps<typeof Calendar>>) {
  const [month, setMonth] = useState('2026-03');
  return <Calendar month={month} onMonthChange={setMonth} onSelectDate={jest.fn()} {...props} />;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('pressing a day selects its date', () => {
  const onSelectDate = jest.fn();
  render(<MarchCalendar onSelectDate={onSelectDate} />);
  pressButton('Saturday 14 March 2026');
  expect(onSelectDate).toHaveBeenCalledWith('2026-03-14');
});

test("a day's accessible name includes its mark", () => {
  render(<MarchCalendar marks={{ '2026-03-14': 'personalRecordDay' }} />);
  expect(screen.getByRole('button', { name: 'Saturday 14 March 2026, PR day' })).toBeOnTheScreen();
});

test('isDateDisabled disables a day', () => {
  render(<MarchCalendar isDateDisabled={(date) => date > '2026-03-14'} />);
  expect(screen.getByRole('button', { name: 'Sunday 15 March 2026' })).toBeDisabled();
});

test('the month picker jumps to another year', () => {
  render(<MarchCalendar />);
  pressButton('March 2026, choose month and year');
  pressButton('Previous year');
  pressButton('June 2025');
  expect(screen.getByRole('button', { name: 'Monday 30 June 2025' })).toBeOnTheScreen();
});
