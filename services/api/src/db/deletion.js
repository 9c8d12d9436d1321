/** Lists the participants who requested deletion and still have data or contact details. */
export function listParticipantIdsToErase(db) {
  return db('participants')
    .whereNotNull('deletionRequestedAt')
    .where(query =>
      query.whereNull('dataDeletedAt').orWhereNotNull('phoneE164').orWhereNotNull('payoutEmail')
    )
    .orderBy('deletionRequestedAt')
    .pluck('id');
}

/** Deletes the rows that a deletion request covers, and returns the deleted photos. */
export async function deleteStudyRows(trx, participantId) {
  await trx('responses').where({ participantId }).delete();
  await trx('prompts').where({ participantId }).delete();
  await trx('threads').where({ participantId, isAfterDeletionRequest: false }).delete();
  await trx('deviceReports').where({ participantId }).delete();
  return trx('photos').where({ participantId }).delete('photoKey');
}
