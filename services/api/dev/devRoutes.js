import { runDailyJob } from '../src/jobs/dailyJob.js';
import { dateTimeSchema, defineObject } from '../src/schemas/common.js';
import { PARTICIPANT_LOGINS, TEAM_LOGINS } from './logins.js';

const schema = { tags: ['Development'] };

export async function registerDevRoutes(app) {
  const { clock, smsGateway, mailGateway } = app.context;

  app.get('/dev/sms', { schema }, async () => smsGateway.messages);
  app.get('/dev/mail', { schema }, async () => mailGateway.messages);
  app.get('/dev/logins', { schema }, async () => ({
    teamMembers: TEAM_LOGINS,
    participants: PARTICIPANT_LOGINS,
  }));
  app.get('/dev/clock', { schema }, async () => ({ now: clock.getNow() }));
  app.put('/dev/clock', {
    schema: { ...schema, body: defineObject({ now: dateTimeSchema }) },
    async handler(request) {
      clock.setNow(request.body.now);
      return { now: clock.getNow() };
    },
  });
  // The job's schedule would follow the real clock instead of the adjustable one.
  app.post('/dev/daily-job', { schema }, async (request, reply) => {
    await runDailyJob(app.context);
    return reply.code(204).send();
  });
}
