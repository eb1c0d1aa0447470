import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getQuiz } from '../../../content/catalog';
import QuizOption from './QuizOption';

function getOptionState(optionIndex, choice, correctIndex) {
  if (choice === null) return 'open';
  if (optionIndex === correctIndex) return 'correct';
  return optionIndex === choice ? 'wrong' : 'unchosen';
}

export default function QuizOptions({ element, choice, onChoose }) {
  const { t } = useTranslation();
  const { correctIndex } = getQuiz(element.atomicNumber);
  const options = useMemo(
    () => t(`quizzes:${element.symbol}.options`, { returnObjects: true }),
    [t, element],
  );
  // The chosen option responds at once; the others follow in a later render.
  const deferredChoice = useDeferredValue(choice);

  return (
    <View className="gap-2.5">
      {options.map((text, index) => (
        <QuizOption
          key={index}
          index={index}
          text={text}
          state={getOptionState(index, index === choice ? choice : deferredChoice, correctIndex)}
          isChosen={index === choice}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}
