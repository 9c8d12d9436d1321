import { useParticipant } from './useParticipant';
import { usePreferences } from './usePreferences';
import { useSession } from './useSession';

function listSignInRouteNames({ hasChosenLanguage, pendingSignIn }) {
  if (pendingSignIn) return ['PhoneEntry', 'CodeEntry'];
  return hasChosenLanguage ? ['PhoneEntry'] : [];
}

function listOnboardingRouteNames({ eligibilityConfirmed, consentVersion }) {
  if (consentVersion) return ['Eligibility', 'Consent', 'WakingHours'];
  return eligibilityConfirmed ? ['Eligibility', 'Consent'] : ['Eligibility'];
}

/** Returns the setup stack from the language picker up to the first unfinished step. */
export function useSetupNavigationState() {
  const { status } = useSession();
  const participant = useParticipant();
  const preferences = usePreferences();

  const stepRouteNames =
    status === 'signedIn'
      ? listOnboardingRouteNames(participant)
      : listSignInRouteNames(preferences);
  // A fixed key keeps a route mounted when the stack is reset.
  const routes = ['Language', ...stepRouteNames].map(name => ({ name, key: name }));
  return { index: routes.length - 1, routes };
}
