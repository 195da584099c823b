import { fireEvent, render, screen } from '@testing-library/react-native';

import { DialogHost } from '@/components/ui/DialogHost';
import { dialogStore, requestConfirmation } from '@/src/store/dialogStore';

const DELETION = { title: 'Delete account?', confirmLabel: 'Delete' };

beforeEach(() => dialogStore.setState({ requests: [] }));

test.each([
  ['Delete', true],
  ['Cancel', false],
])('"%s" resolves the request to %s', async (name, expected) => {
  const confirmation = requestConfirmation(DELETION);
  render(<DialogHost />);
  fireEvent.press(screen.getByRole('button', { name }));
  expect(await confirmation).toBe(expected);
});

test('a second request appears after the first is answered', () => {
  void requestConfirmation(DELETION);
  void requestConfirmation({ title: 'Sign out?', confirmLabel: 'Sign out' });
  render(<DialogHost />);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(screen.getByRole('heading')).toHaveTextContent('Sign out?');
});

test.each([
  ['DELET', true],
  [' delete ', false],
])('typing "%s" for DELETE leaves the button with disabled=%s', (text, disabled) => {
  void requestConfirmation({ ...DELETION, requiredText: 'DELETE' });
  render(<DialogHost />);
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  expect(screen.getByRole('button', { name: 'Delete', disabled })).toBeOnTheScreen();
});
