import { TARGET_RESPONSE_COUNT } from '@nosenote/domain';
import { queryDatabase } from './testApi';

const INSERT_PAST_RESPONSES = `
  WITH past_slots AS (
    SELECT id AS participant_id, time_zone, slot_index % 4 + 1 AS slot,
      (study_started_at AT TIME ZONE time_zone)::date - 1 - slot_index / 4 AS local_date,
      time '09:00' + slot_index % 4 * interval '3.5 hours' AS local_time
    FROM participants, generate_series(0, $2::integer - 1) AS slot_index
    WHERE id = $1
  ), past_prompts AS (
    INSERT INTO prompts
      (participant_id, local_date, slot, time_zone, scheduled_local_time, scheduled_at, fetched_at)
    SELECT participant_id, local_date, slot, time_zone, local_time,
      (local_date + local_time) AT TIME ZONE time_zone, local_date::timestamp AT TIME ZONE time_zone
    FROM past_slots
    RETURNING *
  )
  INSERT INTO responses (
    id, prompt_id, participant_id, smelled_something, description, categories, pleasantness,
    intensity, familiarity, place_type, indoor, photo_missing_reason, language, started_at,
    submitted_at, received_at
  )
  SELECT gen_random_uuid(), id, participant_id, true, 'Coffee', '{drink}', 0.75, 0.5, 1, 'home',
    true, 'permission_denied', 'en', scheduled_at, scheduled_at, scheduled_at
  FROM past_prompts`;

/**
 * Stores `responseCount` responses on the days before the participant's first day, four a day. Each
 * reports coffee (`drink`) at `home`, with pleasantness 0.75 and intensity 0.5.
 */
export async function insertPastResponses(participantId, responseCount) {
  const values = [participantId, responseCount];
  await queryDatabase(INSERT_PAST_RESPONSES, values);
  await queryDatabase(
    'UPDATE participants SET completed_count = $2, last_response_at = study_started_at WHERE id = $1',
    values
  );
  if (responseCount < TARGET_RESPONSE_COUNT) return;
  await queryDatabase(
    `WITH future_prompts AS (
       DELETE FROM prompts WHERE participant_id = $1 AND id NOT IN (SELECT prompt_id FROM responses)
     )
     UPDATE participants SET status = 'completed', completed_at = study_started_at WHERE id = $1`,
    [participantId]
  );
}
