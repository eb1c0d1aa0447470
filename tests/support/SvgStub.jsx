import { View } from 'react-native';

/** Replaces the component that Metro builds from an imported SVG file. */
export default function SvgStub({ style }) {
  return <View testID="icon" style={style} />;
}
