import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STEP_COUNT } from '../../../progress/lib/dayRecord';
import Mascot from '../../../shared/components/mascot/Mascot';
import Typography from '../../../shared/components/Typography';
import { LEFT_TO_RIGHT, useIsShortScreen } from '../../../shared/styles/layout';
import Countdown from '../../result/components/Countdown';
import { getMascotMessageKey, getMascotMood } from '../lib/mascotState';

const MIN_MASCOT_HEIGHT = 64;

/** Takes the free height of its column. It is positioned absolutely, so it never adds to it. */
function FlexibleMascot(mascotProps) {
  const [height, setHeight] = useState(MIN_MASCOT_HEIGHT);

  return (
    <View
      className="max-h-[216px] min-h-16 grow self-stretch"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View className="absolute inset-0 items-center">
        <Mascot height={height} {...mascotProps} />
      </View>
    </View>
  );
}

export default function MascotStage({
  dayKey,
  category,
  finishedStepCount,
  streakStatus,
  isCollectionEmpty,
}) {
  const { t } = useTranslation();
  const isFocused = useDeferredValue(useIsFocused());
  const isShortScreen = useIsShortScreen();
  // The flask fills when Today is back on screen, so that the learner sees it rise.
  const [fillLevel, setFillLevel] = useState(finishedStepCount);
  if (isFocused && fillLevel !== finishedStepCount) setFillLevel(finishedStepCount);

  const mascotProps = {
    category,
    fillLevel,
    mood: getMascotMood({ finishedStepCount, streakStatus }),
    isAnimated: true,
    isPaused: !isFocused,
  };
  // While the streak is at risk, the revival banner replaces the message.
  const message = streakStatus !== 'atRisk' && (
    <View className="shrink rounded-button border border-border bg-surface px-4 py-2.5">
      <Typography variant="detail" isCentered>
        {t(getMascotMessageKey({ finishedStepCount, streakStatus, isCollectionEmpty }))}
      </Typography>
      {finishedStepCount === STEP_COUNT && <Countdown dayKey={dayKey} variant="caption" />}
    </View>
  );

  if (isShortScreen && !message) return null;
  if (isShortScreen) {
    return (
      <View className="grow flex-row items-center justify-center gap-2">
        <Mascot height={MIN_MASCOT_HEIGHT} {...mascotProps} />
        {message}
      </View>
    );
  }
  return (
    <View className="grow items-center justify-center pt-1">
      {message}
      {message && (
        <View
          className="-mt-[7px] mb-1 h-3 w-3 rotate-45 border-b border-r border-border bg-surface"
          style={LEFT_TO_RIGHT}
        />
      )}
      <FlexibleMascot {...mascotProps} />
    </View>
  );
}
