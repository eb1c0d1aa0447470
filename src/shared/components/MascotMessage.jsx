import { View } from 'react-native';
import { useIsShortScreen } from '../styles/layout';
import Mascot from './mascot/Mascot';
import Panel from './Panel';
import Typography from './Typography';

/** An explanation or an empty state. The remaining props go to the mascot. */
export default function MascotMessage({ title, text, ...mascotProps }) {
  const isShortScreen = useIsShortScreen();
  const heading = title && (
    <Typography role="heading" weight="semibold" className="shrink">
      {title}
    </Typography>
  );
  const body = text && <Typography className="shrink">{text}</Typography>;

  // On a small screen the text needs the full width, so the mascot is inside the panel.
  if (isShortScreen) {
    return (
      <Panel className="gap-1 px-4 py-3">
        <View className="flex-row items-center gap-2">
          <Mascot height={48} {...mascotProps} />
          {heading ?? body}
        </View>
        {heading && body}
      </Panel>
    );
  }
  return (
    <View className="flex-row items-start gap-2 pt-1">
      <Mascot height={72} {...mascotProps} />
      <Panel className="flex-1 gap-0.5 px-4 py-3.5">
        {heading}
        {body}
      </Panel>
    </View>
  );
}
