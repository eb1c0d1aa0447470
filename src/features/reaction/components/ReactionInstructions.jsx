import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useProgress } from '../../../progress/stores/progressContext';
import Typography from '../../../shared/components/Typography';

export default function ReactionInstructions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFirstReaction = useProgress((state) => state.streak.best === 0);

  return (
    <View className="mt-2 px-4">
      <Typography variant="detail" weight="regular" tone="muted" isCentered>
        {t('reaction.instruction')}
      </Typography>
      {isFirstReaction && (
        <Pressable
          role="button"
          onPress={() => navigation.navigate('Guide')}
          className="min-h-11 justify-center active:opacity-60"
        >
          <Typography variant="detail" weight="semibold" tone="accent" isCentered>
            {t('reaction.guideTip')}
          </Typography>
        </Pressable>
      )}
    </View>
  );
}
