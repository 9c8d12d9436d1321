export async function up(knex) {
  await knex.raw(`
    -- [{ lastLocalDate, wakeStart, wakeEnd }] in date order: the windows that were replaced.
    ALTER TABLE participants ADD previous_waking_windows jsonb NOT NULL DEFAULT '[]';

    CREATE TABLE prompts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      participant_id uuid NOT NULL REFERENCES participants,
      local_date date NOT NULL,
      slot smallint NOT NULL CHECK (slot BETWEEN 1 AND 4),
      time_zone text NOT NULL,
      scheduled_at timestamptz NOT NULL,
      scheduled_local_time time NOT NULL,
      fetched_at timestamptz,
      opened_at timestamptz,
      cancelled_at timestamptz,
      -- Responses reference this column, so an answered prompt is always fetched and not cancelled.
      answerable_id uuid GENERATED ALWAYS AS (
        CASE WHEN fetched_at IS NOT NULL AND cancelled_at IS NULL THEN id END
      ) STORED,
      UNIQUE (participant_id, answerable_id)
    );
    CREATE UNIQUE INDEX prompts_one_per_slot ON prompts (participant_id, local_date, slot)
      WHERE cancelled_at IS NULL;

    CREATE TABLE photos (
      photo_key uuid PRIMARY KEY,
      participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
      created_at timestamptz NOT NULL,
      reviewed_at timestamptz,
      UNIQUE (participant_id, photo_key)
    );

    CREATE TABLE responses (
      id uuid PRIMARY KEY,
      prompt_id uuid NOT NULL UNIQUE,
      participant_id uuid NOT NULL,
      smelled_something boolean NOT NULL,
      description text CHECK (char_length(description) BETWEEN 1 AND 500),
      categories text[] NOT NULL CHECK (categories <@ ARRAY[
        'food', 'drink', 'body', 'perfume', 'cleaning', 'nature',
        'animal', 'smoke', 'traffic', 'waste', 'material', 'other'
      ]),
      pleasantness double precision CHECK (pleasantness BETWEEN 0 AND 1),
      intensity double precision CHECK (intensity BETWEEN 0 AND 1),
      familiarity double precision CHECK (familiarity BETWEEN 0 AND 1),
      place_type text NOT NULL
        CHECK (place_type IN ('home', 'work', 'transport', 'outdoors', 'shop', 'other')),
      indoor boolean NOT NULL,
      photo_key uuid,
      photo_missing_reason text CHECK (photo_missing_reason IN (
        'permission_denied', 'camera_unavailable', 'file_missing', 'upload_rejected',
        'removed_by_team'
      )),
      photo_orientation smallint CHECK (photo_orientation = 1),
      language text NOT NULL,
      started_at timestamptz NOT NULL,
      submitted_at timestamptz NOT NULL,
      received_at timestamptz NOT NULL,
      CONSTRAINT prompt_is_own_and_answerable FOREIGN KEY (participant_id, prompt_id)
        REFERENCES prompts (participant_id, answerable_id),
      CONSTRAINT photo_is_own FOREIGN KEY (participant_id, photo_key)
        REFERENCES photos (participant_id, photo_key),
      CONSTRAINT has_photo_or_reason CHECK (num_nulls(photo_key, photo_missing_reason) = 1),
      CONSTRAINT answers_match_report CHECK (
        num_nulls(description, pleasantness, intensity, familiarity)
          = CASE WHEN smelled_something THEN 0 ELSE 4 END
      ),
      CONSTRAINT categories_require_smell CHECK (smelled_something OR cardinality(categories) = 0)
    );
    CREATE INDEX ON responses (participant_id);
    CREATE INDEX ON responses (photo_key) WHERE photo_key IS NOT NULL;
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP TABLE responses, photos, prompts;
    ALTER TABLE participants DROP previous_waking_windows;
  `);
}
