import { signOut, submitSignUp } from './support/account';
import { expect, test } from './support/fixtures';
import { importVideos } from './support/importVideos';
import { receiveMailedCode, resetPassword, verifyEmail } from './support/mail';
import { openTab, signIn, submitSignIn } from './support/navigation';
import { API_URL } from './support/stackConfig';
import { createCredentials, createUser } from './support/users';

const ASSETS = [{ recordedAt: '2026-03-14T18:00:00' }];
const SESSION_TITLE = /14 Mar/;

test('a new user signs up, onboards and reaches Home', async ({ openPhone, request }) => {
  const credentials = createCredentials();
  const phone = await openPhone();

  await submitSignUp(phone, credentials);
  await phone.getByLabel('Display name').fill('Sam');
  await phone.getByRole('button', { name: 'Continue' }).click();
  await phone.getByRole('checkbox', { name: 'Powerlifting' }).click();
  await phone.getByLabel('Your goal').fill('Squat 400 lb');
  await phone.getByRole('radio', { name: 'Pounds' }).click();
  await phone.getByRole('button', { name: 'Continue' }).click();
  const profileResponse = phone.waitForResponse(
    (response) => response.request().method() === 'PATCH',
  );
  await phone.getByRole('button', { name: 'Allow access' }).click();
  await profileResponse;

  await expect(phone.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  const session = await request.post(`${API_URL}/auth/signin`, { data: credentials });
  expect(await session.json()).toMatchObject({
    user: { displayName: 'Sam', styles: ['powerlifting'], goals: 'Squat 400 lb', units: 'lb' },
  });
});

test('bad credentials show the server’s message', async ({ openPhone, user }) => {
  const phone = await openPhone();

  await submitSignIn(phone, { email: user.email, password: 'wrong-password' });

  await expect(phone.getByRole('alert')).toContainText('Wrong email or password.');
});

test('sign-in times out after 15 seconds and succeeds on retry', async ({ openPhone, user }) => {
  const phone = await openPhone();
  await phone.clock.install();
  await phone.route(`${API_URL}/auth/signin`, () => phone.clock.fastForward(15_000));

  await submitSignIn(phone, user);
  await expect(phone.getByRole('alert')).toContainText('Can’t reach Liftreel');
  await phone.unrouteAll();
  await phone.getByRole('button', { name: 'Try again' }).click();

  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the app launches into the library while the server is down', async ({ phone }) => {
  await importVideos(phone, ASSETS);
  await phone.route(`${API_URL}/**`, (route) => route.abort('connectionrefused'));
  await phone.routeWebSocket(/\/ws$/, (socket) => socket.close());

  await phone.reload();
  await openTab(phone, 'Library');

  await expect(phone.getByRole('heading', { name: SESSION_TITLE })).toBeVisible();
});

test('two users on one phone each have their own library', async ({ phone, user }) => {
  await importVideos(phone, ASSETS);

  await signOut(phone);
  await signIn(phone, await createUser());
  await openTab(phone, 'Library');
  await expect(phone.getByRole('heading', { name: 'No sessions yet' })).toBeVisible();

  await signOut(phone);
  await signIn(phone, user);
  await openTab(phone, 'Library');
  await expect(phone.getByRole('heading', { name: SESSION_TITLE })).toBeVisible();
});

test('a mailed code resets a forgotten password', async ({ openPhone, user }) => {
  await verifyEmail(user);
  const phone = await openPhone();

  await phone.getByLabel('Email').fill(user.email);
  await phone.getByRole('button', { name: 'Forgot password?' }).click();
  await phone.getByRole('button', { name: 'Send code' }).click();
  await phone.getByLabel('6-digit code').fill(await receiveMailedCode(user.email));
  await phone.getByLabel('New password').fill('new-personal-record');
  await phone.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a phone whose tokens were revoked signs in again from the banner', async ({
  phone,
  user,
}) => {
  await resetPassword(user, 'new-personal-record');

  await phone.getByRole('button', { name: 'Sign in again' }).click();
  await phone.getByLabel('Password', { exact: true }).fill('new-personal-record');
  await phone.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Sign in again' })).toHaveCount(0);
});
