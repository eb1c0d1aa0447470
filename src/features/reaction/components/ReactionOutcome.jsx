import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Deferred from '../../../shared/components/Deferred';
import MascotMessage from '../../../shared/components/MascotMessage';
import Typography from '../../../shared/components/Typography';
import { findCommonFactor } from '../../../shared/lib/equation';
import AtomCountTable from './AtomCountTable';
import EquationPanel from './EquationPanel';

/** `solution` holds the learner's balanced coefficients, or null if the answer was revealed. */
export default function ReactionOutcome({ title, equation, solution, mascotCategory }) {
  const { t } = useTranslation();
  const factor = solution ? findCommonFactor(solution) : 1;

  return (
    <View className="gap-3">
      <EquationPanel
        equation={equation}
        coefficients={equation.answer}
        isSolved={solution !== null}
      />
      {factor > 1 && (
        <Typography variant="detail" weight="regular" tone="muted" isCentered>
          {t('reaction.simplified', { factor })}
        </Typography>
      )}
      <MascotMessage
        title={title}
        text={t(`equations:${equation.index}.explanation`)}
        category={mascotCategory}
        fillLevel={3}
        mood={solution ? 'celebrating' : 'content'}
      />
      <Deferred>
        <AtomCountTable
          title={t('practice.atomCounts')}
          equation={equation}
          coefficients={equation.answer}
        />
      </Deferred>
    </View>
  );
}
