import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/components/connection/QueryPlaceholder';
import { FriendList } from '@/components/friends/FriendList';
import { Button } from '@/components/ui/Button';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useFriendships } from '@/src/hooks/feed/useFriendships';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { spacing } from '@/src/theme';
import type { RootScreenProps } from '@/src/types/navigation';

export function FriendsScreen({ navigation }: RootScreenProps<'Friends'>): ReactElement {
  const { t } = useTranslation('friends');
  const isOnline = useIsOnline();
  const friendships = useFriendships();
  const { refetch } = friendships;

  // The pairing screen can leave a request pending.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const header = (
    <>
      <NavigationHeader title={t('title')} onBack={navigation.goBack} />
      <ConnectionBanner query={friendships} />
    </>
  );
  return (
    <ScrollScreen header={header}>
      <View style={styles.buttons}>
        <Button
          label={t('bump.open')}
          icon="phone-portrait-outline"
          isDisabled={!isOnline}
          style={styles.button}
          onPress={() => navigation.navigate('Pairing', { method: 'bump' })}
        />
        <Button
          label={t('code.open')}
          icon="keypad"
          variant="secondary"
          isDisabled={!isOnline}
          style={styles.button}
          onPress={() => navigation.navigate('Pairing', { method: 'code' })}
        />
      </View>
      {friendships.data ? (
        <FriendList friendships={friendships.data} />
      ) : (
        <QueryPlaceholder query={friendships} skeleton={<ListSkeleton />} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
