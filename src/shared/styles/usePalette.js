import { useColorScheme } from 'react-native';
import palettes from './palettes.json';

/** Returns the theme's colors, for props that take no class name. */
export function usePalette() {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
