import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getElement } from '../../../content/catalog';
import { findCollectionEntry } from '../../../progress/lib/collection';
import { STEP_COUNT } from '../../../progress/lib/dayRecord';
import { useDayRecord, useProgress } from '../../../progress/stores/progressContext';
import ActionButton from '../../../shared/components/ActionButton';
import StackLayout from '../../../shared/components/StackLayout';
import StepIndicator from '../../../shared/components/StepIndicator';
import ElementCard from '../components/ElementCard';

export default function DailyCardScreen({ navigation, route }) {
  const { dayKey } = route.params;
  const { t } = useTranslation();
  const openCard = useProgress((state) => state.openCard);
  const atomicNumber = useDayRecord(dayKey, (record) => record.atomicNumber);
  const isNewlyCollected = useProgress((state) => {
    const entry = findCollectionEntry(state.collection, atomicNumber);
    return !entry || entry.firstOpenedDayKey === dayKey;
  });

  useEffect(() => {
    openCard(dayKey);
  }, [openCard, dayKey]);

  return (
    <StackLayout
      title={t('steps.card')}
      headerAccessory={<StepIndicator stepIndex={0} stepCount={STEP_COUNT} />}
      footer={
        <ActionButton
          label={t('card.next')}
          onPress={() => navigation.replace('Quiz', { dayKey })}
          testID="next-quiz"
        />
      }
    >
      <ElementCard
        element={getElement(atomicNumber)}
        badge={t(isNewlyCollected ? 'card.newlyCollected' : 'card.alreadyCollected')}
      />
    </StackLayout>
  );
}
