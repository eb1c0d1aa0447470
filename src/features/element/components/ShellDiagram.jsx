import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { countShellElectrons } from '../../../content/electronShells';
import { usePalette } from '../../../shared/styles/usePalette';
import { createShellPaths, SHELL_VIEW_BOX } from '../lib/shellPaths';

export default function ShellDiagram({ electronConfig, size }) {
  const { t } = useTranslation();
  const color = usePalette()['on-category'];
  const electronCounts = countShellElectrons(electronConfig);
  const { orbitsPath, particlesPath } = createShellPaths(electronCounts);

  return (
    <View
      accessible
      role="img"
      aria-label={t('card.shells', { electronCounts: electronCounts.join(', ') })}
    >
      <Svg width={size} height={size} viewBox={SHELL_VIEW_BOX}>
        <Path d={orbitsPath} fill="none" stroke={color} strokeOpacity={0.28} />
        <Path d={particlesPath} fill={color} />
      </Svg>
    </View>
  );
}
