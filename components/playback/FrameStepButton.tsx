import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import type { Timeline } from '@/src/services/playback/playbackState';
import type { StepDirection } from '@/src/types/playback';

const REPEAT_INTERVAL_MS = 120;

interface FrameStepButtonProps extends Pick<IconButtonProps, 'variant'> {
  timeline: Timeline;
  direction: StepDirection;
  /** Called when a press or a hold starts stepping. */
  onStep?: () => void;
}

/** Steps one frame per press, and repeats while held. */
export function FrameStepButton({
  timeline,
  direction,
  onStep,
  ...buttonProps
}: FrameStepButtonProps): ReactElement {
  const { t } = useTranslation('player');
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => timeline.stepFrame(direction), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, timeline, direction]);

  function stepFrame(): void {
    onStep?.();
    playSelectionHaptic();
    timeline.stepFrame(direction);
  }

  function startRepeating(): void {
    stepFrame();
    setIsHeld(true);
  }

  return (
    <IconButton
      icon={direction === 1 ? 'play-skip-forward' : 'play-skip-back'}
      iconSize={18}
      label={t(direction === 1 ? 'controls.nextFrame' : 'controls.previousFrame')}
      onPress={stepFrame}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      {...buttonProps}
    />
  );
}
