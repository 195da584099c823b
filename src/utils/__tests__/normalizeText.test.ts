import { computeNameKey, countCodePoints, normalizeSearchText } from '@/src/utils/normalizeText';

describe('computeNameKey', () => {
  it.each(['Pause Squat', '  pause   SQUAT ', 'Pause\u00a0Squat', 'Ｐause Squat'])(
    'maps "%s" to "pause squat"',
    (name) => {
      expect(computeNameKey(name)).toBe('pause squat');
    },
  );

  it('composes accents instead of removing them', () => {
    expect(computeNameKey('De\u0301veloppe\u0301')).toBe('développé');
  });
});

describe('normalizeSearchText', () => {
  it.each([
    ['Développé', 'developpe'],
    ['DEVELOPPE', 'developpe'],
    ['Markløft', 'markloft'],
    ['Reißen', 'reissen'],
    ['Farmer’s walk', "farmer's walk"],
    ['90% of 1_RM', '90% of 1_rm'],
  ])('maps "%s" to "%s"', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('PR 🔥')).toBe(4);
  });
});
