import {
  getMessages,
  getThreads,
  markThreadRead,
  postMessage,
  postThread,
} from '../controllers/threads.controller.js';
import {
  allowNull,
  defineArray,
  defineError,
  defineObject,
  noContentSchema,
  uuidSchema,
} from '../schemas/common.js';
import {
  messageSchema,
  newMessageProperties,
  newThreadProperties,
  threadSchema,
} from '../schemas/thread.js';
import { idParamsSchema } from '../schemas/urlParameters.js';

const tags = ['Contact'];
const attachmentProperties = { photoKey: allowNull(uuidSchema) };
const messageErrors = {
  409: defineError('id_taken'),
  410: defineError('data_deleted'),
  422: defineError('photo_not_found'),
};

export async function registerThreadRoutes(app) {
  app.get('/threads', {
    schema: {
      tags,
      summary: 'List the threads, newest first',
      response: { 200: defineObject({ threads: defineArray(threadSchema) }) },
    },
    handler: getThreads,
  });

  app.post('/threads', {
    schema: {
      tags,
      summary: 'Start a thread; a replayed id gets 200',
      body: defineObject(newThreadProperties, attachmentProperties),
      response: {
        200: threadSchema,
        201: threadSchema,
        403: defineError('consent_required'),
        ...messageErrors,
      },
    },
    handler: postThread,
  });

  app.get('/threads/:id/messages', {
    schema: {
      tags,
      summary: 'List the messages, oldest first',
      params: idParamsSchema,
      response: { 200: defineObject({ messages: defineArray(messageSchema) }) },
    },
    handler: getMessages,
  });

  app.post('/threads/:id/messages', {
    schema: {
      tags,
      summary: 'Send a message; a replayed id gets 200',
      params: idParamsSchema,
      body: defineObject(newMessageProperties, attachmentProperties),
      response: { 200: messageSchema, 201: messageSchema, ...messageErrors },
    },
    handler: postMessage,
  });

  app.post('/threads/:id/read', {
    schema: {
      tags,
      summary: 'Mark the thread as read',
      params: idParamsSchema,
      response: { 204: noContentSchema },
    },
    handler: markThreadRead,
  });
}
