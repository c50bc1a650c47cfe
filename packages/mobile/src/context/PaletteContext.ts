// The current colours. App provides the system's; camera screens the dark ones.
import { createContext, useContext } from 'react';
import { LIGHT_PALETTE } from '../theme/palettes';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette() {
  return useContext(PaletteContext);
}
