import { findPhoto } from '../db/photos.js';
import { HttpError, NotFoundError } from '../httpError.js';
import { storePhoto } from '../services/photoUpload.js';

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

async function readFirstFile(request) {
  const limits = { fileSize: MAX_UPLOAD_BYTES, fields: 0 };
  try {
    // The plugin's own size error is not thrown when the limit falls on a chunk boundary.
    const part = await request.file({ limits, throwFileSizeLimit: false });
    const content = await part?.toBuffer();
    return { fieldName: part?.fieldname, content, isTruncated: part?.file.truncated };
  } catch (error) {
    // Every failure is a malformed body, for which the parser has no common code or class.
    throw new HttpError(400, 'invalid_photo', `The multipart body is invalid: ${error.message}`);
  }
}

async function readPhotoField(request) {
  const { fieldName, content, isTruncated } = await readFirstFile(request);
  if (fieldName !== 'photo') {
    throw new HttpError(400, 'invalid_photo', 'The multipart body has no file in the field photo');
  }
  if (isTruncated) {
    throw new HttpError(413, 'photo_too_large', `photo exceeds ${MAX_UPLOAD_BYTES} bytes`);
  }
  return content;
}

export async function postPhoto(request, reply) {
  const upload = await readPhotoField(request);
  const photoKey = await storePhoto(request.server.context, request.participant, upload);
  return reply.code(201).send({ photoKey });
}

export async function getPhoto(request, reply) {
  const { db, photoStorage } = request.server.context;
  const { photoKey } = request.params;
  const photo = await findPhoto(db, { photoKey, participantId: request.participant.id });
  const jpeg = photo && (await photoStorage.readPhoto(photo.photoKey));
  if (!jpeg) throw new NotFoundError('Photo', photoKey);
  return reply.type('image/jpeg').send(jpeg);
}
