import { completeOnboarding, openSetting, submitSignUp } from './support/account';
import { expect, test } from './support/fixtures';
import { importVideos } from './support/importVideos';
import { openTab } from './support/navigation';

test('acceptance 12: deleting the account signs out, and its e-mail starts an empty account', async ({
  phone,
  user,
}) => {
  await importVideos(phone, [{ recordedAt: '2026-03-14T18:00:00' }]);

  await openSetting(phone, 'Delete account');
  await phone.getByLabel('Type DELETE to confirm').fill('DELETE');
  await phone.getByRole('button', { name: 'Delete my account' }).click();
  await expect(phone.getByText('Your account was deleted')).toBeVisible();

  await submitSignUp(phone, user);
  await completeOnboarding(phone, 'Robin');
  await openTab(phone, 'Library');
  await expect(phone.getByRole('heading', { name: 'No sessions yet' })).toBeVisible();
});

test('a phone erases its copy of an account that was deleted elsewhere', async ({
  phone,
  user,
}) => {
  await user.api.DELETE('/account');

  await phone.getByRole('button', { name: 'Erase' }).click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Erase' }).click();

  await expect(phone.getByRole('button', { name: 'Create an account' })).toBeVisible();
  await expect
    .poll(() => phone.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain(user.id);
});
