import { PARTICIPANT_STATUSES } from '@nosenote/domain';
import {
  getParticipantDetail,
  getParticipants,
} from '../../controllers/admin/participants.controller.js';
import { defineEnum } from '../../schemas/common.js';
import { definePage, definePageQuery } from '../../schemas/paging.js';
import { participantDetailSchema, participantRowSchema } from '../../schemas/participantDetail.js';
import { idParamsSchema } from '../../schemas/urlParameters.js';

const tags = ['Team: participants'];

export async function registerParticipantListRoutes(app) {
  app.get('/admin/participants', {
    schema: {
      tags,
      summary: 'List the participants, newest first',
      querystring: definePageQuery({
        search: { type: 'string', maxLength: 200, description: 'The start of an id' },
        status: defineEnum(PARTICIPANT_STATUSES),
        alert: defineEnum(['no_recent_response', 'delivery_problem']),
      }),
      response: { 200: definePage('participants', participantRowSchema) },
    },
    handler: getParticipants,
  });

  app.get('/admin/participants/:id', {
    schema: {
      tags,
      summary: "Get a participant's prompts, responses, payout, threads and device report",
      params: idParamsSchema,
      response: { 200: participantDetailSchema },
    },
    handler: getParticipantDetail,
  });
}
