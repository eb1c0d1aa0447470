import { useDeferredValue } from 'react';
import { useDayRecord } from '../../../progress/stores/progressContext';
import QuizContent from '../components/QuizContent';

export default function QuizScreen({ route }) {
  // The options show an answer's outcome first; the rest of the screen follows in a later render.
  const record = useDeferredValue(useDayRecord(route.params.dayKey));
  return <QuizContent record={record} />;
}
