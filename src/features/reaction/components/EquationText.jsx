import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { describeEquation } from '../../../content/spokenNotation';
import Typography from '../../../shared/components/Typography';
import { getTermSeparator, listSpecies } from '../../../shared/lib/equation';

const NARROW_NO_BREAK_SPACE = '\u202F';

export default function EquationText({ equation, coefficients }) {
  const { t } = useTranslation();

  return (
    <Typography
      variant="heading"
      isNotation
      isCentered
      aria-label={describeEquation(t, equation, coefficients)}
    >
      {listSpecies(equation).map(({ formula }, index) => (
        <Fragment key={index}>
          {getTermSeparator(equation, index)}
          {coefficients[index] > 1 && (
            <Text className="text-accent">{coefficients[index] + NARROW_NO_BREAK_SPACE}</Text>
          )}
          {formula}
        </Fragment>
      ))}
    </Typography>
  );
}
