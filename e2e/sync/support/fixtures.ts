import { test as base } from '@playwright/test';

import { SyncClient, syncInOrder } from './SyncClient';
import { createUser, type TestUser } from '../../support/users';

interface Fixtures {
  backupEnabled: boolean;
  user: TestUser;
  firstClient: SyncClient;
  secondClient: SyncClient;
  /** A clip that was imported on the first client, and that both clients have. */
  clipId: string;
}

export const test = base.extend<Fixtures>({
  backupEnabled: [true, { option: true }],
  user: async ({ backupEnabled }, provide) => provide(await createUser({ backupEnabled })),
  firstClient: async ({ user }, provide) => provide(await SyncClient.create(user)),
  secondClient: async ({ user }, provide) => provide(await SyncClient.create(user)),
  clipId: async ({ firstClient, secondClient }, provide) => {
    const clipId = await firstClient.importClip({ thumbnailPath: 'thumbnails/clip.jpg' });
    await firstClient.sync.publishClips([clipId]);
    await syncInOrder(firstClient, secondClient);
    await provide(clipId);
  },
});

export { expect } from '@playwright/test';
