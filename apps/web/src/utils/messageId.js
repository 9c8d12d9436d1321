/**
 * Adds the id on which the server deduplicates a message. An unchanged retry of the failed
 * `mutation` reuses its id. An edited one gets a new id, or the server could discard the edit.
 */
export function addMessageId(fields, mutation) {
  const isUnchangedRetry =
    mutation.isError &&
    Object.entries(fields).every(([name, value]) => mutation.variables[name] === value);
  return { ...fields, id: isUnchangedRetry ? mutation.variables.id : crypto.randomUUID() };
}
