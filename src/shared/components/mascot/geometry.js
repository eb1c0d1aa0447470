// All mascot coordinates refer to this view box.
export const VIEW_BOX_WIDTH = 200;
export const VIEW_BOX_HEIGHT = 216;
export const VIEW_BOX = `0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`;

export const FLASK_PATH = 'M80 34h40v32a64 64 0 1 1-40 0z';
export const BULB = { x: 100, y: 126.8, radius: 64 };

export const MASCOT_COLORS = {
  glass: '#D5E0FF',
  rim: '#2F5BEA',
  face: '#1D1F27',
  shine: '#FFFFFF',
};

/** Returns the style of a round view at a view box position. */
export function createCircleStyle({ x, y, radius }, scale) {
  return {
    position: 'absolute',
    left: (x - radius) * scale,
    top: (y - radius) * scale,
    width: 2 * radius * scale,
    height: 2 * radius * scale,
    borderRadius: radius * scale,
  };
}
