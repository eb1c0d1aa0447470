import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { MASCOT_COLORS, VIEW_BOX } from './geometry';

const { face, shine } = MASCOT_COLORS;

const EYE_X_POSITIONS = [82, 118];
const SHINE_PATH = 'M51 112a52 52 0 0 1 18-26';
const CLOSED_EYES_PATH = 'M73 126q9-13 18 0M109 126q9-13 18 0';
const WORRIED_BROWS_PATH = 'M73 104l14-5M127 104l-14-5';
const MOUTH_PATHS = {
  content: 'M93 144q7 8 14 0',
  worried: 'M93 149q7-6 14 0',
  celebrating: 'M91 140h18a9 9 0 0 1-18 0z',
};

const BLINK_ANIMATION = {
  transformOrigin: '50% 57%',
  animationName: {
    '0%': { transform: [{ scaleY: 1 }] },
    '94%': { transform: [{ scaleY: 1 }] },
    '97%': { transform: [{ scaleY: 0.1 }] },
    '100%': { transform: [{ scaleY: 1 }] },
  },
  animationDuration: 4200,
  animationIterationCount: 'infinite',
};

export default function MascotFace({ width, height, mood, isMoving, Layer }) {
  const isCelebrating = mood === 'celebrating';
  const isWorried = mood === 'worried';

  return (
    <>
      <Svg width={width} height={height} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={face} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
          <Path d={SHINE_PATH} stroke={shine} strokeWidth={6} strokeOpacity={0.85} />
          <Path d={MOUTH_PATHS[mood]} fill={isCelebrating ? face : 'none'} />
          {isCelebrating && <Path d={CLOSED_EYES_PATH} />}
          {isWorried && <Path d={WORRIED_BROWS_PATH} strokeWidth={3} />}
        </G>
      </Svg>
      {!isCelebrating && (
        <Layer style={[StyleSheet.absoluteFill, isMoving && BLINK_ANIMATION]}>
          <Svg width={width} height={height} viewBox={VIEW_BOX}>
            {EYE_X_POSITIONS.map((x) => (
              <G key={x}>
                <Ellipse cx={x} cy={122} rx={11} ry={14} fill={shine} />
                <Ellipse cx={x + 1} cy={isWorried ? 126 : 123} rx={6.5} ry={8.5} fill={face} />
                <Circle cx={x + 3} cy={119.5} r={2.3} fill={shine} />
              </G>
            ))}
          </Svg>
        </Layer>
      )}
    </>
  );
}
