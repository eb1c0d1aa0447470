import { clsx } from 'clsx';
import { View } from 'react-native';

export default function ProgressBar({ ratio, className }) {
  return (
    <View className={clsx('h-1.5 overflow-hidden rounded-full bg-border', className)}>
      <View className="h-full rounded-full bg-accent" style={{ width: `${ratio * 100}%` }} />
    </View>
  );
}
