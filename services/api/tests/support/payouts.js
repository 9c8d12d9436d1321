import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { createActiveParticipant } from './participants.js';

export const PAYOUT_EMAIL = 'payee@mail.example';

/** Sets the count without creating responses, which the payout does not read. */
export function setCompletedCount(api, participant, completedCount) {
  return api.db('participants').where({ id: participant.id }).update({ completedCount });
}

/** By default the participant is in Germany and is owed the base award of 20 EUR. */
export async function createPayee(api, { completedCount = 20, ...fields } = {}) {
  const participant = await createActiveParticipant(api, { payoutEmail: PAYOUT_EMAIL, ...fields });
  await setCompletedCount(api, participant, completedCount);
  return participant;
}

export function postGiftCard(teamMember, participant, fields = {}) {
  return teamMember.post(`/admin/participants/${participant.id}/gift-cards`, {
    awards: ['base'],
    giftCardCode: randomUUID(),
    ...fields,
  });
}

export function failNextMail(api) {
  jest.spyOn(api.mailGateway, 'sendMail').mockRejectedValueOnce(new Error('SMTP is unavailable'));
}
