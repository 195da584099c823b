import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createStyles } from '@/components/ui/createStyles';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { radii, sizes } from '@/src/theme';
import type { TimeRange } from '@/src/types/playback';
import { formatPreciseDuration } from '@/src/utils/formatDuration';
import { getRangeDuration } from '@/src/utils/playback';
import type { TrimBound } from '@/src/utils/trim';

export const HANDLE_WIDTH = 22;
const ACCESSIBILITY_STEP_SEC = 0.5;

interface TrimHandleProps {
  bound: TrimBound;
  range: TimeRange;
  durationSec: number;
  pointsPerSecond: number;
  onDraggingChange: (isDragging: boolean) => void;
  onMove: (timeSec: number) => void;
}

export function TrimHandle({
  bound,
  range,
  durationSec,
  pointsPerSecond,
  onDraggingChange,
  onMove,
}: TrimHandleProps): ReactElement {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const [dragStartSec, setDragStartSec] = useState<number | null>(null);
  const isStart = bound === 'startSec';
  const timeSec = range[bound];
  // The touch target extends into the selection, but never past its middle.
  const extension = Math.min(
    sizes.touchTarget - HANDLE_WIDTH,
    (getRangeDuration(range) * pointsPerSecond) / 2,
  );
  const left = timeSec * pointsPerSecond + (isStart ? 0 : HANDLE_WIDTH - extension);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => {
      setDragStartSec(timeSec);
      onDraggingChange(true);
      playSelectionHaptic();
    })
    .onUpdate(({ translationX }) =>
      onMove((dragStartSec ?? timeSec) + translationX / pointsPerSecond),
    )
    .onFinalize(() => {
      setDragStartSec(null);
      onDraggingChange(false);
    });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    onMove(timeSec + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_SEC);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS gives role="slider" no adjustable trait.
        accessibilityRole="adjustable"
        aria-label={t(isStart ? 'trim.startHandle' : 'trim.endHandle')}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationSec)}
        aria-valuenow={Math.round(timeSec)}
        aria-valuetext={formatPreciseDuration(timeSec)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.target, { left, width: HANDLE_WIDTH + extension }]}
      >
        <View
          style={[
            styles.handle,
            isStart ? styles.start : styles.end,
            dragStartSec !== null && styles.dragged,
          ]}
        >
          <Icon name={isStart ? 'chevron-back' : 'chevron-forward'} size={18} color="onAccent" />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { position: 'absolute', top: 0, bottom: 0 },
  handle: {
    flex: 1,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  start: { borderTopLeftRadius: radii.md, borderBottomLeftRadius: radii.md },
  end: { alignSelf: 'flex-end', borderTopRightRadius: radii.md, borderBottomRightRadius: radii.md },
  dragged: { backgroundColor: colors.text },
}));
