import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function StepIndicator({ stepIndex, stepCount }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-label={t('steps.progress', { step: stepIndex + 1, total: stepCount })}
      className="flex-row gap-1"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-1.5 rounded-full',
            index === stepIndex ? 'w-6' : 'w-1.5',
            index <= stepIndex ? 'bg-accent' : 'bg-border-strong',
          )}
        />
      ))}
    </View>
  );
}

export default memo(StepIndicator);
