function createJpegBlob(dataUri) {
  const [, base64] = dataUri.split(',');
  const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
  return new Blob([bytes], { type: 'image/jpeg' });
}

/** Keeps each photo as the JPEG data URI that `encodePhoto(sourceUri)` resolves to. */
export function createFakePhotoFiles(store, encodePhoto) {
  const getDataUri = fileName => store.getState().photoFiles[fileName];

  return {
    async savePhoto(sourceUri) {
      if (store.getState().storageFailures.photoFiles?.includes('write')) {
        throw new Error('Simulated write failure of photoFiles');
      }
      const fileName = `${crypto.randomUUID()}.jpg`;
      const dataUri = await encodePhoto(sourceUri);
      store.setState(state => ({ photoFiles: { ...state.photoFiles, [fileName]: dataUri } }));
      return fileName;
    },
    // The fragment makes the URI depend on documentDirectory, which changes with each iOS update.
    getUri: fileName =>
      `${getDataUri(fileName) ?? 'data:,'}#${store.getState().documentDirectory}${fileName}`,
    hasFile: fileName => getDataUri(fileName) !== undefined,
    getUploadPart: fileName => createJpegBlob(getDataUri(fileName)),
    deleteFile(fileName) {
      const { [fileName]: deletedFile, ...photoFiles } = store.getState().photoFiles;
      store.setState({ photoFiles });
    },
    listFileNames: () => Object.keys(store.getState().photoFiles),
  };
}
