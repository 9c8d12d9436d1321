import { ApiError } from '@nosenote/http-client';
import { StorageError } from '../store/storageError';

export class PromptExpiredError extends Error {
  constructor() {
    super('The submit deadline of the draft has passed');
    this.name = 'PromptExpiredError';
    this.code = 'prompt_expired';
  }
}

/** Distinguishes a failure of the network, the API or storage from a programming error. */
export function isOperationalError(error) {
  return error instanceof ApiError || error instanceof StorageError;
}

/** The rejection handler of a call that is best effort or is repeated by a later sync. */
export function ignoreOperationalError(error) {
  if (!isOperationalError(error)) throw error;
}
