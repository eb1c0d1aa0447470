import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getElement } from '../../../content/catalog';
import { MAX_TRIES } from '../../../progress/lib/dayRecord';
import ElementTile from '../../../shared/components/ElementTile';
import OutcomeIcon from '../../../shared/components/OutcomeIcon';
import Panel from '../../../shared/components/Panel';
import Typography from '../../../shared/components/Typography';
import { useIsShortScreen } from '../../../shared/styles/layout';
import { formatTriesUsed } from '../lib/formatShareText';

function OutcomeRow({ label, spokenOutcome, figure, isSuccess }) {
  return (
    <View
      accessible
      aria-label={`${label}, ${spokenOutcome}`}
      className="flex-row flex-wrap items-center gap-x-2 py-2"
    >
      <Typography weight="medium" className="shrink grow">
        {label}
      </Typography>
      {figure && (
        <Typography weight="bold" isNotation>
          {figure}
        </Typography>
      )}
      <OutcomeIcon isSuccess={isSuccess} />
    </View>
  );
}

export default function OutcomeSummary({ record }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { atomicNumber, quizCorrect, triesUsed } = record;
  const isSolved = record.reactionState === 'solved';

  return (
    <Panel className="flex-row items-center gap-4 px-4 py-3">
      <ElementTile
        element={getElement(atomicNumber)}
        size={isShortScreen ? 64 : 80}
        variant="title"
      />
      <View className="flex-1">
        <OutcomeRow
          label={t('steps.quiz')}
          spokenOutcome={t(quizCorrect ? 'result.quizCorrect' : 'result.quizWrong')}
          isSuccess={quizCorrect}
        />
        <View className="h-px bg-border" />
        <OutcomeRow
          label={t('steps.reaction')}
          spokenOutcome={
            isSolved
              ? t('result.reactionSolved', { triesUsed, total: MAX_TRIES })
              : t('result.reactionFailed')
          }
          figure={isSolved && formatTriesUsed(record)}
          isSuccess={isSolved}
        />
      </View>
    </Panel>
  );
}
