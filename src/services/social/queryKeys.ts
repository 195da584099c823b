/** Each key is a prefix of the keys nested in it, so one filter selects a whole group. */
export const socialKeys = {
  all: ['social'],
  /** Every query that holds friends' clips or collections. */
  content: ['social', 'content'],
  feeds: ['social', 'content', 'feed'],
  stories: ['social', 'content', 'stories'],
  collections: ['social', 'content', 'collection'],
  friendships: ['social', 'friendships'],
  blocks: ['social', 'blocks'],
  notifications: ['social', 'notifications'],
  reactions: ['social', 'reactions'],
} as const;
