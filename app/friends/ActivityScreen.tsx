import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationRow } from '@/components/activity/NotificationRow';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { useRefreshControl } from '@/components/feed/useRefreshControl';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useMarkNotificationsRead, useNotifications } from '@/src/hooks/activity/useNotifications';
import type { RootScreenProps } from '@/src/types/navigation';

export function ActivityScreen({ navigation }: RootScreenProps<'Activity'>): ReactElement {
  const { t } = useTranslation('feed');
  const notifications = useNotifications();
  const highlightedIds = useMarkNotificationsRead();
  const refreshControl = useRefreshControl();
  const header = <NavigationHeader title={t('activity.title')} onBack={navigation.goBack} />;

  if (!notifications.data?.length) {
    return (
      <ScrollScreen header={header}>
        {notifications.data ? (
          <EmptyState
            icon="notifications"
            title={t('activity.empty.title')}
            message={t('activity.empty.message')}
          >
            <Button
              label={t('activity.empty.action')}
              variant="secondary"
              onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
            />
          </EmptyState>
        ) : (
          <QueryPlaceholder query={notifications} skeleton={<ListSkeleton />} />
        )}
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header}>
      <ConnectionBanner query={notifications} />
      <FlashList
        data={notifications.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NotificationRow notification={item} isHighlighted={highlightedIds.includes(item.id)} />
        )}
        refreshControl={refreshControl}
        // A new row must appear at the top instead of above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
