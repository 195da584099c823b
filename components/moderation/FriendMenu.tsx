import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { useModerationActions } from '@/components/moderation/useModerationActions';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { MoreButton } from '@/components/ui/MoreButton';
import { useBlockUser, useRemoveFriend } from '@/src/hooks/moderation/useEndFriendship';
import type { FriendshipListItem } from '@/src/services/social/types';

interface FriendMenuProps {
  friendship: FriendshipListItem;
  /** Called after the user removes or blocks the friend. */
  onFriendshipEnded?: () => void;
}

/** A "more" button with its menu: report, remove and block. */
export function FriendMenu({ friendship, onFriendshipEnded }: FriendMenuProps): ReactElement {
  const { t } = useTranslation('feed');
  const [openSheetName, setOpenSheetName] = useState<'menu' | 'report' | null>(null);
  const removeFriend = useRemoveFriend(onFriendshipEnded);
  const blockUser = useBlockUser(onFriendshipEnded);
  const name = friendship.peerName;
  const createAction = useModerationActions(name);
  const closeSheet = (): void => setOpenSheetName(null);

  return (
    <>
      <MoreButton label={t('menu.friend', { name })} onPress={() => setOpenSheetName('menu')} />
      <ActionSheet
        title={name}
        isOpen={openSheetName === 'menu'}
        onClose={closeSheet}
        actions={[
          createAction('reportUser', () => setOpenSheetName('report')),
          createAction('remove', () => removeFriend.mutate(friendship)),
          createAction('block', () => blockUser.mutate(friendship)),
        ]}
      />
      {openSheetName === 'report' && <ReportSheet target={friendship} onClose={closeSheet} />}
    </>
  );
}
