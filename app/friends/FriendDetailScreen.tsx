import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { FriendFeed } from '@/components/feed/FriendFeed';
import { FriendMenu } from '@/components/moderation/FriendMenu';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useFriendships } from '@/src/hooks/feed/useFriendships';
import type { RootScreenProps } from '@/src/types/navigation';

export function FriendDetailScreen({
  navigation,
  route,
}: RootScreenProps<'FriendDetail'>): ReactElement {
  const { t } = useTranslation('feed');
  const friendships = useFriendships();
  const friendship = friendships.data?.find(
    ({ peerId, status }) => peerId === route.params.userId && status === 'active',
  );
  const goBack = (): void => navigation.goBack();
  const header = (
    <NavigationHeader
      onBack={goBack}
      trailing={friendship && <FriendMenu friendship={friendship} onFriendshipEnded={goBack} />}
    />
  );

  if (friendship) {
    return (
      <Screen header={header}>
        <FriendFeed friendship={friendship} />
      </Screen>
    );
  }

  return (
    <ScrollScreen header={header}>
      {friendships.data ? (
        <NotFoundState
          icon="person-remove"

          title={t('friend.notFound.title')}
          message={t('friend.notFound.message')}
          onGoBack={goBack}
        />
      ) : (
        <QueryPlaceholder query={friendships} skeleton={<ListSkeleton />} />
      )}
    </ScrollScreen>
  );
}
