import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { CATEGORY_COLORS } from '../../styles/categoryColors';
import { LEFT_TO_RIGHT } from '../../styles/layout';
import { usePalette } from '../../styles/usePalette';
import { FLASK_PATH, MASCOT_COLORS, VIEW_BOX, VIEW_BOX_HEIGHT, VIEW_BOX_WIDTH } from './geometry';
import MascotBubbles from './MascotBubbles';
import MascotFace from './MascotFace';
import MascotLiquid from './MascotLiquid';

/**
 * The flask. `fillLevel` is 0 to 3, and `mood` is 'content', 'worried' or 'celebrating'. Its moving
 * parts are separate views, so that animating them never redraws an SVG.
 */
function Mascot({
  height,
  fillLevel = 2,
  category = 'nonmetal',
  mood = 'content',
  isAnimated = false,
  isPaused = false,
}) {
  const palette = usePalette();
  const canMove = !useReducedMotion() && isAnimated;
  const isMoving = canMove && !isPaused;
  // A plain view mounts faster than an animated one.
  const Layer = canMove ? Animated.View : View;
  const scale = height / VIEW_BOX_HEIGHT;
  const width = VIEW_BOX_WIDTH * scale;

  return (
    <View aria-hidden testID={`mascot-${mood}`} style={{ ...LEFT_TO_RIGHT, width, height }}>
      <Svg width={width} height={height} viewBox={VIEW_BOX}>
        <Ellipse cx={100} cy={207} rx={44} ry={6} fill={palette.border} />
        <Path d={FLASK_PATH} fill={MASCOT_COLORS.glass} />
        <Rect x={70} y={24} width={60} height={15} rx={7.5} fill={MASCOT_COLORS.rim} />
      </Svg>
      <MascotLiquid
        scale={scale}
        fillLevel={fillLevel}
        hasLevelTransition={canMove}
        color={CATEGORY_COLORS[category]}
        isMoving={isMoving}
        Layer={Layer}
      />
      <MascotFace width={width} height={height} mood={mood} isMoving={isMoving} Layer={Layer} />
      {mood !== 'worried' && (
        <MascotBubbles
          scale={scale}
          color={CATEGORY_COLORS[category]}
          hasConfetti={mood === 'celebrating'}
          isMoving={isMoving}
          Layer={Layer}
        />
      )}
    </View>
  );
}

export default memo(Mascot);
