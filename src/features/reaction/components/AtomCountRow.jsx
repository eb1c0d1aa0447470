import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Typography from '../../../shared/components/Typography';
import { formatAtomSum } from '../lib/formatAtomSum';
import AtomGauge from './AtomGauge';

function Cell({ children, ...textProps }) {
  return (
    <Typography weight="bold" isNotation hasFixedSpace {...textProps}>
      {children}
    </Typography>
  );
}

function AtomSum({ terms, symbol, total, className }) {
  return (
    <View className={className}>
      <Typography variant="caption" tone="danger" isNotation isCentered>
        {formatAtomSum(terms, symbol, total)}
      </Typography>
    </View>
  );
}

/** With `sideTerms`, a mismatch also shows how each side's count adds up. */
function AtomCountRow({ symbol, left, right, maxCount, sideTerms }) {
  const { t } = useTranslation();
  const isEqual = left === right;
  const tone = isEqual ? 'success' : 'danger';
  const gaugeProps = { tone, maxCount, rowMaxCount: Math.max(left, right) };
  const name = t(`elements:${symbol}.name`);

  return (
    <View
      accessible
      aria-label={t(isEqual ? 'speech.atomsEqual' : 'speech.atomsUnequal', { name, left, right })}
    >
      <View className="flex-row items-center">
        <Cell className="w-8">{symbol}</Cell>
        <View className="flex-1 flex-row items-center justify-end gap-1.5">
          <AtomGauge count={left} {...gaugeProps} />
          <Cell>{left}</Cell>
        </View>
        <Cell tone={tone} isCentered className="w-6">
          {isEqual ? '=' : '≠'}
        </Cell>
        <View className="flex-1 flex-row items-center gap-1.5">
          <Cell>{right}</Cell>
          <AtomGauge count={right} {...gaugeProps} />
        </View>
      </View>
      {sideTerms && !isEqual && (
        <View className="flex-row gap-6 ps-8">
          <AtomSum
            terms={sideTerms.left}
            symbol={symbol}
            total={left}
            className="flex-1 items-end"
          />
          <AtomSum
            terms={sideTerms.right}
            symbol={symbol}
            total={right}
            className="flex-1 items-start"
          />
        </View>
      )}
    </View>
  );
}

export default memo(AtomCountRow);
