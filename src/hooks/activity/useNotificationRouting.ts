import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { useAccountServices } from '@/src/hooks/useServices';
import { showToast } from '@/src/store/toastStore';
import type { RootStackParamList } from '@/src/types/navigation';

/** Returns the function that opens one of the user's own clips, also above an open Player. */
export function useOpenOwnClip(): (clipId: string) => void {
  const navigation = useNavigation();

  return useCallback(
    (clipId) => {
      const params: RootStackParamList['Player'] = { source: { kind: 'clips', clipIds: [clipId] } };
      navigation.dispatch(StackActions.push('Player', params));
    },
    [navigation],
  );
}

/** Shows the server's notices while the app is open. */
export function useNoticeBanner(): void {
  const { t } = useTranslation('feed');
  const { realtime } = useAccountServices();
  const navigation = useNavigation();

  useEffect(() => {
    const action = { label: t('activity.view'), onPress: () => navigation.navigate('Activity') };
    return realtime.subscribe('notice', ({ title, body }) =>
      showToast({ title, message: body, action }),
    );
  }, [navigation, realtime, t]);
}

/** Opens the clip of a tapped reaction notification, or the Library for the weekly reminder. */
export function useNotificationResponses(): void {
  const { notifications } = useAccountServices().device;
  const navigation = useNavigation();
  const openOwnClip = useOpenOwnClip();
  // Neither route exists during onboarding.
  const isOnboarded = useAccountProfile().displayName !== '';

  useEffect(() => {
    if (!isOnboarded) return;
    return notifications.subscribeToResponses((response) => {
      if (response.kind === 'reaction') openOwnClip(response.clipId);
      else navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
    });
  }, [isOnboarded, navigation, notifications, openOwnClip]);
}
