import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/**
 * Returns `selectState(services)`, for a value that depends on several stores or on the time. The
 * component renders again only when the value is no longer deeply equal.
 */
export function useDerivedState(selectState) {
  const services = useServices();
  const snapshotRef = useRef(undefined);

  const subscribe = useCallback(
    listener => {
      const unsubscribers = Object.values(services.stores).map(store => store.subscribe(listener));
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    [services]
  );

  return useSyncExternalStore(subscribe, () => {
    snapshotRef.current = replaceEqualDeep(snapshotRef.current, selectState(services));
    return snapshotRef.current;
  });
}
