import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { StepDirection } from '@/src/types/playback';

const ACTIVATION_DISTANCE = 10;
/** A release turns the page if the drag, continued at its velocity for this long, passes the threshold. */
const PROJECTION_SEC = 0.2;
const PAGE_TURN_THRESHOLD = 0.18;
const OVERSCROLL_FACTOR = 0.2;
const PAGE_SPRING = { stiffness: 420, damping: 40, mass: 1, overshootClamping: true };

interface PagerGestureOptions {
  pageNumber: number;
  pageHeight: number;
  hasPrevious: boolean;
  hasNext: boolean;
  onTurnPage: (direction: StepDirection) => void;
}

interface PagerGesture {
  gesture: PanGesture;
  /** In pages. It equals `pageNumber` at rest. */
  position: SharedValue<number>;
}

/**
 * Vertical paging on the UI thread. A paging scroll view does not serve: 20,000 screen heights
 * exceed the 32-bit float precision of native layout.
 */
export function usePagerGesture(options: PagerGestureOptions): PagerGesture {
  const { pageNumber, pageHeight, hasPrevious, hasNext, onTurnPage } = options;
  const position = useSharedValue(pageNumber);
  const targetPage = useSharedValue(pageNumber);
  const dragStartPosition = useSharedValue(pageNumber);
  const minimumPage = hasPrevious ? pageNumber - 1 : pageNumber;
  const maximumPage = hasNext ? pageNumber + 1 : pageNumber;

  // Animates the page turns that no gesture started: automatic advance and accessibility actions.
  useEffect(() => {
    if (targetPage.get() === pageNumber) return;
    targetPage.set(pageNumber);
    position.set(withSpring(pageNumber, PAGE_SPRING));
  }, [pageNumber, position, targetPage]);

  const gesture = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => dragStartPosition.set(position.get()))
    .onUpdate(({ translationY }) => {
      const draggedPosition = dragStartPosition.get() - translationY / pageHeight;
      const boundedPosition = clamp(draggedPosition, minimumPage, maximumPage);
      position.set(boundedPosition + (draggedPosition - boundedPosition) * OVERSCROLL_FACTOR);
    })
    .onEnd(({ translationY, velocityY }) => {
      const velocity = -velocityY / pageHeight;
      const projectedDistance = -translationY / pageHeight + velocity * PROJECTION_SEC;
      const pageOffset =
        Math.abs(projectedDistance) > PAGE_TURN_THRESHOLD ? Math.sign(projectedDistance) : 0;
      const nextPage = clamp(pageNumber + pageOffset, minimumPage, maximumPage);
      targetPage.set(nextPage);
      position.set(
        withSpring(nextPage, { ...PAGE_SPRING, velocity: nextPage === pageNumber ? 0 : velocity }),
      );
      if (nextPage !== pageNumber) scheduleOnRN(onTurnPage, nextPage > pageNumber ? 1 : -1);
    });

  return { gesture, position };
}
