import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { BackupScreen } from '@/app/settings/BackupScreen';
import { UploadConsentHost } from '@/components/backup/UploadConsentHost';
import type { AccountServices } from '@/src/services/account/accountServices';
import {
  advanceSeconds,
  createBackupFixture,
} from '@/src/services/backup/__tests__/support/backupFixture';
import { FakeBackupServer } from '@/src/services/backup/__tests__/support/FakeBackupServer';
import type { RootScreenProps } from '@/src/types/navigation';

beforeEach(() => jest.useFakeTimers());

async function flushUpdates() {
  // A query that depends on another one starts only after a render.
  await act(() => advanceSeconds(1));
  await act(() => advanceSeconds(1));
}

async function pressAndFlush(role: 'button' | 'switch', name: string | RegExp) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await flushUpdates();
}

async function renderBackupScreen(services: AccountServices) {
  services.uploadQueue.start();
  await renderScreen(
    (props: RootScreenProps<'Backup'>) => (
      <>
        <BackupScreen {...props} />
        <UploadConsentHost />
      </>
    ),
    services,
  );
  await flushUpdates();
}

test('storage used follows a finished upload', async () => {
  const { services, addClip } = await createBackupFixture();
  await addClip();

  await renderBackupScreen(services);

  expect(screen.getByText('48 MB')).toBeOnTheScreen();
});

test('the queue says that it waits for Wi-Fi on mobile data', async () => {
  const { device, services, addClip } = await createBackupFixture();
  device.controls.setState({ network: 'mobile' });
  await addClip();

  await renderBackupScreen(services);

  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
});

test('a failed clip shows its reason until a retry succeeds', async () => {
  const { services, addClip } = await createBackupFixture();
  await addClip({ backupState: 'failed', backupFailureCode: 'storage_unreachable' });
  await renderBackupScreen(services);
  expect(screen.getByText('Cloud storage couldn’t be reached.')).toBeOnTheScreen();

  await pressAndFlush('button', /^Retry/);

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

test('turning backup on offers to verify an unverified address', async () => {
  const server = new FakeBackupServer({ backupEnabled: false, emailVerified: false });
  await renderBackupScreen((await createBackupFixture(server)).services);

  await pressAndFlush('switch', 'Cloud backup');

  expect(screen.getByRole('button', { name: 'Verify email' })).toBeOnTheScreen();
});

test.each([
  { answer: 'Back up this phone', expectedUploadCount: 1 },
  { answer: 'Not now', expectedUploadCount: 0 },
])(
  'answering the consent question with "$answer" uploads $expectedUploadCount clips',
  async ({ answer, expectedUploadCount }) => {
    const { services, store, addClip } = await createBackupFixture();
    services.preferencesStore.setState({ uploadConsent: 'undecided' });
    await addClip();
    await renderBackupScreen(services);

    await pressAndFlush('button', answer);

    expect(store.uploads).toHaveLength(expectedUploadCount);
  },
);

test('removing cloud copies first states the cloud-only and shared counts', async () => {
  const { server, services, addClip } = await createBackupFixture();
  await addClip();
  server.addBackedUpClip();
  server.addBackedUpClip({ shared: true });
  await renderBackupScreen(services);

  await pressAndFlush('button', 'Remove cloud copies');

  expect(
    screen.getByText(/^2 clips exist only in the cloud.*1 clip will stop being shared\.$/),
  ).toBeOnTheScreen();
  expect(server.clips.size).toBe(3);
});

test('confirmed removal turns backup off and keeps the local clip', async () => {
  const { server, services, addClip, getClip } = await createBackupFixture();
  const clipId = await addClip();
  await renderBackupScreen(services);

  await pressAndFlush('button', 'Remove cloud copies');
  fireEvent.changeText(screen.getByLabelText('Type REMOVE to confirm'), 'remove');
  await pressAndFlush('button', 'Remove cloud copies');

  expect(screen.getByRole('switch', { name: 'Cloud backup' })).not.toBeChecked();
  expect((await getClip(clipId))?.backupState).toBe('local');
  expect(server.clips.size).toBe(0);
});

test('with nothing in the cloud, there is no removal to offer', async () => {
  const server = new FakeBackupServer({ backupEnabled: false });

  await renderBackupScreen((await createBackupFixture(server)).services);

  expect(screen.getByText('Never lose a lift')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove cloud copies' })).toBeNull();
});
