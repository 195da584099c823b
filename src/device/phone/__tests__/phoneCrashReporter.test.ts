import { createPhoneCrashReporter } from '@/src/device/phone/phoneCrashReporter';

const mockSendEvent = jest.fn();

// The real client and plugins run; only the delivery is replaced.
jest.mock('@bugsnag/delivery-expo', () => () => ({ sendEvent: mockSendEvent }));
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.spyOn(console, 'debug').mockImplementation();

const crashReporter = createPhoneCrashReporter('0123456789abcdef0123456789abcdef');

function reportAndReadEvent(error: unknown) {
  crashReporter.reportError(error);
  return JSON.parse(JSON.stringify(mockSendEvent.mock.calls[0][0].events[0]));
}

beforeEach(() => {
  mockSendEvent.mockClear();
  crashReporter.setEnabled(true);
  crashReporter.setUserId(null);
});

it('identifies a user by id only', () => {
  crashReporter.setUserId('user-1');
  expect(reportAndReadEvent(new Error('Failed')).user).toEqual({ id: 'user-1' });
});

it('sends no device identifier', () => {
  const event = reportAndReadEvent(new Error('Failed'));
  expect([event.device.id, event.user.id]).toEqual([undefined, undefined]);
});

it('sends no breadcrumbs', () => {
  expect(reportAndReadEvent(new Error('Failed')).breadcrumbs).toEqual([]);
});

it.each([
  ['Cannot load https://store.example/a?signature=1 again', 'Cannot load [redacted] again'],
  ['Rejected eyJhbGciOi.eyJ1c2Vy.c2ln', 'Rejected [redacted]'],
  ['No match at 51.5007,-0.1246', 'No match at [redacted],[redacted]'],
])('redacts %p', (message, expected) => {
  expect(reportAndReadEvent(new Error(message)).exceptions[0].message).toBe(expected);
});

it('does not attach a thrown value that is not an error', () => {
  expect(JSON.stringify(reportAndReadEvent({ note: 'Felt heavy' }))).not.toContain('Felt heavy');
});

it('sends nothing while it is disabled', () => {
  crashReporter.setEnabled(false);
  crashReporter.reportError(new Error('Failed'));
  expect(mockSendEvent).not.toHaveBeenCalled();
});

it('sends nothing without an API key', () => {
  jest.spyOn(console, 'error').mockImplementation();
  createPhoneCrashReporter(undefined).reportError(new Error('Failed'));
  expect(mockSendEvent).not.toHaveBeenCalled();
});
