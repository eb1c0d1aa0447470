import { clsx } from 'clsx';
import ChevronRight from 'lucide-static/icons/chevron-right.svg';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { DIFFICULTY_LEVELS } from '../../../content/catalog';
import Icon from '../../../shared/components/Icon';
import MascotMessage from '../../../shared/components/MascotMessage';
import StackLayout from '../../../shared/components/StackLayout';
import Typography from '../../../shared/components/Typography';

const BAR_HEIGHT_PER_LEVEL = 4;

function DifficultyMeter({ level }) {
  return (
    <View className="h-11 w-11 flex-row items-end justify-center gap-0.5 rounded-tile bg-accent-subtle pb-2.5">
      {DIFFICULTY_LEVELS.map((barLevel) => (
        <View
          key={barLevel}
          className={clsx('w-1 rounded-full', barLevel <= level ? 'bg-accent' : 'bg-border-strong')}
          style={{ height: (barLevel + 1) * BAR_HEIGHT_PER_LEVEL }}
        />
      ))}
    </View>
  );
}

export default function PracticeLevelsScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <StackLayout title={t('practice.title')}>
      <MascotMessage text={t('practice.intro')} />
      <View className="mt-1 gap-2">
        {DIFFICULTY_LEVELS.map((level) => (
          <Pressable
            key={level}
            role="button"
            onPress={() => navigation.navigate('Practice', { level })}
            testID={`practice-level-${level}`}
            className="flex-row items-center gap-3 rounded-card border border-border bg-surface p-3.5 active:opacity-70"
          >
            <DifficultyMeter level={level} />
            <View className="flex-1">
              <Typography weight="semibold">{t('practice.level', { level })}</Typography>
              <Typography variant="detail" tone="muted">
                {t(`practice.levelDetail.${level}`)}
              </Typography>
            </View>
            <Icon source={ChevronRight} tone="muted" isDirectional />
          </Pressable>
        ))}
      </View>
    </StackLayout>
  );
}
