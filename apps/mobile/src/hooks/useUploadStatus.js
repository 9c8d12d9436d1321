import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsOffline } from './useIsOffline';
import { useSyncState } from './useSyncState';

/** Returns the `syncState` of a response just submitted, or `sending` during its first attempt. */
export function useUploadStatus(responseId) {
  const { sync } = useServices();
  const isOffline = useIsOffline();
  const syncState = useSyncState(responseId);
  const [hasFirstAttemptEnded, setHasFirstAttemptEnded] = useState(false);

  useEffect(() => {
    sync.waitUntilIdle().then(() => setHasFirstAttemptEnded(true));
  }, [sync]);

  const isSending = syncState === 'pending' && !isOffline && !hasFirstAttemptEnded;
  return isSending ? 'sending' : syncState;
}
