import multipart from '@fastify/multipart';
import { getPhoto, postPhoto } from '../controllers/photo.controller.js';
import { defineError, defineObject, jpegSchema, uuidSchema } from '../schemas/common.js';
import { photoKeyParamsSchema } from '../schemas/urlParameters.js';

const tags = ['Photos'];

export async function registerPhotoRoutes(app) {
  await app.register(multipart);

  app.post('/photos', {
    schema: {
      tags,
      summary: 'Upload a JPEG of at most 10 MB and 50 megapixels in the multipart field "photo"',
      consumes: ['multipart/form-data'],
      response: {
        201: defineObject({ photoKey: uuidSchema }),
        400: defineError('invalid_photo'),
        403: defineError('consent_required'),
        410: defineError('data_deleted'),
        413: defineError('photo_too_large'),
      },
    },
    config: { allowsMovedDevice: true },
    handler: postPhoto,
  });

  app.get('/photos/:photoKey', {
    schema: {
      tags,
      summary: 'Get a photo that the participant uploaded',
      params: photoKeyParamsSchema,
      response: {
        200: jpegSchema,
        404: defineError('not_found'),
      },
    },
    handler: getPhoto,
  });
}
