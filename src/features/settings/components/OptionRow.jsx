import ChevronRight from 'lucide-static/icons/chevron-right.svg';
import { Pressable, View } from 'react-native';
import Icon from '../../../shared/components/Icon';
import Typography from '../../../shared/components/Typography';

/** A settings row. It is a button with `onPress`, and holds a switch or the like with `control`. */
export default function OptionRow({
  icon,
  label,
  warning,
  value,
  control,
  tone = 'foreground',
  hasChevron = false,
  onPress,
  testID,
}) {
  const spokenLabel = value ? `${label}, ${value}` : label;
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 py-2">
      <Icon source={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Typography weight="medium" tone={tone} className="shrink">
            {label}
          </Typography>
          {value && (
            <Typography
              variant="detail"
              weight={onPress ? 'bold' : 'medium'}
              tone={onPress ? 'foreground' : 'muted'}
              className="shrink"
            >
              {value}
            </Typography>
          )}
        </View>
        {warning && (
          <Typography variant="caption" tone="danger">
            {warning}
          </Typography>
        )}
      </View>
      {control}
      {hasChevron && <Icon source={ChevronRight} size={18} tone="muted" isDirectional />}
    </View>
  );

  if (control) {
    // The control is the accessible element; the row only enlarges its touch target.
    return (
      <Pressable accessible={false} onPress={onPress}>
        {content}
      </Pressable>
    );
  }
  if (!onPress) {
    return (
      <View accessible aria-label={spokenLabel}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={onPress}
      testID={testID}
      className="active:opacity-60"
    >
      {content}
    </Pressable>
  );
}
