import { extractDigits, parsePhoneNumber } from '@nosenote/domain';
import { deleteSession } from '../db/sessions.js';
import { HttpError } from '../httpError.js';
import { addPayout } from '../services/payout.js';
import { refreshAccessToken, signInWithCode } from '../services/sessions.js';
import { sendReturningCode, sendSignUpCode } from '../services/signInCodes.js';

function requirePhoneNumber(text, countryCode) {
  const phoneNumber = parsePhoneNumber(text, countryCode);
  if (!phoneNumber) {
    throw new HttpError(400, 'invalid_phone_number', 'phoneE164 is not a valid phone number');
  }
  return phoneNumber;
}

export async function requestCode(request, reply) {
  const { countryCode, language, isReturning } = request.body;
  const { phoneE164, countryCode: phoneCountryCode } = requirePhoneNumber(
    request.body.phoneE164,
    countryCode
  );
  const sendCode = isReturning ? sendReturningCode : sendSignUpCode;
  await sendCode(request.server.context, { phoneE164, phoneCountryCode, countryCode, language });
  return reply.code(204).send();
}

export async function verifyCode(request) {
  const { phoneE164 } = requirePhoneNumber(request.body.phoneE164);
  const code = extractDigits(request.body.code);
  const result = await signInWithCode(request.server.context, { ...request.body, phoneE164, code });
  return { ...result, participant: addPayout(result.participant) };
}

export async function refreshSession(request) {
  return {
    accessToken: await refreshAccessToken(request.server.context, request.body.refreshToken),
  };
}

export async function signOut(request, reply) {
  await deleteSession(request.server.context.db, request.session.id);
  return reply.code(204).send();
}
