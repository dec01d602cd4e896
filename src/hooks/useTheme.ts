/** The theme in force, for the few things that take a colour and not a class. */
import { createContext, useContext } from 'react';

import { PALETTES, type ThemeName } from '@/constants/themes';

export const ThemeContext = createContext<ThemeName>('dark');

export const useThemeName = () => useContext(ThemeContext);

export const usePalette = () => PALETTES[useThemeName()];
