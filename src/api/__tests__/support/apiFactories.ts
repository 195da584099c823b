import type { Profile, Schemas } from '@/src/api/types';
import { DEFAULT_CLIP_DETAILS } from '@/src/utils/clipChanges';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-1',
    email: 'sam@example.com',
    emailVerified: true,
    displayName: 'Sam',
    units: 'kg',
    styles: [],
    goals: '',
    backupEnabled: false,
    backupWifiOnly: true,
    reminderEnabled: false,
    reminderDay: 0,
    reminderTime: '18:00',
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildServerClip(overrides: Partial<Schemas['Clip']> = {}): Schemas['Clip'] {
  return {
    ...DEFAULT_CLIP_DETAILS,
    id: 'clip-1',
    fingerprint: null,
    recordedAt: '2026-03-14T17:30:00Z',
    sessionDate: '2026-03-14',
    isDateEstimated: false,
    durationSec: 12,
    width: 1080,
    height: 1920,
    tagIds: [],
    cloudState: 'none',
    cloudFailureCode: null,
    shared: false,
    isSharedDirectly: false,
    sharedAt: null,
    moderationState: 'visible',
    ...overrides,
  };
}

export function buildSyncPage(overrides: Partial<Schemas['SyncPage']> = {}): Schemas['SyncPage'] {
  return {
    tags: [],
    clips: [],
    collections: [],
    tombstones: [],
    cursor: 0,
    hasMore: false,
    syncEpoch: 0,
    ...overrides,
  };
}
