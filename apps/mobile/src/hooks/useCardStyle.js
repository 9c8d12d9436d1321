import { CARD_SHADOW, radii, spacing } from '../../styles/layout';
import { useTheme } from './useTheme';

/** Returns the surface style that Card shares with pressable cards. */
export function useCardStyle() {
  const { colors } = useTheme();
  return {
    padding: spacing.base,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  };
}
