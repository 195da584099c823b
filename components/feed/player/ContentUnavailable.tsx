import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerPlaceholder } from '@/components/playback/PlayerPlaceholder';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function ContentUnavailable({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('feed');

  return (
    <PlayerPlaceholder onClose={onClose}>
      <EmptyState
        icon="eye-off"
        tone="neutral"
        title={t('player.unavailable.title')}
        message={t('player.unavailable.message')}
      >
        <Button label={t('goBack')} variant="secondary" onPress={onClose} />
      </EmptyState>
    </PlayerPlaceholder>
  );
}
