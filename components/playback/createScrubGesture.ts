import { Gesture, type PanGesture } from 'react-native-gesture-handler';

interface ScrubCallbacks {
  onScrubbingChange: (isScrubbing: boolean) => void;
  /** Receives the distance from the view's left edge, at the touch and at each movement. */
  onMove: (x: number) => void;
}

/** Activates on the first movement, which cancels the pager's vertical pan. */
export function createScrubGesture({ onScrubbingChange, onMove }: ScrubCallbacks): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ x }) => {
      onScrubbingChange(true);
      onMove(x);
    })
    .onUpdate(({ x }) => onMove(x))
    .onFinalize(() => onScrubbingChange(false));
}
