import { createContext, useContext } from 'react';
import { palette } from './palette';

/** `light` or `dark`. A context, so that one listener follows the system, and not one for every icon. */
export const ThemeNameContext = createContext('light');

export const useColors = () => palette[useContext(ThemeNameContext)];
