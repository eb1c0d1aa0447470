import { View } from 'react-native';
import Icon from './Icon';
import Typography from './Typography';

export default function IconHeading({ icon, iconTone, title }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon source={icon} size={18} tone={iconTone} />
      <Typography role="heading" weight="semibold" className="flex-1">
        {title}
      </Typography>
    </View>
  );
}
