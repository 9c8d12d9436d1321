import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../context/ServicesContext';

export const PICK_PHOTO_MUTATION_KEY = ['pickPhoto'];

/** Saves a photo from the camera or the library as a photo file and calls `onPick(fileName)`. */
export function usePhotoPicker(onPick) {
  const { cameraPermission, imagePicker, photoFiles } = useDevice();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function captureIfPermitted() {
    const isGranted = (await cameraPermission.request()) === 'granted';
    setIsCameraDenied(!isGranted);
    return isGranted ? imagePicker.captureWithCamera() : null;
  }

  const mutation = useMutation({
    mutationKey: PICK_PHOTO_MUTATION_KEY,
    async mutationFn(getSourceUri) {
      setIsCameraDenied(false);
      const sourceUri = await getSourceUri();
      if (sourceUri) onPick(await photoFiles.savePhoto(sourceUri));
    },
  });

  return {
    capturePhoto: () => mutation.mutate(captureIfPermitted),
    choosePhoto: () => mutation.mutate(imagePicker.pickFromLibrary),
    isPicking: mutation.isPending,
    hasFailed: mutation.isError,
    isCameraDenied,
  };
}
