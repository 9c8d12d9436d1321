import {
  getPlan,
  getSummary,
  openPrompt,
  postResponse,
  postWithdrawal,
} from '../controllers/study.controller.js';
import {
  booleanSchema,
  dateTimeSchema,
  defineError,
  defineObject,
  integerSchema,
  noContentSchema,
} from '../schemas/common.js';
import { participantSchema } from '../schemas/participant.js';
import { planSchema, responseSchema, summarySchema } from '../schemas/study.js';
import { idParamsSchema } from '../schemas/urlParameters.js';

const tags = ['Study'];
const progressSchema = defineObject({ completedCount: integerSchema });

export async function registerStudyRoutes(app) {
  app.get('/plan', {
    schema: {
      tags,
      summary: 'Get the prompts of the current day and the next 48 hours',
      response: { 200: planSchema },
    },
    // HEAD would mark prompts as fetched without returning them.
    exposeHeadRoute: false,
    handler: getPlan,
  });

  app.post('/prompts/:id/open', {
    schema: {
      tags,
      summary: 'Report when a prompt was opened; the first value is kept',
      params: idParamsSchema,
      body: defineObject({ openedAt: dateTimeSchema }),
      response: { 204: noContentSchema, 404: defineError('not_found') },
    },
    handler: openPrompt,
  });

  app.post('/responses', {
    schema: {
      tags,
      summary: 'Submit a response; idempotent on its id',
      body: responseSchema,
      response: {
        200: { ...progressSchema, description: 'The id was already stored' },
        201: progressSchema,
        404: defineError('not_found'),
        409: defineError('prompt_already_answered', 'study_ended'),
        410: defineError('data_deleted'),
        422: defineError('prompt_expired', 'prompt_not_due', 'photo_not_found'),
      },
    },
    config: { allowsMovedDevice: true },
    handler: postResponse,
  });

  app.get('/summary', {
    schema: {
      tags,
      summary: 'Get the smell summary',
      response: {
        200: summarySchema,
        403: defineError('summary_locked'),
        410: defineError('data_deleted'),
      },
    },
    handler: getSummary,
  });

  app.post('/withdraw', {
    schema: {
      tags,
      summary: 'Withdraw from the study, or request deletion after it has ended',
      body: defineObject(
        { deleteData: booleanSchema },
        { withdrawnAt: { ...dateTimeSchema, description: 'When a queued withdrawal was made' } }
      ),
      response: { 200: participantSchema },
    },
    handler: postWithdrawal,
  });
}
