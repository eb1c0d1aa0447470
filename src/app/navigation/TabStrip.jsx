import FlaskRound from 'lucide-static/icons/flask-round.svg';
import LayoutGrid from 'lucide-static/icons/layout-grid.svg';
import Settings from 'lucide-static/icons/settings.svg';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import Icon from '../../shared/components/Icon';
import Typography from '../../shared/components/Typography';

const TABS = {
  Today: { icon: FlaskRound, labelKey: 'tabs.today' },
  Collection: { icon: LayoutGrid, labelKey: 'tabs.collection' },
  Settings: { icon: Settings, labelKey: 'tabs.settings' },
};

// iOS has no accessibility trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TabButton = memo(function TabButton({ routeName, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { icon, labelKey } = TABS[routeName];
  const tone = isSelected ? 'foreground' : 'muted';

  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={() => onSelect(routeName)}
      testID={`tab-${routeName}`}
      className="flex-1 items-center gap-0.5 px-1 pb-1 pt-2 active:opacity-60"
    >
      <Icon source={icon} size={24} tone={tone} />
      <Typography
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        tone={tone}
        isCentered
        hasFixedSpace
      >
        {t(labelKey)}
      </Typography>
    </Pressable>
  );
});

export default function TabStrip({ state, navigation, insets }) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ name }, index) => (
        <TabButton
          key={name}
          routeName={name}
          isSelected={index === state.index}
          onSelect={navigation.navigate}
        />
      ))}
    </View>
  );
}
