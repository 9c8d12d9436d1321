import { PAYMENT_CHOICES } from '@nosenote/domain';
import { signOut } from '../controllers/auth.controller.js';
import {
  deleteParticipant,
  getConsent,
  getParticipant,
  putDeviceReport,
  putParticipant,
} from '../controllers/participant.controller.js';
import {
  allowNull,
  booleanSchema,
  clockTimeSchema,
  defineArray,
  defineEnum,
  defineError,
  defineObject,
  defineText,
  languageSchema,
  noContentSchema,
  stringSchema,
} from '../schemas/common.js';
import { participantSchema } from '../schemas/participant.js';

const MAX_INT32 = 2 ** 31 - 1;
const tags = ['Participant'];
const deviceTextSchema = allowNull({ type: 'string', maxLength: 100 });

export async function registerParticipantRoutes(app) {
  app.get('/participant', {
    schema: { tags, summary: 'Get the participant', response: { 200: participantSchema } },
    handler: getParticipant,
  });

  app.put('/participant', {
    schema: {
      tags,
      summary: 'Change settings or complete a setup step; the first waking hours start the study',
      body: defineObject(
        {},
        {
          language: languageSchema,
          eligibilityConfirmed: { type: 'boolean', enum: [true] },
          consentVersion: defineText(100),
          wakeStart: clockTimeSchema,
          wakeEnd: clockTimeSchema,
          timeZone: defineText(100),
          paymentChoice: defineEnum(PAYMENT_CHOICES),
          payoutEmail: allowNull({ type: 'string', maxLength: 500 }),
        }
      ),
      response: {
        200: participantSchema,
        400: defineError('invalid_waking_window', 'invalid_time_zone'),
        403: defineError('eligibility_required', 'consent_required'),
        409: defineError('consent_outdated'),
      },
    },
    handler: putParticipant,
  });

  app.delete('/participant', {
    schema: {
      tags,
      summary: 'Delete the account during setup',
      response: { 204: noContentSchema, 409: defineError('study_started') },
    },
    handler: deleteParticipant,
  });

  app.put('/participant/device-report', {
    schema: {
      tags,
      summary: 'Report whether the phone can deliver prompts on time',
      body: defineObject({
        platform: defineEnum(['ios', 'android']),
        osVersion: deviceTextSchema,
        model: deviceTextSchema,
        appVersion: deviceTextSchema,
        notificationsAllowed: booleanSchema,
        exactAlarmsAllowed: allowNull(booleanSchema),
        clockOffsetSeconds: { type: 'integer', minimum: -MAX_INT32, maximum: MAX_INT32 },
      }),
      response: { 204: noContentSchema, 403: defineError('consent_required') },
    },
    handler: putDeviceReport,
  });

  app.get('/consent', {
    schema: {
      tags,
      summary: 'Get the current consent statement, or the accepted one after consent',
      querystring: defineObject({}, { language: languageSchema }),
      response: {
        200: defineObject({
          version: stringSchema,
          language: languageSchema,
          sections: defineArray(defineObject({ title: stringSchema, body: stringSchema })),
        }),
      },
    },
    handler: getConsent,
  });

  app.post('/auth/sign-out', {
    schema: { tags: ['Sign-in'], summary: 'End this session', response: { 204: noContentSchema } },
    handler: signOut,
  });
}
