import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useDevice } from '../context/ServicesContext';

/** Saves a photo from the camera or the library as a photo file and calls `onPick(fileName)`. */
export function usePhotoPicker(onPick) {
  const { cameraPermission, imagePicker, photoFiles } = useDevice();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function captureIfPermitted() {
    const isGranted = (await cameraPermission.requestPermission()) === 'granted';
    setIsCameraDenied(!isGranted);
    return isGranted ? imagePicker.captureWithCamera() : null;
  }

  const { mutate, reset, isPending, isError } = useMutation({
    async mutationFn(getSourceUri) {
      setIsCameraDenied(false);
      const sourceUri = await getSourceUri();
      if (sourceUri) onPick(await photoFiles.savePhoto(sourceUri));
    },
  });

  // On iOS a modal route dismisses the picker, whose promise then never settles, so a blur resets.
  useFocusEffect(useCallback(() => reset, [reset]));

  return {
    capturePhoto: () => mutate(captureIfPermitted),
    choosePhoto: () => mutate(imagePicker.pickFromLibrary),
    isPicking: isPending,
    hasFailed: isError,
    isCameraDenied,
  };
}
