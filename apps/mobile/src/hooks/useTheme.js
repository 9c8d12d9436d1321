import { useColorScheme } from 'react-native';
import { palettes } from '../../styles/colors';

export function useTheme() {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { colors: palettes[colorScheme], colorScheme };
}
