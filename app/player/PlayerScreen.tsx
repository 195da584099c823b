import type { ReactElement } from 'react';

import { PlayerPlaceholder } from '@/components/playback/PlayerPlaceholder';
import { LibraryPlayer } from '@/components/player/LibraryPlayer';
import { ErrorState } from '@/components/ui/ErrorState';
import { usePlaylist } from '@/src/hooks/player/usePlaylist';
import type { RootScreenProps } from '@/src/types/navigation';

export function PlayerScreen({ navigation, route }: RootScreenProps<'Player'>): ReactElement {
  const { source, initialClipId } = route.params;
  const { data: playlist, isError, refetch } = usePlaylist(source);

  if (!playlist) {
    return (
      <PlayerPlaceholder onClose={navigation.goBack}>
        {isError ? <ErrorState onRetry={refetch} /> : null}
      </PlayerPlaceholder>
    );
  }
  return (
    <LibraryPlayer playlist={playlist} initialClipId={initialClipId} onClose={navigation.goBack} />
  );
}
