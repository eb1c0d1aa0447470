import { createContext, useContext } from 'react';

export const PaletteContext = createContext(null);

/** Returns the theme's colors, for props that take no class name. */
export function usePalette() {
  return useContext(PaletteContext);
}
