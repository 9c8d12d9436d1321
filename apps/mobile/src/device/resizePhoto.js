import { MAX_PHOTO_EDGE_PIXELS } from '@nosenote/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/**
 * Resolves to the URI of an upright JPEG in the cache directory. Encoding the pixels again drops
 * all of the source's metadata, GPS coordinates included.
 */
export async function resizePhoto(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  let originalImage;
  let resizedImage;
  try {
    originalImage = await context.renderAsync();
    const { width, height } = originalImage;
    const scale = MAX_PHOTO_EDGE_PIXELS / Math.max(width, height);
    if (scale < 1) {
      context.resize({ width: Math.round(width * scale), height: Math.round(height * scale) });
      resizedImage = await context.renderAsync();
    }
    const image = resizedImage ?? originalImage;
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    resizedImage?.release();
    originalImage?.release();
    context.release();
  }
}
