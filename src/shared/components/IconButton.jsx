import { clsx } from 'clsx';
import { Pressable } from 'react-native';
import Icon from './Icon';

export default function IconButton({
  label,
  onPress,
  isDisabled = false,
  tone = 'foreground',
  size = 24,
  className,
  testID,
  ...iconProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      className={clsx('min-h-11 min-w-11 items-center justify-center active:opacity-50', className)}
    >
      <Icon {...iconProps} size={size} tone={isDisabled ? 'border-strong' : tone} />
    </Pressable>
  );
}
