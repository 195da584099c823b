import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';

import { CelebrationHost } from '@/components/progress/CelebrationHost';
import { DialogHost } from '@/components/ui/DialogHost';
import { useTheme } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';

/** The navigation container, with the layers that draw above every screen. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const { accent, background, border, text } = useTheme().colors;
  const theme: Theme = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, primary: accent, card: background, background, border, text },
  };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <CelebrationHost />
      <DialogHost />
      <ToastHost />
    </NavigationContainer>
  );
}
