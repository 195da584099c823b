import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { usePreference } from '@/src/hooks/usePreference';

export function MuteButton(): ReactElement {
  const { t } = useTranslation('player');
  const [isMuted, setIsMuted] = usePreference('isMuted');

  return (
    <IconButton
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      label={t(isMuted ? 'controls.unmute' : 'controls.mute')}
      variant="overVideo"
      onPress={() => setIsMuted(!isMuted)}
    />
  );
}
