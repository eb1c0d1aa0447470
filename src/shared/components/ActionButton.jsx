import { clsx } from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette } from '../styles/usePalette';
import Icon from './Icon';
import Typography from './Typography';

const VARIANTS = {
  primary: { surface: 'border-foreground bg-foreground', tone: 'background' },
  secondary: { surface: 'border-border-strong bg-transparent', tone: 'foreground' },
  destructive: { surface: 'border-danger bg-danger', tone: 'background' },
};

export default function ActionButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  isBusy = false,
  className,
  testID,
}) {
  const palette = usePalette();
  const { surface, tone } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      testID={testID}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-button border px-3 py-2 active:opacity-70',
        surface,
        className,
      )}
    >
      {isBusy && <ActivityIndicator color={palette[tone]} />}
      {!isBusy && icon && <Icon source={icon} size={18} tone={tone} />}
      <Typography weight="semibold" tone={tone} isCentered className="shrink">
        {label}
      </Typography>
    </Pressable>
  );
}
