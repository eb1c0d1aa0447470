import Minus from 'lucide-static/icons/minus.svg';
import Plus from 'lucide-static/icons/plus.svg';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { describeSpecies } from '../../../content/spokenNotation';
import IconButton from '../../../shared/components/IconButton';
import Typography from '../../../shared/components/Typography';
import { MAX_COEFFICIENT, MIN_COEFFICIENT } from '../../../shared/lib/equation';
import { LEFT_TO_RIGHT } from '../../../shared/styles/layout';
import { useChangeHaptic } from '../hooks/useChangeHaptic';
import { useStepperSwipe } from '../hooks/useStepperSwipe';

const StepButton = memo(function StepButton({ delta, onStep, labelKey, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <IconButton {...buttonProps} size={20} label={t(labelKey)} onPress={() => onStep(delta)} />
  );
});

function CoefficientStepper({ species, speciesIndex, value, onStep, onOpenGrid }) {
  const { t } = useTranslation();
  const stepValue = useCallback((delta) => onStep(speciesIndex, delta), [onStep, speciesIndex]);
  const swipeGesture = useStepperSwipe(stepValue, `coefficient-swipe-${speciesIndex}`);
  useChangeHaptic(value);

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'increment') stepValue(1);
    if (actionName === 'decrement') stepValue(-1);
    if (actionName === 'activate') onOpenGrid(speciesIndex);
  }

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('speech.coefficient', { formula: describeSpecies(t, species) })}
        aria-valuemin={MIN_COEFFICIENT}
        aria-valuemax={MAX_COEFFICIENT}
        aria-valuenow={value}
        // Without a text value, screen readers announce a percentage.
        aria-valuetext={String(value)}
        accessibilityActions={[
          { name: 'increment', label: t('reaction.increase') },
          { name: 'decrement', label: t('reaction.decrease') },
          { name: 'activate', label: t('reaction.chooseCoefficient') },
        ]}
        onAccessibilityTap={() => onOpenGrid(speciesIndex)}
        onAccessibilityAction={handleAccessibilityAction}
        className="flex-row flex-wrap-reverse items-center gap-x-3.5"
        style={LEFT_TO_RIGHT}
      >
        <View className="flex-row items-center rounded-button bg-surface-muted p-0.5">
          <StepButton
            source={Minus}
            labelKey="reaction.decrease"
            delta={-1}
            onStep={stepValue}
            isDisabled={value === MIN_COEFFICIENT}
            testID={`coefficient-decrement-${speciesIndex}`}
          />
          <Pressable
            role="button"
            onPress={() => onOpenGrid(speciesIndex)}
            testID={`coefficient-value-${speciesIndex}`}
            className="min-h-11 min-w-12 justify-center rounded-button border-[3px] border-surface-muted bg-surface px-1 active:opacity-60"
          >
            <Typography variant="heading" weight="bold" tone="accent" isNotation isCentered>
              {value}
            </Typography>
          </Pressable>
          <StepButton
            source={Plus}
            labelKey="reaction.increase"
            delta={1}
            onStep={stepValue}
            isDisabled={value === MAX_COEFFICIENT}
            testID={`coefficient-increment-${speciesIndex}`}
          />
        </View>
        <Typography variant="heading" isNotation>
          {species.formula}
        </Typography>
      </View>
    </GestureDetector>
  );
}

export default memo(CoefficientStepper);
