import { openSetting } from './support/account';
import { editClipDetails, submitNewTag } from './support/clipDetails';
import { locateField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { importVideos } from './support/importVideos';
import { locateClipTiles } from './support/library';
import { openTab } from './support/navigation';
import { openClip } from './support/player';

test.beforeEach(async ({ phone }) => {
  await importVideos(phone, [{ recordedAt: '2026-03-14T18:00' }]);
  await openClip(phone);
});

test('acceptance 3: a custom tag is searchable and its name is unique', async ({ phone }) => {
  await editClipDetails(phone, () => submitNewTag(phone, 'Pause Squat'));
  await pressButton(phone, 'Close player');
  await importVideos(phone, [{ recordedAt: '2026-03-16T18:00' }]);

  await openTab(phone, 'Search');
  await phone.getByLabel('Search clips').fill('pause');
  await expect(locateClipTiles(phone)).toHaveText([/Pause Squat/]);

  await openSetting(phone, 'Exercise tags');
  await submitNewTag(phone, 'pause squat');
  await expect(phone.getByText('You already have a tag named “Pause Squat”.')).toBeVisible();
});

test('acceptance 5: 100 kg is shown as 220.5 lb', async ({ phone }) => {
  await editClipDetails(phone, () => locateField(phone, 'Weight').fill('100'));
  await pressButton(phone, 'Close player');
  await openTab(phone, 'Settings');
  await phone.getByRole('radio', { name: /^(lb|Pounds)$/ }).click();

  await openTab(phone, 'Library');
  await openClip(phone);
  await pressButton(phone, 'Tags');

  await expect(locateField(phone, 'Weight')).toHaveValue('220.5');
  await expect(phone.getByRole('button', { name: 'Enter the weight in kg' })).toBeVisible();
});

test('an invalid weight gets a message and stays as typed', async ({ phone }) => {
  await pressButton(phone, 'Tags');
  await locateField(phone, 'Weight').fill('1,2,5');

  await pressButton(phone, 'Save');

  await expect(phone.getByText('Enter a number, like 102.5.')).toBeVisible();
  await expect(locateField(phone, 'Weight')).toHaveValue('1,2,5');
});

test('closing Clip details asks before discarding a typed note', async ({ phone }) => {
  await pressButton(phone, 'Tags');
  await locateField(phone, 'Note').fill('Belt and sleeves');

  await pressButton(phone.getByRole('dialog', { name: 'Clip details' }), 'Close');
  await pressButton(phone, 'Keep editing');

  await expect(locateField(phone, 'Note')).toHaveValue('Belt and sleeves');
});

test('a date override moves the clip to another session', async ({ phone }) => {
  await editClipDetails(phone, async () => {
    await phone.getByRole('button', { name: 'Workout date' }).click();
    await phone.getByRole('button', { name: 'Thursday 12 March 2026' }).click();
  });
  await pressButton(phone, 'Close player');

  await expect(phone.getByRole('heading', { name: /Mar/ })).toHaveText([/12 Mar/]);
});

test('deleting a custom tag removes it from its clips', async ({ phone }) => {
  await editClipDetails(phone, () => submitNewTag(phone, 'Box squat'));
  await pressButton(phone, 'Close player');
  await openSetting(phone, 'Exercise tags');

  await pressButton(phone, 'Edit Box squat');
  await pressButton(phone, 'Delete');
  await pressButton(phone.getByLabel('Delete “Box squat”?'), 'Delete');

  await pressButton(phone, 'Back');
  await openTab(phone, 'Library');
  await expect(locateClipTiles(phone)).toHaveAccessibleName(/^Untagged/);
});
