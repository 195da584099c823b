import { partition, sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FriendRow } from '@/components/friends/FriendRow';
import { PendingRequest } from '@/components/friends/PendingRequest';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { ListSection } from '@/components/ui/ListSection';
import type { FriendshipListItem } from '@/src/services/social/types';
import { normalizeSearchText } from '@/src/utils/normalizeText';

export function FriendList({ friendships }: { friendships: FriendshipListItem[] }): ReactElement {
  const { t } = useTranslation('friends');
  const [friends, requests] = partition(
    sortBy(friendships, [({ peerName }) => normalizeSearchText(peerName)]),
    ({ status }) => status === 'active',
  );
  return (
    <>
      {requests.map((friendship) => (
        <PendingRequest key={friendship.id} friendship={friendship} />
      ))}
      {friends.length > 0 ? (
        <ListSection title={t('list.friendCount', { count: friends.length })}>
          {friends.map((friendship) => (
            <FriendRow key={friendship.id} friendship={friendship} />
          ))}
        </ListSection>
      ) : (
        <EmptyState icon="people" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      )}
      <Footnote icon="lock-closed" text={t('list.privacy')} />
    </>
  );
}
