import { createContext, useContext } from 'react';

export const MemberContext = createContext(null);

/** Returns the signed-in team member. */
export function useMember() {
  return useContext(MemberContext);
}
