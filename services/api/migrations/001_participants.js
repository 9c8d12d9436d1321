export async function up(knex) {
  await knex.raw(`
    CREATE TABLE recruiting_countries (
      code text PRIMARY KEY CHECK (code ~ '^[A-Z]{2}$'),
      open boolean NOT NULL,
      currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
      base_amount numeric(13, 3) NOT NULL CHECK (base_amount >= 0),
      bonus_amount numeric(13, 3) NOT NULL CHECK (bonus_amount >= 0)
    );

    CREATE TABLE participants (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      phone_e164 text,
      phone_hash text NOT NULL UNIQUE,
      country_code text NOT NULL REFERENCES recruiting_countries,
      language text NOT NULL,
      status text NOT NULL DEFAULT 'onboarding'
        CHECK (status IN ('onboarding', 'active', 'completed', 'withdrawn')),
      device_id text,
      eligibility_confirmed boolean NOT NULL DEFAULT false,
      consent_version text,
      consent_language text,
      consented_at timestamptz,
      currency text NOT NULL,
      base_amount numeric(13, 3) NOT NULL,
      bonus_amount numeric(13, 3) NOT NULL,
      wake_start text,
      wake_end text,
      time_zone text,
      completed_count integer NOT NULL DEFAULT 0 CHECK (completed_count BETWEEN 0 AND 40),
      last_response_at timestamptz,
      payment_choice text NOT NULL DEFAULT 'giftcard'
        CHECK (payment_choice IN ('giftcard', 'donate')),
      payout_email text,
      base_sent_at timestamptz,
      bonus_sent_at timestamptz,
      created_at timestamptz NOT NULL,
      study_started_at timestamptz,
      completed_at timestamptz,
      withdrawn_at timestamptz,
      deletion_requested_at timestamptz,
      data_deleted_at timestamptz,
      CONSTRAINT consent_is_complete
        CHECK (num_nulls(consent_version, consent_language, consented_at) IN (0, 3)),
      CONSTRAINT consent_requires_eligibility
        CHECK (consented_at IS NULL OR eligibility_confirmed),
      CONSTRAINT active_status_requires_setup CHECK (
        status <> 'active'
        OR num_nulls(consented_at, study_started_at, wake_start, wake_end, time_zone) = 0
      ),
      CONSTRAINT deletion_requires_request
        CHECK (data_deleted_at IS NULL OR deletion_requested_at IS NOT NULL)
    );

    CREATE TABLE sign_in_codes (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      phone_hash text NOT NULL,
      code_hash text NOT NULL,
      country_code text NOT NULL,
      language text NOT NULL,
      failed_attempt_count integer NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL,
      consumed_at timestamptz
    );
    CREATE INDEX ON sign_in_codes (phone_hash, id);

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
      refresh_token_hash text NOT NULL UNIQUE,
      created_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL,
      moved_at timestamptz
    );
    CREATE INDEX ON sessions (participant_id);

    CREATE TABLE device_reports (
      participant_id uuid PRIMARY KEY REFERENCES participants ON DELETE CASCADE,
      platform text NOT NULL CHECK (platform IN ('ios', 'android')),
      os_version text,
      model text,
      app_version text,
      notifications_allowed boolean NOT NULL,
      exact_alarms_allowed boolean,
      clock_offset_seconds integer NOT NULL,
      reported_at timestamptz NOT NULL
    );
  `);
}

export async function down(knex) {
  await knex.raw(
    'DROP TABLE device_reports, sessions, sign_in_codes, participants, recruiting_countries'
  );
}
