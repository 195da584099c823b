import { useState, type ReactElement } from 'react';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { useModerationActions } from '@/components/moderation/useModerationActions';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { useBlockUser } from '@/src/hooks/moderation/useEndFriendship';
import type { ReportTarget } from '@/src/hooks/moderation/useSendReport';
import { getFeedItemContent, getOwner } from '@/src/services/social/feedItems';
import type { FeedItem } from '@/src/services/social/types';

interface FeedItemMenuProps {
  /** Null closes the menu. */
  item: FeedItem | null;
  onClose: () => void;
}

/** One instance serves a whole list, since a recycled card could change an open sheet's subject. */
export function FeedItemMenu({ item, onClose }: FeedItemMenuProps): ReactElement | null {
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const blockUser = useBlockUser();
  const owner = item && getOwner(getFeedItemContent(item));
  const clipId = item?.type === 'clip' ? item.clip.id : undefined;
  const createAction = useModerationActions(owner?.peerName ?? '');

  if (reportTarget)
    return <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />;
  if (!owner) return null;

  return (
    <ActionSheet
      isOpen
      title={owner.peerName}
      onClose={onClose}
      actions={[
        createAction(clipId ? 'reportClip' : 'reportUser', () =>
          setReportTarget({ ...owner, clipId }),
        ),
        createAction('block', () => blockUser.mutate(owner)),
      ]}
    />
  );
}
