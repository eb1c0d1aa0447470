import { View } from 'react-native';
import Mascot from './mascot/Mascot';
import Panel from './Panel';
import Typography from './Typography';

/** An explanation, an empty state or a milestone. The remaining props go to the mascot. */
export default function MascotMessage({ title, text, ...mascotProps }) {
  return (
    <View className="flex-row items-start gap-2 pt-1">
      <Mascot height={72} {...mascotProps} />
      <Panel className="flex-1 gap-0.5 px-4 py-3.5">
        {title && (
          <Typography role="heading" weight="semibold">
            {title}
          </Typography>
        )}
        {text && <Typography>{text}</Typography>}
      </Panel>
    </View>
  );
}
