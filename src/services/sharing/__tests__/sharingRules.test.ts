import { buildClip } from '@/src/db/__tests__/support/clipFactory';
import type { Clip } from '@/src/types/library';

import { getSharingRestriction, listShareableClipIds, selectCurrentUpload } from '../sharingRules';

test.each<[Partial<Clip>, string | null]>([
  [{ localAvailability: 'available' }, null],
  [{ localAvailability: 'missing' }, 'missing'],
  [{ localAvailability: 'accessRequired' }, 'accessRequired'],
  [{ localAvailability: 'otherDevice' }, 'otherDevice'],
  [{ localAvailability: 'missing', cloudState: 'backedUp' }, null],
  [{ localAvailability: 'otherDevice', cloudState: 'processing' }, null],
  [{ moderationState: 'removed', cloudState: 'backedUp' }, 'removed'],
])('the sharing restriction of %j is %s', (fields, expected) => {
  expect(getSharingRestriction(buildClip(fields))).toBe(expected);
});

test('shareable clips exclude shared and restricted ones', () => {
  const clips = [
    buildClip({ id: 'private' }),
    buildClip({ id: 'shared', shared: true }),
    buildClip({ id: 'missing', localAvailability: 'missing' }),
  ];

  expect(listShareableClipIds(clips)).toEqual(['private']);
});

test('a failed upload does not hide the progress of an active one', () => {
  const clips = [
    buildClip({ id: 'failed', backupState: 'failed' }),
    buildClip({ id: 'active', backupState: 'uploading' }),
  ];

  expect(selectCurrentUpload(clips)?.id).toBe('active');
});
