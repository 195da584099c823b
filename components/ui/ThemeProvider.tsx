import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import { themes, type Theme, type ThemeName } from '@/src/theme';

const ThemeContext = createContext<Theme>(themes.dark);

interface ThemeProviderProps {
  themeName: ThemeName;
  children: ReactNode;
}

export function ThemeProvider({ themeName, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={themes[themeName]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
