import type { ReactElement } from 'react';

import { UploadConsentHost } from '@/components/backup/UploadConsentHost';
import { SocialEventsHost } from '@/components/feed/SocialEventsHost';
import { ImportProgressHost } from '@/components/import/ImportProgressHost';
import { DatabaseRecoveryHost } from '@/components/sync/DatabaseRecoveryHost';

/** Overlays and listeners that outlive any one screen. */
export function AccountHosts(): ReactElement {
  return (
    <>
      <ImportProgressHost />
      <UploadConsentHost />
      <SocialEventsHost />
      <DatabaseRecoveryHost />
    </>
  );
}
