import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { fillField, pressButton } from '@/app/__tests__/support/userActions';
import { SignInScreen } from '@/app/auth/SignInScreen';
import {
  buildAuthSession,
  createTestAppServices,
} from '@/src/services/__tests__/support/testServices';

async function renderSignIn() {
  const fixture = await createTestAppServices();
  return { ...fixture, ...(await renderScreen(SignInScreen, fixture.services)) };
}

async function fillCredentials(email = 'sam@example.com', password = 'chalk-and-iron') {
  await fillField('Email', email);
  await fillField('Password', password);
}

test('normalizes the e-mail and sends the password as typed', async () => {
  const { server } = await renderSignIn();

  await fillCredentials(' Sam@Example.com ', ' chalk ');
  await pressButton('Sign in');

  await screen.findByRole('button', { name: 'Try again' });
  expect(server.requests).toEqual([
    { route: 'POST /auth/signin', body: { email: 'sam@example.com', password: ' chalk ' } },
  ]);
});

test('rejects a malformed e-mail without a request', async () => {
  const { server } = await renderSignIn();

  await fillCredentials('sam@example');
  await pressButton('Sign in');

  expect(await screen.findByText('Enter an email address, like you@example.com.')).toBeVisible();
  expect(server.requests).toEqual([]);
});

test('shows the server’s message for bad credentials', async () => {
  const { server } = await renderSignIn();
  server.setResponse('POST /auth/signin', 401, { code: 'invalid_credentials', message: 'Wrong.' });

  await fillCredentials();
  await pressButton('Sign in');

  expect(await screen.findByText('Wrong.')).toBeVisible();
});

test('signs in on retry after a network failure', async () => {
  const { server, services } = await renderSignIn();
  await fillCredentials();
  await pressButton('Sign in');
  await screen.findByRole('button', { name: 'Try again' });

  server.setResponse('POST /auth/signin', 200, buildAuthSession());
  await pressButton('Try again');

  await waitFor(() => expect(services.authStore.getState().status).toBe('signedIn'));
});

test('keeps the typed e-mail when switching to sign-up', async () => {
  await renderSignIn();
  await fillCredentials();

  await pressButton('Create an account');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});

test('requires eight characters for a new password', async () => {
  await renderSignIn();
  await pressButton('Create an account');

  await fillCredentials('sam@example.com', 'squat');
  await pressButton('Create account');

  expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
});

test('shows the server’s field error on sign-up', async () => {
  const { server } = await renderSignIn();
  server.setResponse('POST /auth/signup', 400, {
    code: 'validation_error',
    message: 'Invalid.',
    fieldErrors: { password: ['This password is too common.'] },
  });
  await pressButton('Create an account');

  await fillCredentials();
  await pressButton('Create account');

  expect(await screen.findByText('This password is too common.')).toBeVisible();
});

test('passes the typed e-mail to the password reset', async () => {
  const { onNavigate } = await renderSignIn();
  await fillCredentials();

  await pressButton('Forgot password?');

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'PasswordReset',
    params: { email: 'sam@example.com' },
  });
});
