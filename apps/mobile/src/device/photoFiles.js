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

export const photoFiles = {
  /** Saves a resized copy outside the cache, which the system may purge, and resolves to its name. */
  async savePhoto(sourceUri) {
    const cachedFile = new File(await resizePhoto(sourceUri));
    const fileName = `${randomUUID()}.jpg`;
    getDirectory().create({ idempotent: true });
    await cachedFile.move(getFile(fileName));
    return fileName;
  },

  getUri: fileName => getFile(fileName).uri,

  hasFile: fileName => getFile(fileName).exists,

  getUploadPart: fileName => ({ uri: getFile(fileName).uri, name: fileName, type: 'image/jpeg' }),

  deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },

  listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(file => file.name) : [];
  },
};
