export async function up(knex) {
  await knex.raw(`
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
      cancelled_at timestamptz
    );
    CREATE UNIQUE INDEX prompts_one_per_slot ON prompts (participant_id, local_date, slot)
      WHERE cancelled_at IS NULL;
    CREATE INDEX ON prompts (participant_id, scheduled_at);

    CREATE TABLE photos (
      photo_key uuid PRIMARY KEY,
      participant_id uuid NOT NULL REFERENCES participants,
      created_at timestamptz NOT NULL,
      reviewed_at timestamptz
    );
    CREATE INDEX ON photos (participant_id, created_at);

    CREATE TABLE responses (
      id uuid PRIMARY KEY,
      prompt_id uuid NOT NULL UNIQUE REFERENCES prompts,
      participant_id uuid NOT NULL REFERENCES participants,
      smelled_something boolean NOT NULL,
      description text CHECK (char_length(description) BETWEEN 1 AND 500),
      categories text[] NOT NULL,
      pleasantness double precision CHECK (pleasantness BETWEEN 0 AND 1),
      intensity double precision CHECK (intensity BETWEEN 0 AND 1),
      familiarity double precision CHECK (familiarity BETWEEN 0 AND 1),
      place_type text NOT NULL
        CHECK (place_type IN ('home', 'work', 'transport', 'outdoors', 'shop', 'other')),
      indoor boolean NOT NULL,
      photo_key uuid REFERENCES photos,
      photo_missing_reason text,
      photo_orientation smallint,
      language text NOT NULL,
      started_at timestamptz NOT NULL,
      submitted_at timestamptz NOT NULL,
      received_at timestamptz NOT NULL,
      CONSTRAINT has_photo_or_reason CHECK (num_nulls(photo_key, photo_missing_reason) = 1),
      CONSTRAINT answers_match_report CHECK (
        num_nulls(description, pleasantness, intensity, familiarity)
          = CASE WHEN smelled_something THEN 0 ELSE 4 END
      )
    );
    CREATE INDEX ON responses (participant_id);
    CREATE INDEX ON responses (photo_key) WHERE photo_key IS NOT NULL;
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE responses, photos, prompts');
}
