import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const POINTS_PER_STEP = 24;
const ACTIVATION_DISTANCE = 10;

function countSteps(distance) {
  return Math.trunc(distance / POINTS_PER_STEP);
}

/** Returns a horizontal pan gesture that calls `onStep(delta)` as it crosses each step. */
export function useStepperSwipe(onStep, testId) {
  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testId)
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onChange(({ translationX, changeX }) => {
          const delta = countSteps(translationX) - countSteps(translationX - changeX);
          if (delta !== 0) onStep(delta);
        }),
    [onStep, testId],
  );
}
