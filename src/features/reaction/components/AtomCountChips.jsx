import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import Typography from '../../../shared/components/Typography';
import { countAtoms } from '../../../shared/lib/equation';
import { LEFT_TO_RIGHT } from '../../../shared/styles/layout';

/** Repeats the atom count table in a footer, for when the table itself is scrolled out of view. */
function AtomCountChips({ equation, coefficients }) {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-1" style={LEFT_TO_RIGHT}>
      {countAtoms(equation, coefficients).map(({ symbol, left, right }) => (
        <View
          key={symbol}
          className={clsx(
            'rounded-chip px-2 py-0.5',
            left === right ? 'bg-success-subtle' : 'bg-danger-subtle',
          )}
        >
          <Typography
            variant="caption"
            weight="bold"
            tone={left === right ? 'success' : 'danger'}
            isNotation
            hasFixedSpace
          >
            {`${symbol}: ${left} ${left === right ? '=' : '≠'} ${right}`}
          </Typography>
        </View>
      ))}
    </View>
  );
}

export default memo(AtomCountChips);
