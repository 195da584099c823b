import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerPlaceholder } from '@/components/playback/PlayerPlaceholder';
import { NotFoundState } from '@/components/ui/NotFoundState';

export function ContentUnavailable({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('feed');

  return (
    <PlayerPlaceholder onClose={onClose}>
      <NotFoundState
        icon="eye-off"

        title={t('player.unavailable.title')}
        message={t('player.unavailable.message')}
        onGoBack={onClose}
      />
    </PlayerPlaceholder>
  );
}
