import { useState } from 'react';
import { useDayRecord, useProgress } from '../../../progress/stores/progressContext';
import PracticePuzzle from '../components/PracticePuzzle';
import {
  findEquationFrom,
  listPracticeEquations,
  pickFirstEquation,
} from '../lib/practiceEquations';

export default function PracticeScreen({ route }) {
  const todayKey = useProgress((state) => state.todayKey);
  const todayRecord = useDayRecord(todayKey);
  const equations = listPracticeEquations(route.params.level, todayRecord);
  const [minIndex, setMinIndex] = useState(
    pickFirstEquation(equations, todayRecord.dayNumber).index,
  );
  const equation = findEquationFrom(equations, minIndex);

  return (
    <PracticePuzzle
      key={equation.index}
      equation={equation}
      onNext={() => setMinIndex(equation.index + 1)}
    />
  );
}
