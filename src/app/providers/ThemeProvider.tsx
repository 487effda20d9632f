import { useEffect, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useServices } from '../../services/useServices';
import { useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/selectors/records';
import { SchemeContext } from '../../theme/useTheme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { display } = useServices();
  const { theme } = useAppSelector(selectSettings);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;

  useEffect(() => display.applyTheme(theme), [display, theme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </SchemeContext>
  );
}
