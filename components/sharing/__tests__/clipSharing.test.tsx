import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/app/__tests__/support/renderScreen';
import { pressButton, pressControl } from '@/app/__tests__/support/userActions';
import { buildClip } from '@/src/db/__tests__/support/clipFactory';
import {
  createTestAccountServices,
  type TestServicesOptions,
} from '@/src/services/__tests__/support/testServices';
import type { Clip } from '@/src/types/library';

import { ClipSharingStatus } from '../ClipSharingStatus';
import { ShareClipButton } from '../ShareClipButton';

async function renderSharingControls(fields: Partial<Clip> = {}, options?: TestServicesOptions) {
  const { services, server, device } = await createTestAccountServices(options);
  const clip = buildClip({ id: 'local-id', ...fields });
  jest.spyOn(services.sync, 'publishClips').mockResolvedValue([{ ...clip, id: 'server-id' }]);
  jest.spyOn(services.sync, 'pullChanges').mockResolvedValue();
  server.setResponse('PUT /clips/server-id/share', 200, {});
  await renderScreen(
    () => (
      <>
        <ShareClipButton clip={clip} />
        <ClipSharingStatus clip={clip} />
      </>
    ),
    services,
  );
  return { services, server, device };
}

test('cancelling the first-time notice sends nothing', async () => {
  const { services, server } = await renderSharingControls();

  await pressControl('switch', 'Share');
  await pressButton('Cancel');

  expect(services.sync.publishClips).not.toHaveBeenCalled();
  expect(server.requests).toEqual([]);
});

test('only the first share shows the notice, and each uses the id that the server knows', async () => {
  const { server } = await renderSharingControls();
  await pressControl('switch', 'Share');
  await pressButton('Share');
  await screen.findByRole('switch', { busy: false });

  await pressControl('switch', 'Share');

  await waitFor(() =>
    expect(server.requests).toEqual([
      { route: 'PUT /clips/server-id/share' },
      { route: 'PUT /clips/server-id/share' },
    ]),
  );
});

test('offline, Share says why it is disabled', async () => {
  const { server } = await renderSharingControls({}, { phone: { network: 'offline' } });

  await pressControl('switch', 'Share');

  expect(screen.getByText('You’re offline. Sharing needs a connection.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('without a video, Share says why it is disabled', async () => {
  await renderSharingControls({ localAvailability: 'otherDevice' });

  await pressControl('switch', 'Share');

  expect(screen.getByText(/^This video is on your other phone/)).toBeOnTheScreen();
});

test.each<[Partial<Clip>, RegExp]>([
  [{ moderationState: 'underReview', shared: true }, /^Under review/],
  [{ moderationState: 'removed' }, /^Removed by a moderator/],
  [{ cloudState: 'processing', shared: true }, /^Getting it ready/],
  [{ localAvailability: 'otherDevice', shared: true }, /^Waiting for your other phone/],
])('the status of %j matches %s', async (fields, expected) => {
  await renderSharingControls(fields);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
