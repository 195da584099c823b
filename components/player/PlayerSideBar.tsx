import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SideBarButton } from '@/components/playback/SideBarButton';
import type { PlayerSheetName } from '@/components/player/PlayerSheets';
import { ShareClipButton } from '@/components/sharing/ShareClipButton';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { useClipFlags } from '@/src/hooks/player/useClipFlags';
import type { Clip } from '@/src/types/library';

interface PlayerSideBarProps {
  clip: Clip;
  onOpenSheet: (name: PlayerSheetName) => void;
}

export function PlayerSideBar({ clip, onOpenSheet }: PlayerSideBarProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { toggleFavorite, togglePersonalRecord } = useClipFlags();

  function handleFavoritePress(): void {
    playSelectionHaptic();
    toggleFavorite(clip);
  }

  return (
    <>
      <SideBarButton
        label={t('sideBar.favorite')}
        icon={clip.isFavorite ? 'star' : 'star-outline'}
        iconColor={clip.isFavorite ? 'gold' : 'onVideo'}
        isChecked={clip.isFavorite}
        onPress={handleFavoritePress}
      />
      <SideBarButton
        label={t('sideBar.personalRecord')}
        icon={clip.isPR ? 'trophy' : 'trophy-outline'}
        iconColor={clip.isPR ? 'gold' : 'onVideo'}
        isChecked={clip.isPR}
        onPress={() => togglePersonalRecord(clip)}
      />
      <SideBarButton
        label={t('sideBar.tags')}
        icon="pricetag-outline"
        onPress={() => onOpenSheet('details')}
      />
      <SideBarButton
        label={t('sideBar.collect')}
        icon="albums-outline"
        onPress={() => onOpenSheet('collections')}
      />
      <ShareClipButton clip={clip} />
      <SideBarButton
        label={t('common:more')}
        icon="ellipsis-horizontal"
        onPress={() => onOpenSheet('menu')}
      />
    </>
  );
}
