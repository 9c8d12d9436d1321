import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { imagePicker } from '../../../src/device/imagePicker';

jest.mock('expo-image-picker');

describe.each([
  ['pickFromLibrary', launchImageLibraryAsync],
  ['captureWithCamera', launchCameraAsync],
])('%s', (methodName, launchPicker) => {
  beforeEach(() => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.heic' }] });
  });

  test('requests images only', async () => {
    await imagePicker[methodName]();

    expect(launchPicker).toHaveBeenCalledWith({ mediaTypes: ['images'] });
  });

  test('resolves to the URI of the image', async () => {
    expect(await imagePicker[methodName]()).toBe('file:///photo.heic');
  });

  test('resolves to null when cancelled', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await imagePicker[methodName]()).toBeNull();
  });
});
