import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';
import { palettes } from '../../theme/colors';
import { useScheme } from '../../theme/useTheme';

const onGround = (theme: Theme, background: string): Theme => ({
  ...theme,
  colors: { ...theme.colors, background },
});

const THEMES = {
  light: onGround(DefaultTheme, palettes.light.background),
  dark: onGround(DarkTheme, palettes.dark.background),
};

export function NavigationProvider({ children }: PropsWithChildren) {
  return (
    <NavigationContainer
      theme={THEMES[useScheme()]}
      documentTitle={{ enabled: false }}
      // A covered screen stays mounted, so its field would keep the keyboard.
      onStateChange={Keyboard.dismiss}
    >
      {children}
    </NavigationContainer>
  );
}
