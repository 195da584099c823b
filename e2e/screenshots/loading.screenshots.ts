import type { Page } from '@playwright/test';

import { openSetting } from '@/e2e/support/account';
import { pressButton } from '@/e2e/support/controls';
import { restartWithCorruptDatabase, saveSnapshot } from '@/e2e/support/databaseFiles';
import { importVideos } from '@/e2e/support/importVideos';
import { locateClipTiles } from '@/e2e/support/library';
import { openTab, signIn } from '@/e2e/support/navigation';
import { setPhoneState } from '@/e2e/support/phoneState';
import { chooseMenuAction } from '@/e2e/support/player';

import { openExerciseList, pressFirstButton } from './support/actions';
import { captureState } from './support/capture';
import { disableLongTimers } from './support/emulation';
import { interceptDatabaseReads, interceptRequests, type SetFaultMode } from './support/faults';
import { expect, test } from './support/fixtures';
import { createLongestContent } from './support/longestContent';

/** Returns the function that captures a screen while it loads and after it fails, then retries. */
function createLoadCapture(phone: Page, setFaultMode: SetFaultMode) {
  const retryButton = phone.getByRole('button', { name: 'Try again' });
  return async (screenName: string, openScreen: () => Promise<void>) => {
    await setFaultMode('pending');
    await openScreen();
    await captureState(phone, `${screenName}-pending`, phone.getByLabel('Loading'));
    await setFaultMode('failing');
    await captureState(phone, `${screenName}-error`, retryButton);
    await setFaultMode('none');
    await retryButton.click();
    await expect(retryButton).toHaveCount(0);
    await expect(phone.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  };
}

test('screens that read the library', async ({ openPhone, user }) => {
  await createLongestContent(user);
  const phone = await openPhone(user);
  await expect(phone.getByRole('button', { name: '1 clip' }).locator('img')).toBeVisible();
  await setPhoneState(phone, { photoAccess: 'full' });
  const captureLoad = createLoadCapture(phone, await interceptDatabaseReads(phone));

  await captureLoad('exercise-tags', () => openSetting(phone, 'Exercise tags'));
  await pressButton(phone, 'Back');
  await captureLoad('search', () => openTab(phone, 'Search'));
  await captureLoad('collections', () => openTab(phone, 'Collections'));
  await captureLoad('collection', () => pressFirstButton(phone, /^Road to/));
  await pressButton(phone, 'Back');
  await captureLoad('library', () => openTab(phone, 'Library'));
  await expect(locateClipTiles(phone)).toBeVisible();
  await captureLoad('player', () => locateClipTiles(phone).click());
  await expect(phone.getByRole('switch', { name: 'Favorite' })).toBeVisible();
  await captureLoad('comparison', () => chooseMenuAction(phone, 'Compare'));
  await pressButton(phone, 'Close');
  await captureLoad('trim', () => chooseMenuAction(phone, 'Trim'));
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Close player');
  await captureLoad('photo-library', () => pressButton(phone, 'Browse by day'));
  await pressButton(phone, 'Close');
  await captureLoad('lifts', () => openExerciseList(phone));
  await captureLoad('exercise', () => pressFirstButton(phone, /^Wide-grip/));
  await captureState(phone, 'exercise-longest', 'Latest clips');
});

test('database recovery', async ({ phone }) => {
  await importVideos(phone, [{ recordedAt: '2026-03-14T18:00' }]);
  await saveSnapshot(phone);
  await restartWithCorruptDatabase(phone);
  await captureState(phone, 'database-restored', 'Your library was repaired');
});

test('screens that call the server', async ({ openPhone, user }) => {
  const phone = await openPhone();
  await disableLongTimers(phone);
  const setFaultMode = await interceptRequests(phone);
  const captureLoad = createLoadCapture(phone, setFaultMode);
  await user.api.PATCH('/account', { body: { backupEnabled: true } });

  await setFaultMode('pending');
  await signIn(phone, user);
  await captureState(phone, 'home-pending', phone.getByLabel('Loading'));
  await openTab(phone, 'Library');
  await captureState(phone, 'library-restoring', 'Restoring your library');
  await openTab(phone, 'Home');
  await setFaultMode('failing');
  await captureState(phone, 'home-error', phone.getByRole('button', { name: 'Try again' }));
  await captureLoad('activity', () => pressButton(phone, 'Activity'));
  await pressButton(phone, 'Back');
  await captureLoad('friends', () => pressButton(phone, 'Crew'));
  await captureLoad('pairing-code', () => pressButton(phone, 'Use a code'));
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');
  await captureLoad('backup', () => openSetting(phone, 'Storage and uploads'));
  await pressButton(phone, 'Back');

  await setPhoneState(phone, { network: 'offline' });
  await openSetting(phone, 'Blocked users');
  await captureState(phone, 'blocked-users-offline', 'Waiting for a connection');
  await captureLoad('blocked-users', () => setPhoneState(phone, { network: 'wifi' }));
});

test('uncaught render error', async ({ phone }) => {
  await phone.evaluate(() => {
    // React and the preview's crash reporter both log the error that this test provokes.
    console.error = () => undefined;
    const { observe } = ResizeObserver.prototype;
    ResizeObserver.prototype.observe = () => {
      ResizeObserver.prototype.observe = observe;
      throw new Error('Injected failure in a layout effect');
    };
  });
  await pressButton(phone, 'Add a friend');
  await captureState(phone, 'crash', 'Restart Liftreel');
});
