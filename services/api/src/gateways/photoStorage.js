import { mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

const SHARD_NAME_LENGTH = 2;
const SHARD_NAME_PATTERN = /^[0-9a-f]{2}$/;
const FILE_NAME_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.jpg$/;

async function syncDirectory(directory) {
  const directoryHandle = await open(directory);
  try {
    await directoryHandle.sync();
  } finally {
    await directoryHandle.close();
  }
}

function convertMissingFileToNull(error) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/**
 * Creates the store of JPEG files under `photoDirectory`, which several processes can share. The
 * first two characters of a photo's key name its subdirectory, which gives 256 shards.
 */
export function createPhotoStorage(photoDirectory) {
  const durableShardDirectories = new Set();

  function getPhotoPath(photoKey) {
    return path.join(photoDirectory, photoKey.slice(0, SHARD_NAME_LENGTH), `${photoKey}.jpg`);
  }

  async function ensureShardDirectory(shardDirectory) {
    const createdPath = await mkdir(shardDirectory, { recursive: true });
    // Another process may have created the directory and been killed before it synced the parent.
    if (!createdPath && durableShardDirectories.has(shardDirectory)) return;
    await syncDirectory(photoDirectory);
    durableShardDirectories.add(shardDirectory);
  }

  /** Resolves once the file and its directory entries would survive a power failure. */
  async function savePhoto(photoKey, jpeg) {
    const photoPath = getPhotoPath(photoKey);
    const shardDirectory = path.dirname(photoPath);
    await ensureShardDirectory(shardDirectory);
    await writeFile(photoPath, jpeg, { flush: true });
    await syncDirectory(shardDirectory);
  }

  /** Resolves to the JPEG as a Buffer, or to null if the file does not exist. */
  function readPhoto(photoKey) {
    return readFile(getPhotoPath(photoKey)).catch(convertMissingFileToNull);
  }

  /** Resolves to the file's modification time, or to null if the file does not exist. */
  async function getSavedAt(photoKey) {
    const stats = await stat(getPhotoPath(photoKey)).catch(convertMissingFileToNull);
    return stats && stats.mtime;
  }

  /** Succeeds if the file does not exist. */
  function deletePhoto(photoKey) {
    return rm(getPhotoPath(photoKey), { force: true });
  }

  /** Yields the keys of the stored files, one array per shard. */
  async function* listPhotoKeysByShard() {
    const entryNames = (await readdir(photoDirectory).catch(convertMissingFileToNull)) ?? [];
    for (const shardName of entryNames.filter(name => SHARD_NAME_PATTERN.test(name))) {
      const fileNames = await readdir(path.join(photoDirectory, shardName));
      yield fileNames
        .filter(fileName => FILE_NAME_PATTERN.test(fileName))
        .map(fileName => path.parse(fileName).name);
    }
  }

  return { getPhotoPath, savePhoto, readPhoto, getSavedAt, deletePhoto, listPhotoKeysByShard };
}
