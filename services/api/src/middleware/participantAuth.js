import { findParticipantBySessionId } from '../db/sessions.js';
import { DeviceMovedError, HttpError } from '../httpError.js';
import { readSessionId } from '../services/tokens.js';

/**
 * Sets `request.participant` (`{ id, language, consentedAt, deletionRequestedAt }`) and
 * `request.session` (`{ id, movedAt }`). A session whose device was replaced passes only on routes
 * with `config.allowsMovedDevice`.
 */
export async function authenticateParticipant(request) {
  const { context } = request.server;
  const accessToken = request.headers.authorization?.replace(/^Bearer /i, '');
  const sessionId = readSessionId(context, accessToken);
  const row = sessionId && (await findParticipantBySessionId(context.db, sessionId));
  if (!row) {
    throw new HttpError(401, 'invalid_access_token', 'The access token is invalid or expired');
  }

  const { movedAt, ...participant } = row;
  if (movedAt && !request.routeOptions.config.allowsMovedDevice) {
    throw new DeviceMovedError(movedAt);
  }
  request.participant = participant;
  request.session = { id: sessionId, movedAt };
}
