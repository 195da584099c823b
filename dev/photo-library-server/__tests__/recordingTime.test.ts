import { parseTaggedRecordingTime } from '@/dev/photo-library-server/recordingTime';

it("prefers Apple's creation date to the time of export", () => {
  const tags = {
    creation_time: '2024-02-02T08:09:57.000000Z',
    'com.apple.quicktime.creationdate': '2019-02-12T15:27:12+0800',
  };
  expect(parseTaggedRecordingTime(tags)).toBe(Date.parse('2019-02-12T07:27:12Z'));
});

it('reads a date without a time as local noon', () => {
  expect(parseTaggedRecordingTime({ date: '2020-08-28' })).toBe(Date.parse('2020-08-28T12:00'));
});

it('returns null for a malformed time', () => {
  expect(parseTaggedRecordingTime({ creation_time: 'unknown' })).toBeNull();
});
