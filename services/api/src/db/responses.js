/**
 * Reads what decides whether `response` is accepted, from one snapshot. `rowVersion` is
 * PostgreSQL's xmin, which changes with every update of the participant's row.
 */
export async function findSubmissionState(db, { id, promptId, participantId, photoKey }) {
  const sql = `
    SELECT
      participants.xmin::text AS row_version,
      participants.completed_count,
      participants.withdrawn_at,
      participants.deletion_requested_at,
      prompts.scheduled_at,
      prompts.answerable_id IS NOT NULL AS is_prompt_answerable,
      (SELECT participant_id FROM responses WHERE id = :id) AS response_owner_id,
      EXISTS (
        SELECT FROM responses WHERE prompt_id = (
          SELECT id FROM prompts AS slot_prompts
          WHERE participant_id = :participantId AND cancelled_at IS NULL
            AND local_date = prompts.local_date AND slot = prompts.slot
        )
      ) AS is_slot_answered,
      EXISTS (
        SELECT FROM photos WHERE participant_id = :participantId AND photo_key = :photoKey
      ) AS has_photo
    FROM participants
    LEFT JOIN prompts ON prompts.id = :promptId AND prompts.participant_id = participants.id
    WHERE participants.id = :participantId`;
  const bindings = { id, promptId, participantId, photoKey };
  const [state] = await db.raw(sql, bindings).options({ name: 'findSubmissionState' });
  return state;
}

/**
 * Inserts and counts `response` in one statement, unless the participant's row has changed since
 * `rowVersion` was read. Returns whether it was inserted.
 */
export async function insertResponse(db, response, rowVersion) {
  const sql = `
    WITH participant AS (
      UPDATE participants
      SET completed_count = completed_count + 1,
          last_response_at = greatest(
            last_response_at, least(:submittedAt::timestamptz, :receivedAt::timestamptz)
          )
      WHERE id = :participantId AND xmin::text = :rowVersion
      RETURNING id
    )
    INSERT INTO responses (
      id, prompt_id, participant_id, smelled_something, description, categories,
      pleasantness, intensity, familiarity, place_type, indoor,
      photo_key, photo_missing_reason, photo_orientation,
      language, started_at, submitted_at, received_at
    )
    SELECT
      :id, :promptId, participant.id, :smelledSomething, :description, :categories,
      :pleasantness, :intensity, :familiarity, :placeType, :indoor,
      :photoKey, :photoMissingReason, :photoOrientation,
      :language, :startedAt, :submittedAt, :receivedAt
    FROM participant
    RETURNING id`;
  const bindings = { ...response, rowVersion };
  const insertedRows = await db.raw(sql, bindings).options({ name: 'insertResponse' });
  return insertedRows.length > 0;
}

export function listResponsesWithLocalTime(db, participantId) {
  return db('responses')
    .join('prompts', 'prompts.id', 'responses.promptId')
    .where('responses.participantId', participantId)
    .select('responses.*', 'prompts.scheduledLocalTime');
}
