import { applyReaction } from '../reactions';
import { buildSharedClip } from './support/socialFactories';

const likedClip = buildSharedClip({
  viewerReaction: 'like',
  reactionCounts: { like: 2, fire: 5, strong: 0, clap: 0 },
});

test('another reaction replaces the previous one', () => {
  expect(applyReaction(likedClip, 'fire')).toMatchObject({
    viewerReaction: 'fire',
    reactionCounts: { like: 1, fire: 6 },
  });
});

test('null removes the reaction', () => {
  expect(applyReaction(likedClip, null)).toMatchObject({
    viewerReaction: null,
    reactionCounts: { like: 1, fire: 5 },
  });
});

test('a reaction that the clip already includes is not counted twice', () => {
  expect(applyReaction(likedClip, 'like').reactionCounts.like).toBe(2);
});
