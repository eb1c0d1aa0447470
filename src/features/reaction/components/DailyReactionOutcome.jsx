import { useTranslation } from 'react-i18next';
import { getElement, getEquation } from '../../../content/catalog';
import ReactionOutcome from './ReactionOutcome';

export default function DailyReactionOutcome({ record }) {
  const { t } = useTranslation();
  const { atomicNumber, equationIndex, reactionState, lastCheckedCoefficients } = record;

  return (
    <ReactionOutcome
      title={t(`reaction.${reactionState}`)}
      equation={getEquation(equationIndex)}
      solution={reactionState === 'solved' ? lastCheckedCoefficients : null}
      mascotCategory={getElement(atomicNumber).category}
    />
  );
}
