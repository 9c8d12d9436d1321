const SESSION_ERROR_CODES = ['invalid_access_token', 'invalid_refresh_token', 'session_changed'];

/** Translates `error.code`. An error without a translated code gets the general message. */
export function getErrorMessage(t, error) {
  const code = SESSION_ERROR_CODES.includes(error.code) ? 'session_expired' : error.code;
  return t([`errors.${code}`, 'errors.unknown']);
}
