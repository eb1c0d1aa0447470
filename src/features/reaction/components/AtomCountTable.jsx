import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Panel from '../../../shared/components/Panel';
import Typography from '../../../shared/components/Typography';
import { countAtoms, getSideTerms } from '../../../shared/lib/equation';
import { LEFT_TO_RIGHT } from '../../../shared/styles/layout';
import AtomCountRow from './AtomCountRow';

function AtomCountTable({ title, caption, equation, coefficients, showsArithmetic = false }) {
  const { t } = useTranslation();
  const atomCounts = countAtoms(equation, coefficients);
  const sideTerms = getSideTerms(equation, coefficients);
  const maxCount = Math.max(...atomCounts.flatMap(({ left, right }) => [left, right]));

  return (
    <Panel testID="atom-counts" className="px-4 py-3.5">
      <Typography role="heading" weight="semibold">
        {title}
      </Typography>
      {caption && (
        <Typography variant="caption" tone="muted">
          {caption}
        </Typography>
      )}
      <View className="mt-1.5 gap-1.5" style={LEFT_TO_RIGHT}>
        <View aria-hidden className="flex-row gap-6 ps-8">
          <View className="flex-1 items-end">
            <Typography variant="caption" tone="muted">
              {t('reaction.left')}
            </Typography>
          </View>
          <View className="flex-1 items-start">
            <Typography variant="caption" tone="muted">
              {t('reaction.right')}
            </Typography>
          </View>
        </View>
        {atomCounts.map((atomCount) => (
          <AtomCountRow
            key={atomCount.symbol}
            {...atomCount}
            maxCount={maxCount}
            sideTerms={showsArithmetic ? sideTerms : null}
          />
        ))}
      </View>
    </Panel>
  );
}

export default memo(AtomCountTable);
