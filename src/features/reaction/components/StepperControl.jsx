import Minus from 'lucide-static/icons/minus.svg';
import Plus from 'lucide-static/icons/plus.svg';
import { memo, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { describeSpecies } from '../../../content/spokenNotation';
import IconButton from '../../../shared/components/IconButton';
import Typography from '../../../shared/components/Typography';
import { MAX_COEFFICIENT, MIN_COEFFICIENT } from '../../../shared/lib/equation';
import { LEFT_TO_RIGHT } from '../../../shared/styles/layout';
import { useChangeHaptic } from '../hooks/useChangeHaptic';
import { CoefficientContext } from '../lib/coefficientContext';

const StepButton = memo(function StepButton({ delta, onStep, ...buttonProps }) {
  return <IconButton {...buttonProps} size={20} onPress={() => onStep(delta)} />;
});

function createLabels(t, species) {
  return {
    control: t('speech.coefficient', { formula: describeSpecies(t, species) }),
    increment: t('reaction.increase'),
    decrement: t('reaction.decrease'),
    activate: t('reaction.chooseCoefficient'),
  };
}

export default function StepperControl({ species, speciesIndex, onStep, onOpenGrid }) {
  const { t } = useTranslation();
  const value = useContext(CoefficientContext);
  const labels = useMemo(() => createLabels(t, species), [t, species]);
  const actions = { increment: () => onStep(1), decrement: () => onStep(-1), activate: onOpenGrid };
  useChangeHaptic(value);

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={labels.control}
      aria-valuemin={MIN_COEFFICIENT}
      aria-valuemax={MAX_COEFFICIENT}
      aria-valuenow={value}
      // Without a text value, screen readers announce a percentage.
      aria-valuetext={String(value)}
      accessibilityActions={Object.keys(actions).map((name) => ({ name, label: labels[name] }))}
      onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]()}
      onAccessibilityTap={onOpenGrid}
      className="flex-row flex-wrap-reverse items-center gap-x-3.5"
      style={LEFT_TO_RIGHT}
    >
      <View className="flex-row items-center rounded-button bg-surface-muted p-0.5">
        <StepButton
          source={Minus}
          label={labels.decrement}
          delta={-1}
          onStep={onStep}
          isDisabled={value === MIN_COEFFICIENT}
          testID={`coefficient-decrement-${speciesIndex}`}
        />
        <Pressable
          role="button"
          onPress={onOpenGrid}
          testID={`coefficient-value-${speciesIndex}`}
          className="min-h-11 min-w-12 justify-center rounded-button border-[3px] border-surface-muted bg-surface px-1 active:opacity-60"
        >
          <Typography variant="heading" weight="bold" tone="accent" isNotation isCentered>
            {value}
          </Typography>
        </Pressable>
        <StepButton
          source={Plus}
          label={labels.increment}
          delta={1}
          onStep={onStep}
          isDisabled={value === MAX_COEFFICIENT}
          testID={`coefficient-increment-${speciesIndex}`}
        />
      </View>
      <Typography variant="heading" isNotation>
        {species.formula}
      </Typography>
    </View>
  );
}
