import {
  computeFingerprint,
  createUniqueFingerprint,
  getBaseFingerprint,
} from '@/src/utils/fingerprint';

const video = {
  recordedAtMs: 1_773_550_020_000,
  sizeBytes: 5_000_000,
  durationSec: 14.2,
  width: 1080,
  height: 1920,
};

describe('computeFingerprint', () => {
  it('combines the recording time, duration and dimensions', () => {
    expect(computeFingerprint(video)).toBe('t1773550020-d14-1080x1920');
  });

  it('uses the byte size when there is no recording time', () => {
    expect(computeFingerprint({ ...video, recordedAtMs: null })).toBe('b5000000-d14-1080x1920');
  });

  it('ignores whether the platform applied the rotation', () => {
    expect(computeFingerprint({ ...video, width: 1920, height: 1080 })).toBe(
      't1773550020-d14-1080x1920',
    );
  });

  it('ignores sub-second differences between platforms', () => {
    expect(
      computeFingerprint({ ...video, recordedAtMs: 1_773_550_020_731, durationSec: 14.233 }),
    ).toBe('t1773550020-d14-1080x1920');
  });
});

describe('createUniqueFingerprint', () => {
  it('keeps an unused fingerprint', () => {
    expect(createUniqueFingerprint('t1-d1-1x1', [])).toBe('t1-d1-1x1');
  });

  it('appends the first unused ordinal', () => {
    expect(createUniqueFingerprint('t1-d1-1x1', ['t1-d1-1x1', 't1-d1-1x1_2'])).toBe('t1-d1-1x1_3');
  });
});

describe('getBaseFingerprint', () => {
  it.each(['t1-d1-1x1', 't1-d1-1x1_3'])('reduces %s to its metadata', (fingerprint) => {
    expect(getBaseFingerprint(fingerprint)).toBe('t1-d1-1x1');
  });
});
