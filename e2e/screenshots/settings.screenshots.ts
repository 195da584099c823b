import { openSetting } from '@/e2e/support/account';
import { pressButton } from '@/e2e/support/controls';
import { openTab } from '@/e2e/support/navigation';
import { setPhoneState } from '@/e2e/support/phoneState';

import { captureDialog, captureState } from './support/capture';
import { test } from './support/fixtures';
import { createLongestUser, LONGEST } from './support/longestContent';

test('settings, privacy and deletion', async ({ demoPhone: phone }) => {
  await openTab(phone, 'Settings');
  await captureState(phone, 'populated', 'used');
  await phone.getByText('Liftreel 1.').scrollIntoViewIfNeeded();
  await captureState(phone, 'populated-end', 'Signed in as');
  await pressButton(phone, 'Sign out');
  await captureDialog(phone, 'sign-out', 'Sign out?');
  await openSetting(phone, 'Privacy');
  await captureState(phone, 'privacy', 'Private by default');
  await pressButton(phone, 'Back');
  await openSetting(phone, 'Delete account');
  await captureState(phone, 'delete-account', 'may exist nowhere else');
  await setPhoneState(phone, { network: 'offline' });
  await captureState(phone, 'delete-account-offline', 'Offline');
});

test('profile, verification and reminder', async ({ openPhone }) => {
  const phone = await openPhone(await createLongestUser());
  await openTab(phone, 'Settings');
  await captureState(phone, 'longest', 'Verify your email');
  await openSetting(phone, LONGEST.displayName);
  await captureState(phone, 'profile-longest', '30/30');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Verify');
  await captureState(phone, 'verification', 'We’ll send a code');
  await pressButton(phone, 'Send code');
  await phone.getByLabel('6-digit code').fill('000000');
  await captureState(phone, 'verification-rejected', phone.getByRole('alert'));
  await pressButton(phone, 'Back');

  await openSetting(phone, 'Weekly reminder');
  await captureState(phone, 'reminder-off', 'What you’ll see');
  await setPhoneState(phone, { notificationPermission: 'denied' });
  await phone.getByRole('switch', { name: 'Remind me to film' }).click();
  await captureState(phone, 'reminder-denied', 'Allow them to get your reminder.');
});
