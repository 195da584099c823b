import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OnboardingScreen } from '@/app/auth/OnboardingScreen';
import { PasswordResetScreen } from '@/app/auth/PasswordResetScreen';
import { ReauthenticationScreen } from '@/app/auth/ReauthenticationScreen';
import { CollectionClipPickerScreen } from '@/app/collections/CollectionClipPickerScreen';
import { CollectionDetailScreen } from '@/app/collections/CollectionDetailScreen';
import { ActivityScreen } from '@/app/friends/ActivityScreen';
import { FriendDetailScreen } from '@/app/friends/FriendDetailScreen';
import { FriendsScreen } from '@/app/friends/FriendsScreen';
import { PairingScreen } from '@/app/friends/PairingScreen';
import { BatchTaggingScreen } from '@/app/library/BatchTaggingScreen';
import { ExerciseDetailScreen } from '@/app/library/ExerciseDetailScreen';
import { PhotoLibraryScreen } from '@/app/library/PhotoLibraryScreen';
import { RootStack } from '@/app/navigation/RootStack';
import { TabNavigator } from '@/app/navigation/TabNavigator';
import { ComparisonScreen } from '@/app/player/ComparisonScreen';
import { PlayerScreen } from '@/app/player/PlayerScreen';
import { SharedPlayerScreen } from '@/app/player/SharedPlayerScreen';
import { TrimScreen } from '@/app/player/TrimScreen';
import { BackupScreen } from '@/app/settings/BackupScreen';
import { BlockedUsersScreen } from '@/app/settings/BlockedUsersScreen';
import { DeleteAccountScreen } from '@/app/settings/DeleteAccountScreen';
import { EmailVerificationScreen } from '@/app/settings/EmailVerificationScreen';
import { ExerciseTagsScreen } from '@/app/settings/ExerciseTagsScreen';
import { PrivacyScreen } from '@/app/settings/PrivacyScreen';
import { ProfileScreen } from '@/app/settings/ProfileScreen';
import { ReminderScreen } from '@/app/settings/ReminderScreen';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';

// These are not native modals, which on iOS would cover the sheets, dialogs and toasts.
const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animationDuration: 250,
  gestureEnabled: false,
};

export function AccountNavigator(): ReactElement {
  const isOnboarded = useAccountProfile().displayName !== '';
  // The system reduces the motion of its own transitions only.
  const animation = useReducedMotion() ? 'fade' : 'slide_from_bottom';
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          <RootStack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
          <RootStack.Screen name="CollectionDetail" component={CollectionDetailScreen} />
          <RootStack.Screen name="Friends" component={FriendsScreen} />
          <RootStack.Screen name="FriendDetail" component={FriendDetailScreen} />
          <RootStack.Screen name="Activity" component={ActivityScreen} />
          <RootStack.Screen name="Profile" component={ProfileScreen} />
          <RootStack.Screen name="Reminder" component={ReminderScreen} />
          <RootStack.Screen name="ExerciseTags" component={ExerciseTagsScreen} />
          <RootStack.Screen name="Backup" component={BackupScreen} />
          <RootStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <RootStack.Screen name="Privacy" component={PrivacyScreen} />
          <RootStack.Screen name="EmailVerification" component={EmailVerificationScreen} />
          <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <RootStack.Screen name="PasswordReset" component={PasswordResetScreen} />
          <RootStack.Group screenOptions={{ ...FULL_SCREEN_OPTIONS, animation }}>
            <RootStack.Screen name="Player" component={PlayerScreen} />
            <RootStack.Screen name="SharedPlayer" component={SharedPlayerScreen} />
            <RootStack.Screen name="Trim" component={TrimScreen} />
            <RootStack.Screen name="Comparison" component={ComparisonScreen} />
            <RootStack.Screen name="PhotoLibrary" component={PhotoLibraryScreen} />
            <RootStack.Screen name="BatchTagging" component={BatchTaggingScreen} />
            <RootStack.Screen name="CollectionClipPicker" component={CollectionClipPickerScreen} />
            <RootStack.Screen name="Pairing" component={PairingScreen} />
            <RootStack.Screen name="Reauthentication" component={ReauthenticationScreen} />
          </RootStack.Group>
        </>
      ) : (
        <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </RootStack.Navigator>
  );
}
