import { MAX_PHOTO_EDGE_PIXELS } from '@nosenote/domain';
import sharp from 'sharp';
import { HttpError } from '../httpError.js';

const MAX_INPUT_PIXELS = 50_000_000;
const THUMBNAIL_EDGE_PIXELS = 400;
const RESIZE_OPTIONS = { fit: 'inside', withoutEnlargement: true };
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
// Optimised Huffman coding doubles the CPU time to save 3% of the bytes.
const JPEG_OPTIONS = { quality: 85, optimiseCoding: false };

/** Returns `upload` as an upright JPEG within the maximum edge length and without metadata. */
export async function reencodePhoto(upload) {
  // Checked here, so that no other decoder of libvips receives an upload.
  if (!JPEG_SIGNATURE.every((byte, index) => upload[index] === byte)) {
    throw new HttpError(400, 'invalid_photo', 'photo is not a JPEG');
  }
  try {
    return await sharp(upload, { failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, RESIZE_OPTIONS)
      .jpeg(JPEG_OPTIONS)
      .toBuffer();
  } catch (error) {
    // sharp's errors have no code or class.
    if (error.message.includes('exceeds pixel limit')) {
      throw new HttpError(413, 'photo_too_large', `photo exceeds ${MAX_INPUT_PIXELS} pixels`);
    }
    throw new HttpError(400, 'invalid_photo', `photo cannot be decoded: ${error.message}`);
  }
}

export function createThumbnail(jpeg) {
  return sharp(jpeg)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, RESIZE_OPTIONS)
    .toBuffer();
}
