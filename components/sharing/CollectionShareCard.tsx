import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionShareProgress } from '@/components/sharing/CollectionShareProgress';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Switch } from '@/components/ui/Switch';
import { TextButton } from '@/components/ui/TextButton';
import { useFriendCount } from '@/src/hooks/feed/useFriendships';
import { useCollectionSharing } from '@/src/hooks/sharing/useCollectionSharing';
import { selectCurrentUpload } from '@/src/services/sharing/sharingRules';
import type { Collection } from '@/src/types/library';

export function CollectionShareCard({ collection }: { collection: Collection }): ReactElement {
  const { t } = useTranslation('sharing');
  const friendCount = useFriendCount();
  const sharing = useCollectionSharing(collection);
  const { disabledReason, pendingClips, privateClipCount, shareClips } = sharing;
  const isDisabled = disabledReason !== null || sharing.isPending;
  const sharedClipCount = collection.clipIds.length - privateClipCount;
  const currentClip = selectCurrentUpload(pendingClips);

  function getAudienceText(): string {
    if (!collection.shared) return t('collection.private');
    if (pendingClips.length === sharedClipCount) return t('collection.notWatchable');
    return friendCount === undefined
      ? t('status.shared')
      : t('collection.audience', { count: friendCount });
  }

  return (
    <ListSection>
      <ListRow
        icon="people"
        title={t('collection.title')}
        subtitle={disabledReason ?? getAudienceText()}
        trailing={
          <Switch
            label={t('collection.title')}
            value={collection.shared}
            isDisabled={isDisabled}
            onValueChange={collection.shared ? sharing.stopSharing : shareClips}
          />
        }
      />
      {collection.shared && currentClip && (
        <CollectionShareProgress
          currentClip={currentClip}
          pendingClips={pendingClips}
          sharedClipCount={sharedClipCount}
        />
      )}
      {collection.shared && privateClipCount > 0 && (
        <ListRow
          icon="lock-closed"
          tone="neutral"
          title={t('collection.privateClips', { count: privateClipCount })}
          subtitle={t('collection.hiddenFromFriends')}
          trailing={
            sharing.shareableClipCount > 0 && (
              <TextButton label={t('share')} isDisabled={isDisabled} onPress={shareClips} />
            )
          }
        />
      )}
    </ListSection>
  );
}
