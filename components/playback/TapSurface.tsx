import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDebouncedCallback } from 'use-debounce';

import { LIKE_DURATION_MS, LikeAnimation } from '@/components/playback/LikeAnimation';
import { PauseIndicator } from '@/components/playback/PauseIndicator';
import { playImpactHaptic } from '@/components/ui/haptics';
import type { StepDirection } from '@/src/types/playback';

const DOUBLE_TAP_DELAY_MS = 250;
const MAX_TAP_DISTANCE = 24;

interface TapSurfaceProps {
  isPaused: boolean;
  onTogglePause: () => void;
  onLike?: () => void;
  onTurnPage: (direction: StepDirection) => void;
  children: ReactNode;
}

/** Tap to pause and double tap to like, with an accessibility action for each gesture of the pager. */
export function TapSurface({
  isPaused,
  onTogglePause,
  onLike,
  onTurnPage,
  children,
}: TapSurfaceProps): ReactElement {
  const { t } = useTranslation('player');
  const window = useWindowDimensions();
  const [heart, setHeart] = useState<{ id: number; x: number; y: number } | null>(null);
  const scheduleHeartRemoval = useDebouncedCallback(() => setHeart(null), LIKE_DURATION_MS);

  function likeAt(x: number, y: number): void {
    if (!onLike) return;
    setHeart({ id: (heart?.id ?? 0) + 1, x, y });
    scheduleHeartRemoval();
    playImpactHaptic();
    onLike();
  }

  function handleSingleTap(): void {
    // A tap while the heart is showing is the tail of a burst of likes, not a pause.
    if (!heart) onTogglePause();
  }

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'activate') onTogglePause();
    if (actionName === 'like') likeAt(window.width / 2, window.height / 2);
    if (actionName === 'nextClip') onTurnPage(1);
    if (actionName === 'previousClip') onTurnPage(-1);
  }

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .onStart(({ x, y }) => likeAt(x, y));
  const singleTap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(handleSingleTap);

  return (
    <GestureDetector gesture={Gesture.Exclusive(doubleTap, singleTap)}>
      <View
        accessible
        role="button"
        aria-label={t(isPaused ? 'video.paused' : 'video.playing')}
        accessibilityActions={[
          { name: 'activate', label: t(isPaused ? 'controls.play' : 'controls.pause') },
          ...(onLike ? [{ name: 'like', label: t('video.like') }] : []),
          { name: 'nextClip', label: t('video.nextClip') },
          { name: 'previousClip', label: t('video.previousClip') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        style={StyleSheet.absoluteFill}
      >
        {children}
        {isPaused && <PauseIndicator />}
        {heart && <LikeAnimation key={heart.id} x={heart.x} y={heart.y} />}
      </View>
    </GestureDetector>
  );
}
