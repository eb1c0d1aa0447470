import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import OutcomeIcon from '../../../shared/components/OutcomeIcon';
import Typography from '../../../shared/components/Typography';

const APPEARANCES = {
  open: { surface: 'border-border bg-surface', textTone: 'foreground' },
  unchosen: { surface: 'border-border bg-background', textTone: 'muted' },
  correct: {
    surface: 'border-success bg-success-subtle',
    textTone: 'foreground',
    tag: { labelKey: 'quiz.correctOption', tone: 'success' },
  },
  wrong: {
    surface: 'border-danger bg-danger-subtle',
    textTone: 'foreground',
    tag: { labelKey: 'quiz.chosenOption', tone: 'danger' },
  },
};

function QuizOption({ index, text, state, isChosen, onChoose }) {
  const { t } = useTranslation();
  const { surface, textTone, tag } = APPEARANCES[state];

  return (
    <Pressable
      role="button"
      aria-label={tag ? `${text}, ${t(tag.labelKey)}` : text}
      aria-selected={isChosen}
      disabled={state !== 'open'}
      onPress={() => onChoose(index)}
      testID={`quiz-option-${index}`}
      className={clsx(
        'min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-button border-2 px-4 py-2 active:opacity-70',
        surface,
      )}
    >
      <Typography weight="semibold" tone={textTone} className="shrink">
        {text}
      </Typography>
      {tag && (
        <View className="flex-row items-center gap-1.5">
          <Typography variant="caption" tone={tag.tone}>
            {t(tag.labelKey)}
          </Typography>
          <OutcomeIcon isSuccess={state === 'correct'} />
        </View>
      )}
    </Pressable>
  );
}

export default memo(QuizOption);
