import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { listSpecies } from '../../../shared/lib/equation';
import { CoefficientContext } from '../lib/coefficientContext';
import CoefficientSheet from './CoefficientSheet';
import CoefficientStepper from './CoefficientStepper';
import EquationPanel from './EquationPanel';
import SideLabel from './SideLabel';

/** `onStep(speciesIndex, delta)` must be memoized, so that only the changed stepper renders. */
export default function EquationEditor({ equation, coefficients, onStep }) {
  const [gridSpeciesIndex, setGridSpeciesIndex] = useState(null);
  // The stepper responds at once; the equation follows in a later render.
  const deferredCoefficients = useDeferredValue(coefficients);
  const speciesList = listSpecies(equation);
  const reactantCount = equation.reactants.length;

  const steppers = speciesList.map((species, index) => (
    <CoefficientContext key={index} value={coefficients[index]}>
      <CoefficientStepper
        species={species}
        speciesIndex={index}
        onStep={onStep}
        onOpenGrid={setGridSpeciesIndex}
      />
    </CoefficientContext>
  ));

  return (
    <View className="gap-2">
      <EquationPanel equation={equation} coefficients={deferredCoefficients} hasGuideButton />
      <SideLabel labelKey="reaction.reactants" />
      {steppers.slice(0, reactantCount)}
      <SideLabel labelKey="reaction.products" />
      {steppers.slice(reactantCount)}
      {gridSpeciesIndex !== null && (
        <CoefficientSheet
          species={speciesList[gridSpeciesIndex]}
          value={coefficients[gridSpeciesIndex]}
          onSelect={(value) => onStep(gridSpeciesIndex, value - coefficients[gridSpeciesIndex])}
          onDismiss={() => setGridSpeciesIndex(null)}
        />
      )}
    </View>
  );
}
