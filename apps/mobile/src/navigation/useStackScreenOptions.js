import { useReducedMotion } from '../hooks/useReducedMotion';

/** The options that both stacks share. Their screen layouts render the headers. */
export function useStackScreenOptions() {
  const isMotionReduced = useReducedMotion();
  return { headerShown: false, animation: isMotionReduced ? 'none' : 'default' };
}
