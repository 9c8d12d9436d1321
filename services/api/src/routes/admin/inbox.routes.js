import {
  getInbox,
  getInboxMessages,
  postTeamMessage,
  postTeamThread,
  postThreadResolution,
} from '../../controllers/admin/inbox.controller.js';
import {
  defineArray,
  defineError,
  defineObject,
  noContentSchema,
  uuidSchema,
} from '../../schemas/common.js';
import { definePage, definePageQuery } from '../../schemas/paging.js';
import {
  inboxMessageSchema,
  inboxThreadSchema,
  newMessageProperties,
  newThreadProperties,
} from '../../schemas/thread.js';
import { idParamsSchema } from '../../schemas/urlParameters.js';

const tags = ['Team: inbox'];

export async function registerInboxRoutes(app) {
  app.get('/admin/threads', {
    schema: {
      tags,
      summary: 'List the threads, unanswered first',
      querystring: definePageQuery(),
      response: { 200: definePage('threads', inboxThreadSchema) },
    },
    handler: getInbox,
  });

  app.post('/admin/participants/:id/threads', {
    schema: {
      tags,
      summary: 'Start a thread with a participant; a replayed id gets 200',
      params: idParamsSchema,
      body: defineObject(newThreadProperties),
      response: { 200: inboxThreadSchema, 201: inboxThreadSchema },
    },
    handler: postTeamThread,
  });

  app.get('/admin/threads/:id/messages', {
    schema: {
      tags,
      summary: 'Get a thread with its messages, oldest first',
      params: idParamsSchema,
      response: {
        200: defineObject({ thread: inboxThreadSchema, messages: defineArray(inboxMessageSchema) }),
      },
    },
    handler: getInboxMessages,
  });

  app.post('/admin/threads/:id/messages', {
    schema: {
      tags,
      summary: 'Reply and notify the phone; a replayed id gets 200',
      params: idParamsSchema,
      body: defineObject(newMessageProperties),
      response: { 200: inboxMessageSchema, 201: inboxMessageSchema },
    },
    handler: postTeamMessage,
  });

  app.post('/admin/threads/:id/resolve', {
    schema: {
      tags,
      summary: 'Mark a thread as needing no reply',
      params: idParamsSchema,
      body: defineObject({ lastMessageId: uuidSchema }),
      response: { 204: noContentSchema, 409: defineError('thread_changed') },
    },
    handler: postThreadResolution,
  });
}
