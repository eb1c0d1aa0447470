import { memo, useCallback } from 'react';
import { useDayRecord, useProgress } from '../../../progress/stores/progressContext';
import EquationEditor from './EquationEditor';

function DailyEquationEditor({ dayKey, equation }) {
  const coefficients = useDayRecord(dayKey, (record) => record.coefficients);
  const stepCoefficient = useProgress((state) => state.stepCoefficient);
  const saveStep = useCallback(
    (speciesIndex, delta) => stepCoefficient(dayKey, speciesIndex, delta),
    [stepCoefficient, dayKey],
  );

  return <EquationEditor equation={equation} coefficients={coefficients} onStep={saveStep} />;
}

export default memo(DailyEquationEditor);
