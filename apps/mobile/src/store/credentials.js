import { createStorageEntry } from './storageEntry';
import { ignoreStorageError } from './storageError';

/** Gives access to the two values in secure storage: the device id and the refresh token. */
export function createCredentials({ secureStorage, createUuid }) {
  const deviceIdEntry = createStorageEntry(secureStorage, 'deviceId');
  const tokenEntry = createStorageEntry(secureStorage, 'refreshToken');

  async function getDeviceId() {
    const storedDeviceId = await deviceIdEntry.readValue();
    if (storedDeviceId) return storedDeviceId;
    const deviceId = createUuid();
    await deviceIdEntry.writeValue(deviceId);
    return deviceId;
  }

  /** The token is stored with its `participantId`, so a kill during sign-in cannot mismatch them. */
  async function getRefreshToken(participantId) {
    const stored = await tokenEntry.readValue();
    return stored?.participantId === participantId ? stored.refreshToken : null;
  }

  return {
    getDeviceId,
    getRefreshToken,
    saveRefreshToken: (participantId, refreshToken) =>
      tokenEntry.writeValue({ participantId, refreshToken }),
    // A failed deletion is repeated at the next launch.
    deleteRefreshToken: () => tokenEntry.removeValue().catch(ignoreStorageError),
  };
}
