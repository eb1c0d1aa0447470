import { memo, useCallback } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStepperSwipe } from '../hooks/useStepperSwipe';
import StepperControl from './StepperControl';

/**
 * The value reaches StepperControl through CoefficientContext, because GestureDetector reconfigures
 * its native handler each time it renders.
 */
function CoefficientStepper({ species, speciesIndex, onStep, onOpenGrid }) {
  const stepValue = useCallback((delta) => onStep(speciesIndex, delta), [onStep, speciesIndex]);
  const swipeGesture = useStepperSwipe(stepValue, `coefficient-swipe-${speciesIndex}`);

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View>
        <StepperControl
          species={species}
          speciesIndex={speciesIndex}
          onStep={stepValue}
          onOpenGrid={() => onOpenGrid(speciesIndex)}
        />
      </View>
    </GestureDetector>
  );
}

export default memo(CoefficientStepper);
