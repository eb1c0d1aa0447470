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
  const options = t(`quizzes:${element.symbol}.options`, { returnObjects: true });

  return (
    <View className="gap-2.5">
      {options.map((text, index) => (
        <QuizOption
          key={index}
          text={text}
          state={getOptionState(index, choice, correctIndex)}
          isChosen={index === choice}
          onPress={() => onChoose(index)}
          testID={`quiz-option-${index}`}
        />
      ))}
    </View>
  );
}
