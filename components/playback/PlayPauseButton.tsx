import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';

interface PlayPauseButtonProps extends Omit<IconButtonProps, 'icon' | 'label'> {
  isPlaying: boolean;
}

export function PlayPauseButton({ isPlaying, ...buttonProps }: PlayPauseButtonProps): ReactElement {
  const { t } = useTranslation('player');
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'controls.pause' : 'controls.play')}
      {...buttonProps}
    />
  );
}
