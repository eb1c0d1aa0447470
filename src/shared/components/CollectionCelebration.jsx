import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { CATEGORY_COLORS } from '../styles/categoryColors';
import Deferred from './Deferred';
import Typography from './Typography';

const SWATCH_STYLE = { width: 18, height: 18, borderRadius: 6 };
const SWATCH_DELAY_MS = 60;

export default function CollectionCelebration() {
  const { t } = useTranslation();

  return (
    <View className="gap-1 rounded-card bg-accent-subtle p-4">
      <View className="mb-1.5 h-[18px] flex-row justify-center gap-1.5">
        <Deferred>
          {Object.values(CATEGORY_COLORS).map((backgroundColor, index) => (
            <Animated.View
              key={backgroundColor}
              entering={ZoomIn.delay(index * SWATCH_DELAY_MS)}
              style={{ ...SWATCH_STYLE, backgroundColor }}
            />
          ))}
        </Deferred>
      </View>
      <Typography role="heading" variant="heading" weight="bold" isCentered>
        {t('collection.complete')}
      </Typography>
      <Typography variant="detail" weight="regular" tone="muted" isCentered>
        {t('collection.completeDetail')}
      </Typography>
    </View>
  );
}
