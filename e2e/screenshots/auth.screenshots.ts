import { submitSignUp } from '@/e2e/support/account';
import { pressButton } from '@/e2e/support/controls';
import { resetPassword } from '@/e2e/support/mail';
import { submitSignIn } from '@/e2e/support/navigation';
import { setPhoneState } from '@/e2e/support/phoneState';
import { createCredentials } from '@/e2e/support/users';

import { captureDialog, captureState } from './support/capture';
import { test } from './support/fixtures';
import { LONGEST } from './support/longestContent';

test('sign-in and password reset', async ({ openPhone, themeName }) => {
  test.skip(themeName === 'black', 'The theme is a preference of a signed-in account');
  const phone = await openPhone();
  await captureState(phone, 'sign-in', 'New here?');
  await pressButton(phone, 'Create an account');
  await pressButton(phone, 'Create account');
  await captureState(phone, 'sign-up-invalid', 'Enter an email address');
  await pressButton(phone, 'Sign in instead');
  await setPhoneState(phone, { network: 'offline' });
  await submitSignIn(phone, createCredentials());
  await captureState(phone, 'sign-in-offline', 'Can’t reach Liftreel');
  await setPhoneState(phone, { network: 'wifi' });
  await pressButton(phone, 'Try again');
  await captureState(phone, 'sign-in-rejected', 'Wrong email or password');

  await pressButton(phone, 'Forgot password?');
  await captureState(phone, 'reset-email', 'Forgot your password?');
  await pressButton(phone, 'Send code');
  await phone.getByLabel('6-digit code').fill('123');
  await captureState(phone, 'reset-code', 'Check your email');
});

test('onboarding', async ({ openPhone }) => {
  const phone = await openPhone();
  await submitSignUp(phone, createCredentials());
  await captureState(phone, 'onboarding-name', 'What’s your name?');
  await phone.getByLabel('Display name').fill(LONGEST.displayName);
  await pressButton(phone, 'Continue');
  await phone.getByRole('checkbox', { name: 'Powerlifting' }).click();
  await captureState(phone, 'onboarding-training', 'How do you train?');
  await pressButton(phone, 'Continue');
  await captureState(phone, 'onboarding-photos', 'Bring in your lifts');
  await setPhoneState(phone, { photoAccess: 'denied' });
  await pressButton(phone, 'Allow access');
  await captureState(phone, 'onboarding-photos-denied', 'Photo access is off');
});

test('onboarding with limited photo access', async ({ openPhone }) => {
  const phone = await openPhone();
  await submitSignUp(phone, createCredentials());
  await setPhoneState(phone, { photoAccess: 'limited' });
  await phone.getByLabel('Display name').fill('Robin');
  await pressButton(phone, 'Continue');
  await phone.getByRole('checkbox', { name: 'Powerlifting' }).click();
  await pressButton(phone, 'Continue');
  await pressButton(phone, 'Allow access');
  await captureState(phone, 'onboarding-photos-limited', 'Only some videos');
});

test('revoked tokens', async ({ phone, user }) => {
  await resetPassword(user, 'new-personal-record');
  await captureState(phone, 'expired', 'Sign in again');
  await pressButton(phone, 'Sign in again');
  await captureState(phone, 'reauthentication', 'Enter the password for');
});

test('account deleted on another phone', async ({ phone, user }) => {
  await user.api.DELETE('/account');
  await captureState(phone, 'deleted', 'This account was deleted');
  await pressButton(phone, 'Erase');
  await captureDialog(phone, 'deleted-erase', 'Erase this phone’s copy?');
});
