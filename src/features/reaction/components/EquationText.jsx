import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { describeEquation } from '../../../content/spokenNotation';
import Typography from '../../../shared/components/Typography';
import { getSideTerms } from '../../../shared/lib/equation';
import { ARROW_PREFIX, PLUS_SEPARATOR } from '../../../shared/lib/equationFormat';
import { LEFT_TO_RIGHT } from '../../../shared/styles/layout';

const NARROW_NO_BREAK_SPACE = '\u202F';

function EquationSide({ prefix, terms }) {
  return (
    <Typography variant="heading" isNotation isCentered className="shrink">
      {prefix}
      {terms.map(({ formula, coefficient }, index) => (
        <Fragment key={formula}>
          {index > 0 && PLUS_SEPARATOR}
          {coefficient > 1 && (
            <Text className="text-accent">{coefficient + NARROW_NO_BREAK_SPACE}</Text>
          )}
          {formula}
        </Fragment>
      ))}
    </Typography>
  );
}

/** A long equation wraps at its arrow first, then between terms. */
export default function EquationText({ equation, coefficients }) {
  const { t } = useTranslation();
  const { left, right } = getSideTerms(equation, coefficients);

  return (
    <View
      accessible
      aria-label={describeEquation(t, equation, coefficients)}
      testID="equation"
      className="flex-row flex-wrap justify-center gap-x-1.5"
      style={LEFT_TO_RIGHT}
    >
      <EquationSide terms={left} />
      <EquationSide terms={right} prefix={ARROW_PREFIX} />
    </View>
  );
}
