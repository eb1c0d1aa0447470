import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import CollectedCardScreen from '../../features/element/screens/CollectedCardScreen';
import DailyCardScreen from '../../features/element/screens/DailyCardScreen';
import HistoryScreen from '../../features/history/screens/HistoryScreen';
import PastDayScreen from '../../features/history/screens/PastDayScreen';
import GuideScreen from '../../features/practice/screens/GuideScreen';
import PracticeLevelsScreen from '../../features/practice/screens/PracticeLevelsScreen';
import PracticeScreen from '../../features/practice/screens/PracticeScreen';
import QuizScreen from '../../features/quiz/screens/QuizScreen';
import ReactionScreen from '../../features/reaction/screens/ReactionScreen';
import ResultScreen from '../../features/result/screens/ResultScreen';
import SourcesScreen from '../../features/settings/screens/SourcesScreen';
import { useLocale } from '../../shared/i18n/localeContext';
import { useServices } from '../../shared/lib/servicesContext';
import { hideDialog } from '../../shared/stores/dialogStore';
import { usePalette } from '../../shared/styles/usePalette';
import ScreenTabs from './ScreenTabs';

const Stack = createNativeStackNavigator();

// The iOS back gesture would capture a swipe on a stepper.
const STEPPER_SCREEN_OPTIONS = { gestureEnabled: false };
// A swipe on the calendar changes the month, so going back starts at the screen edge only.
const CALENDAR_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function ScreenStack() {
  const { subscribeToReminderTaps } = useServices();
  const { direction } = useLocale();
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palette.background },
  };

  useEffect(
    () =>
      subscribeToReminderTaps(() => {
        hideDialog();
        dismissSheets();
        navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }),
    [subscribeToReminderTaps, dismissSheets, navigationRef],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme} direction={direction}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={ScreenTabs} />
        <Stack.Screen name="DailyCard" component={DailyCardScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="Reaction" component={ReactionScreen} options={STEPPER_SCREEN_OPTIONS} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="CollectedCard" component={CollectedCardScreen} />
        <Stack.Screen name="History" component={HistoryScreen} options={CALENDAR_SCREEN_OPTIONS} />
        <Stack.Screen name="PastDay" component={PastDayScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="PracticeLevels" component={PracticeLevelsScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} options={STEPPER_SCREEN_OPTIONS} />
        <Stack.Screen name="Sources" component={SourcesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
