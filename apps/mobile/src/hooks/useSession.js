import { useDerivedState } from './useDerivedState';

function selectSession({ stores }) {
  if (!stores.runtime.getState().isRestored) return { status: 'restoring', signOutReason: null };
  const { participant, signOutReason } = stores.session.getState();
  return { status: participant ? 'signedIn' : 'signedOut', signOutReason };
}

export function useSession() {
  return useDerivedState(selectSession);
}
