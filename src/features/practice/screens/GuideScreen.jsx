import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import ActionButton from '../../../shared/components/ActionButton';
import ButtonRow from '../../../shared/components/ButtonRow';
import MascotMessage from '../../../shared/components/MascotMessage';
import StackLayout from '../../../shared/components/StackLayout';
import StepIndicator from '../../../shared/components/StepIndicator';
import { useIsShortScreen } from '../../../shared/styles/layout';
import AtomCountChips from '../../reaction/components/AtomCountChips';
import AtomCountTable from '../../reaction/components/AtomCountTable';
import EquationText from '../../reaction/components/EquationText';
import { EXAMPLE_EQUATION, EXAMPLE_STEPS } from '../lib/workedExample';

export default function GuideScreen({ navigation }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const [stepIndex, setStepIndex] = useState(0);
  const { name, coefficients } = EXAMPLE_STEPS[stepIndex];
  const isLastStep = stepIndex === EXAMPLE_STEPS.length - 1;

  function showStep(nextStepIndex) {
    setStepIndex(nextStepIndex);
    AccessibilityInfo.announceForAccessibility(
      t(`guide.${EXAMPLE_STEPS[nextStepIndex].name}.text`),
    );
  }

  const atomCountTable = (
    <AtomCountTable
      title={t('practice.atomCounts')}
      equation={EXAMPLE_EQUATION}
      coefficients={coefficients}
    />
  );

  return (
    <StackLayout
      title={t('guide.title')}
      headerAccessory={<StepIndicator stepIndex={stepIndex} stepCount={EXAMPLE_STEPS.length} />}
      footer={
        <ButtonRow>
          {stepIndex > 0 && (
            <ActionButton
              variant="secondary"
              label={t('guide.previous')}
              onPress={() => showStep(stepIndex - 1)}
            />
          )}
          {isLastStep && (
            <ActionButton
              variant="secondary"
              label={t('practice.title')}
              onPress={() => navigation.popTo('PracticeLevels')}
            />
          )}
          <ActionButton
            label={t(isLastStep ? 'common.done' : 'guide.next')}
            onPress={() => (isLastStep ? navigation.goBack() : showStep(stepIndex + 1))}

            testID="guide-next"
          />
        </ButtonRow>
      }
    >
      <View className="rounded-card bg-accent-subtle p-4">
        <EquationText equation={EXAMPLE_EQUATION} coefficients={coefficients} />
      </View>
      {isShortScreen ? (
        <AtomCountChips equation={EXAMPLE_EQUATION} coefficients={coefficients} />
      ) : (
        atomCountTable
      )}
      <MascotMessage
        title={t(`guide.${name}.title`)}
        text={t(`guide.${name}.text`)}
        fillLevel={stepIndex}
        mood={isLastStep ? 'celebrating' : 'content'}
        isAnimated
      />
      {isShortScreen && atomCountTable}
    </StackLayout>
  );
}
