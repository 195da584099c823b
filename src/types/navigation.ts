import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Collection } from '@/src/types/library';
import type { SearchFilters } from '@/src/types/search';

/** Selects the user's own clips that the Player pages through. */
export type PlayerSource =
  | { kind: 'session'; sessionDate: string }
  | { kind: 'search'; filters: SearchFilters }
  | { kind: 'collection'; collectionId: string }
  | { kind: 'clips'; clipIds: string[] };

/** Selects the friends' clips that the shared Player pages through. */
export type SharedPlayerSource =
  | { kind: 'stories'; userId: string }
  | { kind: 'feed'; userId?: string }
  | { kind: 'collection'; collectionId: string };

/** Receives the clips that the user picks: a collection yet to be created, or an existing one. */
export type CollectionTarget = Pick<Collection, 'name' | 'kind'> | Collection;

export type TabParamList = {
  Home: undefined;
  Library: { sessionDate?: string } | undefined;
  Search: { tagId?: string } | undefined;
  Collections: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  PasswordReset: { email?: string } | undefined;
  Onboarding: undefined;
  Reauthentication: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Player: { source: PlayerSource; initialClipId?: string };
  SharedPlayer: { source: SharedPlayerSource; initialClipId?: string };
  Trim: { clipId: string };
  Comparison: { clipId: string; referenceClipId?: string };
  PhotoLibrary: undefined;
  BatchTagging: { clipIds: string[] };
  CollectionDetail: { collectionId: string };
  CollectionClipPicker: { target: CollectionTarget };
  ExerciseDetail: { tagId: string };
  Friends: undefined;
  FriendDetail: { userId: string };
  Pairing: { method: 'bump' | 'code' };
  Activity: undefined;
  Profile: undefined;
  Reminder: undefined;
  ExerciseTags: undefined;
  Backup: undefined;
  BlockedUsers: undefined;
  Privacy: undefined;
  EmailVerification: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
