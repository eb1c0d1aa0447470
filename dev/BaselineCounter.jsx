import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';

/** The bare screen that the benchmark compares the app with. */
export default function BaselineCounter() {
  const [count, setCount] = useState(0);

  return (
    <View style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}>
      <Pressable testID="baseline-counter" onPress={() => setCount(count + 1)}>
        <Text style={{ fontSize: 32, padding: 24 }}>{count}</Text>
      </Pressable>
    </View>
  );
}
