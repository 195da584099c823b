import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useCountdown } from '@/src/hooks/pairing/useCountdown';
import { useConfirmPairing } from '@/src/hooks/pairing/usePairingRequests';
import type { FriendshipListItem } from '@/src/services/social/types';
import { formatDuration } from '@/src/utils/formatDuration';

/** Renders nothing once the request has expired. A user has at most one unexpired request. */
export function PendingRequest({
  friendship,
}: {
  friendship: FriendshipListItem;
}): ReactElement | null {
  const { t } = useTranslation('friends');
  const { id, peerName, isConfirmed, expiresAt, createdAt } = friendship;
  const remainingSec = useCountdown(expiresAt ?? createdAt);
  const confirmPairing = useConfirmPairing(id);
  if (remainingSec === 0) return null;
  return (
    <ListSection title={t('list.pending')} tone="accent">
      <ListRow
        leading={<Avatar name={peerName} />}
        title={peerName}
        subtitle={t('expiresIn', { time: formatDuration(remainingSec) })}
        trailing={
          <Button
            label={t(isConfirmed ? 'confirmed' : 'confirm')}
            size="pill"
            isDisabled={isConfirmed}
            isLoading={confirmPairing.isPending}
            onPress={() => confirmPairing.mutate()}
          />
        }
      />
    </ListSection>
  );
}
