import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { BULB, createCircleStyle, MASCOT_COLORS } from './geometry';

// Distance from the top of the bulb to the liquid, by fill level.
const SURFACE_OFFSETS = [98, 70, 38, 4];
const WAVE_WIDTH = 160;
const WAVE_HEIGHT = 128;
const WAVE_PATH = 'M0 6q20-10 40 0t40 0t40 0t40 0V128H0z';
const WAVE_TRAVEL = WAVE_WIDTH - 2 * BULB.radius;
const LEVEL_TRANSITION = { transitionProperty: 'transform', transitionDuration: 300 };

export default function MascotLiquid({
  scale,
  fillLevel,
  color,
  hasLevelTransition,
  isMoving,
  Layer,
}) {
  const levelStyle = {
    transform: [{ translateY: SURFACE_OFFSETS[fillLevel] * scale }],
  };
  const waveAnimation = {
    animationName: {
      from: { transform: [{ translateX: 0 }] },
      to: { transform: [{ translateX: -WAVE_TRAVEL * scale }] },
    },
    animationDuration: 2600,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };

  return (
    <View style={{ ...createCircleStyle(BULB, scale), overflow: 'hidden' }}>
      <Layer style={[levelStyle, hasLevelTransition && LEVEL_TRANSITION]}>
        <Layer style={[{ width: WAVE_WIDTH * scale }, isMoving && waveAnimation]}>
          <Svg
            width={WAVE_WIDTH * scale}
            height={WAVE_HEIGHT * scale}
            viewBox={`0 0 ${WAVE_WIDTH} ${WAVE_HEIGHT}`}
          >
            <Path d={WAVE_PATH} fill={color} />
            <Circle cx={116} cy={44} r={5} fill={MASCOT_COLORS.shine} fillOpacity={0.5} />
            <Circle cx={44} cy={68} r={3.5} fill={MASCOT_COLORS.shine} fillOpacity={0.5} />
            <Circle cx={104} cy={104} r={3} fill={MASCOT_COLORS.shine} fillOpacity={0.5} />
          </Svg>
        </Layer>
      </Layer>
    </View>
  );
}
