import {
  fetchReviewPage,
  findPhotoInScope,
  findResponsePhoto,
  markPhotosReviewed,
} from '../../db/photoReview.js';
import { NotFoundError } from '../../httpError.js';
import { createThumbnail } from '../../services/photoEncoding.js';
import { removePhoto } from '../../services/photoRemoval.js';

async function readPhotoInScope({ scope, params, server }) {
  const { db, photoStorage } = server.context;
  const photo = await findPhotoInScope(db, scope, params.photoKey);
  const jpeg = photo && (await photoStorage.readPhoto(photo.photoKey));
  if (!jpeg) throw new NotFoundError('Photo', params.photoKey);
  return jpeg;
}

export async function getPhotos(request) {
  const { db } = request.server.context;
  const { rows, nextCursor } = await fetchReviewPage(db, request.scope, request.query);
  return { photos: rows, nextCursor };
}

export async function getFullPhoto(request, reply) {
  return reply.type('image/jpeg').send(await readPhotoInScope(request));
}

/** Thumbnails are not stored, so deleting a photo never leaves a copy behind. */
export async function getThumbnail(request, reply) {
  const thumbnail = await createThumbnail(await readPhotoInScope(request));
  return reply.type('image/jpeg').send(thumbnail);
}

export async function postPhotoReview(request, reply) {
  const { db, clock } = request.server.context;
  const { photoKeys } = request.body;
  await markPhotosReviewed(db, request.scope, { photoKeys, reviewedAt: clock.getNow() });
  return reply.code(204).send();
}

export async function deletePhoto(request, reply) {
  const { teamMember, scope, params, server } = request;
  const photo = await findResponsePhoto(server.context.db, scope, params.photoKey);
  if (!photo) throw new NotFoundError('Photo', params.photoKey);
  await removePhoto(server.context, teamMember, photo);
  return reply.code(204).send();
}
