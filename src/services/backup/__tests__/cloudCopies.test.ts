import { NetworkError } from '@/src/api/errors';
import { removeCloudCopies } from '@/src/services/backup/cloudCopies';

import { createBackupFixture } from './support/backupFixture';

test('a removal marks the clips as local even if the pull after it fails', async () => {
  const { server, services, getClip } = await createBackupFixture();
  const clipId = server.addBackedUpClip({ shared: true });
  await services.sync.pullChanges();
  jest
    .spyOn(services.sync, 'pullChanges')
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new NetworkError('GET request failed'));

  await removeCloudCopies(services);

  expect(await getClip(clipId)).toMatchObject({ backupState: 'local', shared: false });
});
