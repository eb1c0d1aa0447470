import { useTranslation } from 'react-i18next';
import { getElement } from '../../../content/catalog';
import StackLayout from '../../../shared/components/StackLayout';
import ElementCard from '../components/ElementCard';

export default function CollectedCardScreen({ route }) {
  const { t } = useTranslation();

  return (
    <StackLayout title={t('steps.card')}>
      <ElementCard element={getElement(route.params.atomicNumber)} />
    </StackLayout>
  );
}
