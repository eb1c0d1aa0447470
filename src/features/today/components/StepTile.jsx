import { clsx } from 'clsx';
import ArrowRight from 'lucide-static/icons/arrow-right.svg';
import Check from 'lucide-static/icons/check.svg';
import Lock from 'lucide-static/icons/lock.svg';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '../../../shared/components/Icon';
import Typography from '../../../shared/components/Typography';
import { useIsShortScreen } from '../../../shared/styles/layout';

const APPEARANCES = {
  locked: {
    surface: 'border-border bg-background',
    iconSurface: 'bg-surface-muted',
    titleTone: 'muted',
    detailTone: 'muted',
  },
  ready: {
    surface: 'border-accent bg-accent',
    iconSurface: 'bg-accent-raised',
    titleTone: 'on-accent',
    detailTone: 'on-accent',
  },
  done: {
    surface: 'border-border bg-surface',
    iconSurface: 'bg-surface-muted',
    titleTone: 'foreground',
    detailTone: 'muted',
  },
};

export default function StepTile({
  icon,
  title,
  detail,
  spokenDetail = detail,
  isDetailNotation = false,
  state,
  onPress,
  testID,
}) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { surface, iconSurface, titleTone, detailTone } = APPEARANCES[state];

  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${t(`steps.state.${state}`)}, ${spokenDetail}`}
      disabled={state === 'locked'}
      onPress={onPress}
      testID={testID}
      className={clsx(
        'flex-row items-center gap-3 rounded-card border px-3.5 active:opacity-80',
        isShortScreen ? 'py-2' : 'py-3',
        surface,
      )}
    >
      <View className={clsx('h-11 w-11 items-center justify-center rounded-tile', iconSurface)}>
        <Icon source={icon} size={22} tone={titleTone} />
      </View>
      <View className="flex-1 items-start">
        <Typography weight="semibold" tone={titleTone}>
          {title}
        </Typography>
        <Typography variant="detail" tone={detailTone} isNotation={isDetailNotation}>
          {detail}
        </Typography>
      </View>
      {state === 'locked' && <Icon source={Lock} tone="muted" />}
      {state === 'ready' && <Icon source={ArrowRight} tone="on-accent" isDirectional />}
      {state === 'done' && (
        <View className="h-6 w-6 items-center justify-center rounded-lg bg-success">
          <Icon source={Check} size={16} tone="background" />
        </View>
      )}
    </Pressable>
  );
}
