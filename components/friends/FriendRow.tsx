import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FriendMenu } from '@/components/moderation/FriendMenu';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import type { FriendshipListItem } from '@/src/services/social/types';
import { formatMonth, formatRelativeTime } from '@/src/utils/formatDate';

export function FriendRow({ friendship }: { friendship: FriendshipListItem }): ReactElement {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const { peerId, peerName, latestClip, createdAt } = friendship;
  const subtitle = latestClip
    ? t(latestClip.isPR ? 'list.latestRecord' : 'list.latestClip', {
        exercise: latestClip.tags[0]?.name ?? t('list.untagged'),
        time: formatRelativeTime(latestClip.sharedAt),
      })
    : t('list.friendsSince', { month: formatMonth(createdAt) });
  return (
    <ListRow
      leading={<Avatar name={peerName} />}
      title={peerName}
      subtitle={subtitle}
      trailing={<FriendMenu friendship={friendship} />}
      onPress={() => navigation.navigate('FriendDetail', { userId: peerId })}
    />
  );
}
