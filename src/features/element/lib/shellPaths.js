export const SHELL_VIEW_BOX = '-80 -80 160 160';

const NUCLEUS_RADIUS = 10;
const MAX_SHELL_RADIUS = 75;
const MAX_SHELL_SPACING = 44;
// Rotates each shell differently, so that the electrons do not line up.
const ROTATION_PER_RADIUS = 0.03;

function createCirclePath(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${(x - radius).toFixed(2)} ${y.toFixed(2)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

function createElectronsPath(electronCount, shellRadius, electronRadius) {
  return Array.from({ length: electronCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / electronCount + shellRadius * ROTATION_PER_RADIUS;
    const x = shellRadius * Math.sin(angle);
    const y = -shellRadius * Math.cos(angle);
    return createCirclePath(x, y, electronRadius);
  }).join('');
}

/** Returns two SVG paths, because a node for each of up to 118 electrons mounts slowly. */
export function createShellPaths(electronCounts) {
  const shellCount = electronCounts.length;
  const spacing = Math.min(MAX_SHELL_SPACING, (MAX_SHELL_RADIUS - NUCLEUS_RADIUS) / shellCount);
  // Electrons shrink as the shells get closer together.
  const electronRadius = 6 - shellCount / 2;

  let orbitsPath = '';
  let particlesPath = createCirclePath(0, 0, NUCLEUS_RADIUS);
  electronCounts.forEach((electronCount, index) => {
    const shellRadius = NUCLEUS_RADIUS + spacing * (index + 1);
    orbitsPath += createCirclePath(0, 0, shellRadius);
    particlesPath += createElectronsPath(electronCount, shellRadius, electronRadius);
  });
  return { orbitsPath, particlesPath };
}
