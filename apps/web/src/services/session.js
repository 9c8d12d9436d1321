import { matchQuery } from '@tanstack/react-query';
import { queryClient, SESSION_QUERY_KEY } from './queryClient.js';
import { teamApi } from './teamApi.js';

function getCachedMember() {
  return queryClient.getQueryData(SESSION_QUERY_KEY)?.member ?? null;
}

function clearStudyData() {
  queryClient.removeQueries({
    predicate: query => !matchQuery({ queryKey: SESSION_QUERY_KEY }, query),
  });
}

/** Resolves to `{ member, isSignedIn }`. An expired session keeps its `member`. */
export async function fetchSession() {
  try {
    const member = await teamApi.getCurrentMember();
    if (member.id !== getCachedMember()?.id) clearStudyData();
    return { member, isSignedIn: true };
  } catch (error) {
    if (error.code !== 'invalid_session') throw error;
    return { member: getCachedMember(), isSignedIn: false };
  }
}

export async function signIn(credentials) {
  await teamApi.signIn(credentials);
  await queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY }, { throwOnError: true });
}

export async function signOut() {
  try {
    await teamApi.signOut();
  } catch (error) {
    // An expired session is already signed out.
    if (error.code !== 'invalid_session') throw error;
  }
  queryClient.setQueryData(SESSION_QUERY_KEY, { member: null, isSignedIn: false });
  clearStudyData();
}
