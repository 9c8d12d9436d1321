import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDirection } from '../hooks/useDirection';
import { useTheme } from '../hooks/useTheme';

export function ThemedNavigationContainer(containerProps) {
  const { colors, colorScheme } = useTheme();
  const direction = useDirection();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.screenGradient[0] },
    }),
    [colors, colorScheme]
  );

  return <NavigationContainer theme={theme} direction={direction} {...containerProps} />;
}
