/** A failed read or write of the phone's storage. Like an ApiError, it has a `code` to translate. */
export class StorageError extends Error {
  constructor(key, cause) {
    super(`Storage access failed for key ${key}: ${cause.message}`, { cause });
    this.name = 'StorageError';
    this.code = 'storage_failed';
  }
}

export function ignoreStorageError(error) {
  if (!(error instanceof StorageError)) throw error;
}
