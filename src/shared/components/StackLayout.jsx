import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-static/icons/chevron-left.svg';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollViewRefContext } from '../lib/scrollViewRefContext';
import BorderedScrollView from './BorderedScrollView';
import IconButton from './IconButton';
import ScreenFooter from './ScreenFooter';
import Typography from './Typography';

const BOTTOM_PADDING = 12;

const BackButton = memo(function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      source={ChevronLeft}
      isDirectional
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      testID="go-back"
    />
  );
});

/** The frame of a pushed screen: a header with a back button, scrolling content, a fixed footer. */
export default function StackLayout({ title, headerAccessory, footer, children }) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const ContentScrollView = footer === undefined ? ScrollView : BorderedScrollView;
  const safeBottomPadding = insets.bottom + BOTTOM_PADDING;

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-[52px] flex-row items-center pe-margin ps-2">
        <BackButton />
        <Typography role="heading" weight="semibold" hasFixedSpace className="me-3 flex-1">
          {title}
        </Typography>
        {headerAccessory}
      </View>
      <ContentScrollView ref={scrollViewRef} contentContainerClassName="grow">
        <View
          className="grow gap-3 px-margin"
          style={{ paddingBottom: footer ? BOTTOM_PADDING : safeBottomPadding }}
        >
          <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
        </View>
      </ContentScrollView>
      {footer && <ScreenFooter bottomPadding={safeBottomPadding}>{footer}</ScreenFooter>}
    </View>
  );
}
