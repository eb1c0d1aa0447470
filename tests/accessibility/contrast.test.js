import { hex as getContrastRatio } from 'wcag-contrast';
import { CATEGORY_COLORS } from '../../src/shared/styles/categoryColors';
import palettes from '../../src/shared/styles/palettes.json';

const NEUTRAL_SURFACES = [
  'background',
  'surface',
  'surface-muted',
  'accent-subtle',
  'warning-subtle',
];
const SURFACES_BY_TONE = {
  foreground: [...NEUTRAL_SURFACES, 'success-subtle', 'danger-subtle'],
  muted: [...NEUTRAL_SURFACES, 'success-subtle'],
  accent: NEUTRAL_SURFACES,
  success: ['surface', 'success-subtle'],
  danger: ['surface', 'danger-subtle', 'warning-subtle'],
  background: ['foreground', 'danger', 'success'],
  'on-accent': ['accent'],
};
const TEXT_PAIRS = Object.entries(SURFACES_BY_TONE).flatMap(([tone, surfaces]) =>
  surfaces.map((surface) => [tone, surface]),
);

describe.each(Object.entries(palettes))('the %s theme', (_theme, palette) => {
  test.each(TEXT_PAIRS)('has a contrast of 4.5 for %s text on %s', (tone, surface) => {
    expect(getContrastRatio(palette[tone], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(CATEGORY_COLORS))(
    'has a contrast of 4.5 on a %s tile',
    (_category, color) => {
      expect(getContrastRatio(palette['on-category'], color)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
