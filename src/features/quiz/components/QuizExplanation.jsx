import { useTranslation } from 'react-i18next';
import MascotMessage from '../../../shared/components/MascotMessage';

export default function QuizExplanation({ element, isCorrect }) {
  const { t } = useTranslation();

  return (
    <MascotMessage
      title={t(isCorrect ? 'quiz.correctTitle' : 'quiz.wrongTitle')}
      text={t(`quizzes:${element.symbol}.explanation`)}
      category={element.category}
      mood={isCorrect ? 'celebrating' : 'content'}
    />
  );
}
