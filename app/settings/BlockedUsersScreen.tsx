import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { Schemas } from '@/src/api/types';
import { useBlocks, useUnblockUser } from '@/src/hooks/moderation/useBlocks';
import { requestConfirmation } from '@/src/store/dialogStore';
import type { RootScreenProps } from '@/src/types/navigation';
import { formatRelativeTime } from '@/src/utils/formatDate';

function BlockedUserRow({ block }: { block: Schemas['Block'] }): ReactElement {
  const { t } = useTranslation('friends');
  const unblockUser = useUnblockUser();
  const name = block.userName;

  async function confirmUnblock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('blocks.confirmTitle', { name }),
      message: t('blocks.confirmMessage'),
      icon: 'lock-open',
      confirmLabel: t('blocks.unblock'),
    });
    if (isConfirmed) unblockUser.mutate(block.userId);
  }

  return (
    <ListRow
      leading={<Avatar name={name} tone="neutral" />}
      title={name}
      subtitle={t('blocks.blockedAt', { time: formatRelativeTime(block.createdAt) })}
      trailing={
        <Button
          label={t('blocks.unblock')}
          aria-label={t('blocks.unblockName', { name })}
          variant="secondary"
          size="pill"
          isLoading={unblockUser.isPending}
          onPress={confirmUnblock}
        />
      }
    />
  );
}

export function BlockedUsersScreen({ navigation }: RootScreenProps<'BlockedUsers'>): ReactElement {
  const { t } = useTranslation('friends');
  const query = useBlocks();
  const blocks = query.data;
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('blocks.title')} onBack={navigation.goBack} />}
    >
      {!blocks && <QueryPlaceholder query={query} skeleton={<ListSkeleton rowCount={2} />} />}
      {blocks?.length === 0 && (
        <EmptyState
          icon="ban"
          tone="neutral"
          title={t('blocks.emptyTitle')}
          message={t('blocks.emptyMessage')}
        />
      )}
      {blocks && blocks.length > 0 && (
        <ListSection footnote={t('blocks.footnote')}>
          {blocks.map((block) => (
            <BlockedUserRow key={block.userId} block={block} />
          ))}
        </ListSection>
      )}
    </ScrollScreen>
  );
}
