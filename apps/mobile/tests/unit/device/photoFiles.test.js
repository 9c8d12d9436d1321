import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { photoFiles } from '../../../src/device/photoFiles';

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock('expo-crypto', () => ({ randomUUID: () => 'photo-1' }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(size = { width: 4000, height: 3000 }) {
  const cachedFile = new File(Paths.cache, 'resized.jpg');
  cachedFile.write('jpeg');
  const saveAsync = jest.fn(async () => ({ uri: cachedFile.uri }));
  const image = { ...size, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

afterEach(() => photoFiles.listFileNames().forEach(photoFiles.deleteFile));

test('lists no file before a photo is saved', () => {
  expect(photoFiles.listFileNames()).toEqual([]);
});

test('ignores the deletion of a missing file', () => {
  expect(() => photoFiles.deleteFile('missing.jpg')).not.toThrow();
});

test.each([
  [4000, 3000, { width: 1600, height: 1200 }],
  [3000, 4000, { width: 1200, height: 1600 }],
  [4608, 1976, { width: 1600, height: 686 }],
])('resizes %i×%i to %j', async (width, height, expectedSize) => {
  const { context } = mockSourceImage({ width, height });

  await photoFiles.savePhoto('file:///source.heic');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small photo', async () => {
  const { context } = mockSourceImage({ width: 800, height: 600 });

  await photoFiles.savePhoto('file:///source.heic');

  expect(context.resize).not.toHaveBeenCalled();
});

test('encodes a small photo again as JPEG', async () => {
  const { image } = mockSourceImage({ width: 800, height: 600 });

  await photoFiles.savePhoto('file:///source.heic');

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the bitmap when encoding fails', async () => {
  const { image } = mockSourceImage();
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(photoFiles.savePhoto('file:///source.heic')).rejects.toThrow('ENOSPC');

  expect(image.release).toHaveBeenCalled();
});

test.each([
  ['cache', false],
  ['document', true],
])('a saved source in the %s directory still exists: %s', async (directoryName, expectedExists) => {
  mockSourceImage();
  const sourceFile = new File(Paths[directoryName], 'source.jpg');
  sourceFile.write('jpeg');

  await photoFiles.savePhoto(sourceFile.uri);

  expect(sourceFile.exists).toBe(expectedExists);
});

describe('a saved photo', () => {
  let fileName;

  beforeEach(async () => {
    mockSourceImage();
    fileName = await photoFiles.savePhoto('file:///source.heic');
  });

  test('is listed by its file name', () => {
    expect(photoFiles.listFileNames()).toEqual([fileName]);
  });

  test('is uploaded from the document directory', () => {
    expect(photoFiles.getUploadPart(fileName)).toEqual({
      uri: Paths.join(Paths.document, 'photos/photo-1.jpg'),
      name: 'photo-1.jpg',
      type: 'image/jpeg',
    });
  });

  test('is kept without an error if the system cannot delete it', () => {
    jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
      throw Object.assign(new Error('Unable to delete'), { code: 'ERR_UNABLE_TO_DELETE' });
    });

    photoFiles.deleteFile(fileName);

    expect(photoFiles.hasFile(fileName)).toBe(true);
  });

  test('can be deleted', () => {
    photoFiles.deleteFile(fileName);

    expect(photoFiles.hasFile(fileName)).toBe(false);
  });
});
