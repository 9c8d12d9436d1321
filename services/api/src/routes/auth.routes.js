import { DEFAULT_LANGUAGE } from '@nosenote/domain';
import { refreshSession, requestCode, verifyCode } from '../controllers/auth.controller.js';
import { IP_ADDRESS_RATE_LIMIT } from '../middleware/rateLimit.js';
import {
  booleanSchema,
  countryCodeSchema,
  defineError,
  defineObject,
  defineText,
  languageSchema,
  noContentSchema,
  stringSchema,
} from '../schemas/common.js';
import { participantSchema } from '../schemas/participant.js';

const tags = ['Sign-in'];
const shortTextSchema = defineText(100);

export async function registerAuthRoutes(app) {
  app.post('/auth/code', {
    schema: {
      tags,
      summary: 'Send a sign-in code by SMS',
      body: defineObject(
        { phoneE164: shortTextSchema, countryCode: countryCodeSchema },
        { language: { ...languageSchema, default: DEFAULT_LANGUAGE }, isReturning: booleanSchema }
      ),
      response: {
        204: noContentSchema,
        400: defineError('invalid_phone_number'),
        403: defineError('country_not_recruiting'),
        502: defineError('sms_gateway_failed'),
      },
    },
    config: IP_ADDRESS_RATE_LIMIT,
    handler: requestCode,
  });

  app.post('/auth/verify', {
    schema: {
      tags,
      summary: 'Exchange a sign-in code for tokens',
      body: defineObject(
        { phoneE164: shortTextSchema, code: shortTextSchema, deviceId: shortTextSchema },
        { confirmMove: booleanSchema }
      ),
      response: {
        200: defineObject({
          accessToken: stringSchema,
          refreshToken: stringSchema,
          participant: participantSchema,
        }),
        400: defineError('invalid_code', 'invalid_phone_number'),
        403: defineError('already_participated', 'country_not_recruiting'),
        409: defineError('device_change'),
        410: defineError('code_expired'),
      },
    },
    config: IP_ADDRESS_RATE_LIMIT,
    handler: verifyCode,
  });

  app.post('/auth/refresh', {
    schema: {
      tags,
      summary: 'Get a new access token',
      body: defineObject({ refreshToken: stringSchema }),
      response: {
        200: defineObject({ accessToken: stringSchema }),
        401: defineError('invalid_refresh_token'),
      },
    },
    handler: refreshSession,
  });
}
