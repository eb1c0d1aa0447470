import { Children } from 'react';
import { View } from 'react-native';

/** Lays buttons side by side, two to a line, and stacks them when their labels do not fit. */
export default function ButtonRow({ children }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.toArray(children).map((button) => (
        <View key={button.key} className="min-w-[46%] shrink grow">
          {button}
        </View>
      ))}
    </View>
  );
}
