import { CATEGORY_COLORS } from '../../styles/categoryColors';
import { createCircleStyle } from './geometry';

const BUBBLES = [
  { x: 108, y: 12, radius: 6 },
  { x: 91, y: 8, radius: 3.5 },
];
const CONFETTI = [
  { x: 26, y: 52, radius: 6, color: CATEGORY_COLORS['alkali-metal'] },
  { x: 172, y: 44, radius: 7, color: CATEGORY_COLORS.nonmetal },
  { x: 186, y: 96, radius: 4, color: CATEGORY_COLORS.lanthanide },
  { x: 12, y: 104, radius: 4, color: CATEGORY_COLORS.halogen },
  { x: 50, y: 18, radius: 4, color: CATEGORY_COLORS.actinide },
  { x: 150, y: 14, radius: 4, color: CATEGORY_COLORS['alkaline-earth-metal'] },
];
const RISE_DISTANCE = 7;

function createRiseAnimation(scale, index) {
  return {
    animationName: {
      '0%': { opacity: 0, transform: [{ translateY: RISE_DISTANCE * scale }] },
      '15%': { opacity: 1 },
      '80%': { opacity: 1 },
      '100%': { opacity: 0, transform: [{ translateY: -RISE_DISTANCE * scale }] },
    },
    // Different durations keep the circles out of phase.
    animationDuration: 2200 + index * 370,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  };
}

export default function MascotBubbles({ scale, color, hasConfetti, isMoving, Layer }) {
  const circles = hasConfetti ? [...BUBBLES, ...CONFETTI] : BUBBLES;

  return circles.map((circle, index) => (
    <Layer
      key={index}
      style={[
        createCircleStyle(circle, scale),
        { backgroundColor: circle.color ?? color },
        isMoving && createRiseAnimation(scale, index),
      ]}
    />
  ));
}
