import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { LargeTitleHeader } from '@/components/ui/LargeTitleHeader';
import { useUnreadNotificationIds } from '@/src/hooks/activity/useNotifications';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationIds().length;

  return (
    <LargeTitleHeader
      title={t('home.title')}
      trailing={
        <>
          <IconButton
            icon="notifications-outline"
            variant="bordered"
            label={
              unreadCount > 0 ? t('activity.unreadLabel', { unreadCount }) : t('activity.title')
            }
            hasBadge={unreadCount > 0}
            onPress={() => navigation.navigate('Activity')}
          />
          <IconButton
            icon="people-outline"
            variant="bordered"
            label={t('home.friends')}
            onPress={() => navigation.navigate('Friends')}
          />
        </>
      }
    />
  );
}
