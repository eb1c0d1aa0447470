import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { describeSpecies } from '../../../content/spokenNotation';
import Sheet from '../../../shared/components/Sheet';
import Typography from '../../../shared/components/Typography';
import { MAX_COEFFICIENT } from '../../../shared/lib/equation';
import { LEFT_TO_RIGHT } from '../../../shared/styles/layout';

const OPTIONS = Array.from({ length: MAX_COEFFICIENT }, (_, index) => index + 1);

export default function CoefficientSheet({ species, value, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { dismiss } = useBottomSheetModal();

  function selectOption(option) {
    onSelect(option);
    dismiss();
  }

  return (
    <Sheet title={t('reaction.chooseCoefficient')} onDismiss={onDismiss}>
      <Typography variant="title" isNotation isCentered aria-label={describeSpecies(t, species)}>
        {species.formula}
      </Typography>
      <View className="flex-row flex-wrap gap-2 pt-1" style={LEFT_TO_RIGHT}>
        {OPTIONS.map((option) => (
          <Pressable
            key={option}
            role="button"
            aria-selected={option === value}
            onPress={() => selectOption(option)}
            testID={`coefficient-option-${option}`}
            className={clsx(
              'min-h-[52px] grow basis-1/6 justify-center rounded-button active:opacity-60',
              option === value ? 'bg-accent' : 'bg-surface-muted',
            )}
          >
            <Typography
              variant="heading"
              tone={option === value ? 'on-accent' : 'foreground'}
              isNotation
              isCentered
              hasFixedSpace
            >
              {option}
            </Typography>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
