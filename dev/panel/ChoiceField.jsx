import { clsx } from 'clsx';
import { Pressable, Text, View } from 'react-native';

/** Pressing the selected choice clears it. */
export default function ChoiceField({ name, choices, value, onChange }) {
  return (
    <View className="gap-1">
      <Text className="text-detail text-muted">{name}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {choices.map((choice) => (
          <Pressable
            key={choice}
            role="button"
            onPress={() => onChange(choice === value ? undefined : choice)}
            className={clsx(
              'rounded-tile p-3',
              choice === value ? 'bg-accent' : 'bg-surface-muted',
            )}
          >
            <Text className={choice === value ? 'text-on-accent' : 'text-foreground'}>
              {choice}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
