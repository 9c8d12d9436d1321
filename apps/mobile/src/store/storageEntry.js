import { StorageError } from './storageError';

// Increment this when a stored shape changes, and convert the earlier versions in `parseEntry`.
const FORMAT_VERSION = 1;

function parseEntry(text) {
  const { version, value } = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(`Format version ${version} is not the supported version ${FORMAT_VERSION}`);
  }
  return value;
}

/** Gives access to one versioned JSON value in `storage`. Every failure is a StorageError. */
export function createStorageEntry(storage, name) {
  const key = `nosenote.${name}`;

  async function accessStorage(operation) {
    try {
      return await operation();
    } catch (error) {
      throw new StorageError(key, error);
    }
  }

  return {
    readValue: () =>
      accessStorage(async () => {
        const text = await storage.getItem(key);
        return text ? parseEntry(text) : null;
      }),
    writeValue: value =>
      accessStorage(() => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }))),
    removeValue: () => accessStorage(() => storage.removeItem(key)),
  };
}
