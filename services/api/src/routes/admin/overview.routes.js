import { PARTICIPANT_STATUSES } from '@nosenote/domain';
import { getOverview } from '../../controllers/admin/overview.controller.js';
import {
  allowNull,
  countryCodeSchema,
  defineArray,
  defineEnum,
  defineObject,
  integerSchema,
  numberSchema,
  stringSchema,
} from '../../schemas/common.js';

const overviewSchema = defineObject({
  participantCounts: defineArray(
    defineObject({
      countryCode: countryCodeSchema,
      status: defineEnum(PARTICIPANT_STATUSES),
      count: integerSchema,
    })
  ),
  responsesPerDay: defineArray(defineObject({ date: stringSchema, count: integerSchema })),
  studyDays: defineArray(
    defineObject({
      studyDay: integerSchema,
      dueCount: integerSchema,
      answeredCount: integerSchema,
      nothingCount: integerSchema,
      compliance: numberSchema,
      nothingShare: allowNull(numberSchema),
    })
  ),
  unansweredThreadCount: integerSchema,
  owedParticipantCount: integerSchema,
  unreviewedPhotoCount: integerSchema,
});

export async function registerOverviewRoutes(app) {
  app.get('/admin/overview', {
    schema: {
      tags: ['Team: participants'],
      summary: "Get the study's progress and the team's open tasks",
      response: { 200: overviewSchema },
    },
    handler: getOverview,
  });
}
