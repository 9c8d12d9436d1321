import {
  deletePhoto,
  getFullPhoto,
  getPhotos,
  getThumbnail,
  postPhotoReview,
} from '../../controllers/admin/photos.controller.js';
import {
  allowNull,
  booleanSchema,
  countryCodeSchema,
  dateTimeSchema,
  defineArray,
  defineObject,
  jpegSchema,
  noContentSchema,
  uuidSchema,
} from '../../schemas/common.js';
import { definePage, definePageQuery, MAX_PAGE_SIZE } from '../../schemas/paging.js';
import { photoKeyParamsSchema } from '../../schemas/urlParameters.js';

const tags = ['Team: photos'];
const photoSchema = defineObject({
  photoKey: uuidSchema,
  participantId: uuidSchema,
  countryCode: countryCodeSchema,
  createdAt: dateTimeSchema,
  reviewedAt: allowNull(dateTimeSchema),
});

export async function registerPhotoReviewRoutes(app) {
  app.get('/admin/photos', {
    schema: {
      tags,
      summary: 'List the photos of responses: unreviewed oldest first, reviewed newest first',
      querystring: definePageQuery({ isReviewed: { ...booleanSchema, default: false } }),
      response: { 200: definePage('photos', photoSchema) },
    },
    handler: getPhotos,
  });

  app.get('/admin/photos/:photoKey', {
    schema: {
      tags,
      summary: "Get a response's photo or a message's attachment",
      params: photoKeyParamsSchema,
      response: { 200: jpegSchema },
    },
    handler: getFullPhoto,
  });

  app.get('/admin/photos/:photoKey/thumbnail', {
    schema: {
      tags,
      summary: 'Get a thumbnail',
      params: photoKeyParamsSchema,
      response: { 200: jpegSchema },
    },
    handler: getThumbnail,
  });

  app.post('/admin/photos/review', {
    schema: {
      tags,
      summary: 'Mark photos as reviewed',
      body: defineObject({ photoKeys: { ...defineArray(uuidSchema), maxItems: MAX_PAGE_SIZE } }),
      response: { 204: noContentSchema },
    },
    handler: postPhotoReview,
  });

  app.delete('/admin/photos/:photoKey', {
    schema: {
      tags,
      summary: "Delete a response's photo and keep the answers",
      params: photoKeyParamsSchema,
      response: { 204: noContentSchema },
    },
    handler: deletePhoto,
  });
}
