import { createFakeDevice } from '@/dev/fakes/createFakeDevice';
import { startBumpDetection } from '@/src/services/pairing/bumpDetection';

const POSITION = { lat: 48.85, lng: 2.29, accuracyM: 12 };

async function startDetection(phoneState = {}) {
  const device = createFakeDevice({
    locationPermission: 'granted',
    position: POSITION,
    ...phoneState,
  });
  const realtime = { send: jest.fn(() => true), getServerTimeMs: () => 1_800_000_000_000 };
  const controller = new AbortController();
  const onStatusChange = jest.fn();
  await startBumpDetection(
    { device, realtime },
    { signal: controller.signal, onStatusChange, onBumpSent: jest.fn() },
  );
  return { emitBump: device.controls.emitBump, realtime, controller, onStatusChange };
}

test("a bump is sent with the location and the server's time", async () => {
  const { emitBump, realtime } = await startDetection();
  emitBump();
  expect(realtime.send.mock.calls).toEqual([
    [{ type: 'bump', tappedAt: 1_800_000_000_000, ...POSITION }],
  ]);
});

test('no bump is sent before the first location fix', async () => {
  const { emitBump, realtime } = await startDetection({ position: null });
  emitBump();
  expect(realtime.send).not.toHaveBeenCalled();
});

test('no bump is sent after the signal aborts', async () => {
  const { emitBump, realtime, controller } = await startDetection();
  controller.abort();
  emitBump();
  expect(realtime.send).not.toHaveBeenCalled();
});

test.each([
  [{}, 'ready'],
  [{ position: null }, 'locating'],
  [{ position: { ...POSITION, accuracyM: 3000 } }, 'imprecise'],
  [{ locationPermission: 'denied' }, 'locationUnavailable'],
])('the phone state %j gives the status %s', async (phoneState, expectedStatus) => {
  const { onStatusChange } = await startDetection(phoneState);
  expect(onStatusChange).toHaveBeenLastCalledWith(expectedStatus);
});
