// Every console query and the export restrict their rows with a knex modifier from this module.
// A scope is `{ countryCodes }`, where null means every country.

/** Intersects the countries that `teamMember` may see with the optional `countryCode` filter. */
export function buildScope(teamMember, countryCode) {
  const permittedCodes = teamMember.role === 'admin' ? null : teamMember.countryCodes;
  if (!countryCode) return { countryCodes: permittedCodes };
  const isPermitted = permittedCodes === null || permittedCodes.includes(countryCode);
  return { countryCodes: isPermitted ? [countryCode] : [] };
}

/** Restricts by country only. Use it for what outlasts a deletion request, such as payment. */
export function applyCountryScope(query, { countryCodes }, column = 'participants.countryCode') {
  if (countryCodes !== null) query.whereIn(column, countryCodes);
}

/** Restricts a query on `participants` by country, and hides those who requested deletion. */
export function applyParticipantScope(query, scope) {
  query.modify(applyCountryScope, scope).whereNull('participants.deletionRequestedAt');
}

/**
 * A deletion request hides the earlier threads from the team and from the participant, so no
 * message can be sent to a thread that the team cannot read. Later threads stay visible to both.
 */
export function hideThreadsPendingDeletion(query) {
  query.where(condition =>
    condition
      .whereNull('participants.deletionRequestedAt')
      .orWhere('threads.isAfterDeletionRequest', true)
  );
}

/** Restricts a query on `threads` joined with `participants`. */
export function applyThreadScope(query, scope) {
  query.modify(applyCountryScope, scope).modify(hideThreadsPendingDeletion);
}
