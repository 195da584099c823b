import type { Page } from '@playwright/test';

import { openSetting, signOut } from './support/account';
import { expect, test } from './support/fixtures';
import { receiveMailedCode } from './support/mail';
import { openTab } from './support/navigation';
import { setPhoneState } from './support/phoneState';

function getScheduledReminder(phone: Page) {
  return phone.evaluate(() => window.devControls.getState().weeklyReminder);
}

async function enableReminder(phone: Page) {
  await openSetting(phone, 'Weekly reminder');
  await phone.getByRole('switch', { name: 'Remind me to film' }).click();
}

test('the reminder is scheduled for the chosen day and time', async ({ phone }) => {
  await enableReminder(phone);
  await phone.getByRole('radio', { name: 'Wednesday' }).click();
  await phone.getByRole('button', { name: 'Increase Hour' }).click();
  await phone.getByRole('button', { name: 'Increase Minute' }).click();

  await expect
    .poll(() => getScheduledReminder(phone))
    .toEqual({
      weekday: 3,
      hour: 19,
      minute: 5,
      title: 'Liftreel',
      body: "Time to record this week's lifts.",
    });
});

test('signing out cancels the reminder', async ({ phone }) => {
  await enableReminder(phone);
  await expect.poll(() => getScheduledReminder(phone)).not.toBeNull();
  await phone.getByRole('button', { name: 'Back', exact: true }).click();

  await signOut(phone);

  await expect.poll(() => getScheduledReminder(phone)).toBeNull();
});

test('a profile edit made offline reaches another phone after reconnecting', async ({
  openPhone,
  phone,
  user,
}) => {
  const otherPhone = await openPhone(user);
  await openTab(otherPhone, 'Settings');
  await setPhoneState(phone, { network: 'offline' });

  await openSetting(phone, 'Robin');
  await phone.getByLabel('Display name').fill('Robin Lee');
  await phone.getByRole('button', { name: 'Save' }).click();
  await expect(phone.getByRole('button', { name: 'Robin Lee' })).toBeVisible();
  await setPhoneState(phone, { network: 'wifi' });

  await expect(otherPhone.getByRole('button', { name: 'Robin Lee' })).toBeVisible();
});

test('a mailed code verifies the e-mail address', async ({ phone, user }) => {
  await openSetting(phone, 'Verify');

  await phone.getByRole('button', { name: 'Send code' }).click();
  await phone.getByLabel('6-digit code').fill(await receiveMailedCode(user.email));

  await expect(phone.getByText('Email verified')).toBeVisible();
  await expect(phone.getByText('Verify your email')).toHaveCount(0);
});
