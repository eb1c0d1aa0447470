import { clsx } from 'clsx';
import { View } from 'react-native';

export default function Panel({ className, ...viewProps }) {
  return (
    <View
      className={clsx('rounded-card border border-border bg-surface', className)}
      {...viewProps}
    />
  );
}
