import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

async function pickImage(launchPicker) {
  const { canceled, assets } = await launchPicker({ mediaTypes: ['images'] });
  return canceled ? null : assets[0].uri;
}

export const imagePicker = {
  pickFromLibrary: () => pickImage(launchImageLibraryAsync),
  captureWithCamera: () => pickImage(launchCameraAsync),
};
