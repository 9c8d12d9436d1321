import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { resizePhoto } from './resizePhoto';

// The document directory's path changes with each iOS update, so callers store only file names.
function getDirectory() {
  return new Directory(Paths.document, 'photos');
}

function getFile(fileName) {
  return new File(getDirectory(), fileName);
}

/** A file that remains is deleted at the next launch, or by the system if it is in the cache. */
function deleteIfPossible(file) {
  try {
    if (file.exists) file.delete();
  } catch (error) {
    if (error.code !== 'ERR_UNABLE_TO_DELETE') throw error;
  }
}

export const photoFiles = {
  /** Saves a resized copy outside the cache, which the system may purge, and resolves to its name. */
  async savePhoto(sourceUri) {
    const cachedFile = new File(await resizePhoto(sourceUri));
    const fileName = `${randomUUID()}.jpg`;
    getDirectory().create({ idempotent: true });
    await cachedFile.move(getFile(fileName));
    // The camera and the picker leave a full-size copy in the cache, which may have GPS metadata.
    if (sourceUri.startsWith(Paths.cache.uri)) deleteIfPossible(new File(sourceUri));
    return fileName;
  },

  getUri: fileName => getFile(fileName).uri,

  hasFile: fileName => getFile(fileName).exists,

  getUploadPart: fileName => ({ uri: getFile(fileName).uri, name: fileName, type: 'image/jpeg' }),

  deleteFile: fileName => deleteIfPossible(getFile(fileName)),

  listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(file => file.name) : [];
  },
};
