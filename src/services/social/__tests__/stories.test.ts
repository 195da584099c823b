import { computeStorySegments, omitExpiredStories } from '../stories';
import { buildSharedClip, buildStory } from './support/socialFactories';

test.each([
  ['2026-03-15T17:59:59Z', 1],
  ['2026-03-15T18:00:00Z', 0],
])('a clip shared at 18:00 the day before %s gives %i stories', (now, expectedCount) => {
  const story = buildStory(buildSharedClip({ sharedAt: '2026-03-14T18:00:00Z' }));

  expect(omitExpiredStories([story], new Date(now))).toHaveLength(expectedCount);
});

test('segments count only the clips of the active owner', () => {
  const activeClip = buildSharedClip({ id: 'clip-3' });
  const clips = [
    buildSharedClip({ ownerId: 'jonas' }),
    buildSharedClip({ id: 'clip-2' }),
    activeClip,
  ];

  expect(computeStorySegments(clips, activeClip)).toEqual({ clipCount: 2, activeIndex: 1 });
});
