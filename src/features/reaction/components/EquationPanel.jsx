import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import CircleQuestionMark from 'lucide-static/icons/circle-question-mark.svg';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DIFFICULTY_LEVELS } from '../../../content/catalog';
import IconButton from '../../../shared/components/IconButton';
import Typography from '../../../shared/components/Typography';
import EquationText from './EquationText';

const EquationHeading = memo(function EquationHeading({ equation, hasGuideButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center">
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <Typography role="heading" variant="detail" weight="bold" className="shrink">
          {t(`equations:${equation.index}.title`)}
        </Typography>
        <Typography variant="detail" tone="muted">
          {t('reaction.level', { level: equation.difficulty, total: DIFFICULTY_LEVELS.length })}
        </Typography>
      </View>
      {hasGuideButton && (
        <IconButton
          source={CircleQuestionMark}
          size={20}
          tone="muted"
          label={t('guide.title')}
          onPress={() => navigation.navigate('Guide')}
          className="-my-3 -me-3"
        />
      )}
    </View>
  );
});

function EquationPanel({ equation, coefficients, hasGuideButton = false, isSolved = false }) {
  return (
    <View
      className={clsx(
        'gap-1.5 rounded-card px-4 py-3',
        isSolved ? 'bg-success-subtle' : 'bg-accent-subtle',
      )}
    >
      <EquationHeading equation={equation} hasGuideButton={hasGuideButton} />
      <EquationText equation={equation} coefficients={coefficients} />
    </View>
  );
}

export default memo(EquationPanel);
