import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

const POINTS_PER_STEP = 16;
const ACTIVATION_DISTANCE = 10;

/**
 * A horizontal swipe that reports its signed step count since the swipe began, with the `value`
 * at that moment. A vertical drag fails the gesture, which leaves scrolling to the parent.
 */
export function useStepGesture(
  value: string,
  onStep: (startValue: string, stepCount: number) => void,
): PanGesture {
  const startValue = useSharedValue(value);
  const lastStepCount = useSharedValue(0);
  return Gesture.Pan()
    .withTestId('step-gesture')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => {
      startValue.set(value);
      lastStepCount.set(0);
    })
    .onUpdate(({ translationX }) => {
      const stepCount = Math.trunc(translationX / POINTS_PER_STEP);
      if (stepCount === lastStepCount.get()) return;
      lastStepCount.set(stepCount);
      onStep(startValue.get(), stepCount);
    });
}
