import { HttpError } from '../httpError.js';

export function requireNoDeletionRequest({ deletionRequestedAt }) {
  if (deletionRequestedAt) {
    const message = `Deletion was requested at ${deletionRequestedAt.toISOString()}`;
    throw new HttpError(410, 'data_deleted', message);
  }
}
