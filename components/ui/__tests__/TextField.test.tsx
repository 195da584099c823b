import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/FormTextField';
import { TextField } from '@/components/ui/TextField';

function NameForm() {
  const { control } = useForm({
    mode: 'onChange',
    defaultValues: { name: '' },
    resolver: zodResolver(z.object({ name: z.string().max(5, 'Too long') })),
  });
  return <FormTextField control={control} name="name" label="Name" />;
}

test('the counter counts an emoji once', () => {
  render(<TextField label="Note" value="PR 💪" characterLimit={300} />);
  expect(screen.getByText('4/300')).toBeOnTheScreen();
});

test('the toggle reveals a password', () => {
  render(<TextField label="Password" value="secret" secureTextEntry />);
  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a form field shows its validation error', async () => {
  render(<NameForm />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pause Squat');
  expect(await screen.findByRole('alert')).toHaveTextContent('Too long');
});

test('an error is announced to the screen reader', () => {
  render(<TextField label="Name" error="Enter a name." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a name.');
});
