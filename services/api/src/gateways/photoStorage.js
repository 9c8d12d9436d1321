import path from 'node:path';

/** Creates the store of JPEG files under `photoDirectory`, which several processes can share. */
export function createPhotoStorage(photoDirectory) {
  function getPhotoPath(photoKey) {
    return path.join(photoDirectory, `${photoKey}.jpg`);
  }

  return { getPhotoPath };
}
