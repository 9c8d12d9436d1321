export async function up(knex) {
  await knex.raw(`
    CREATE TABLE team_members (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      password_hash text NOT NULL,
      role text NOT NULL CHECK (role IN ('admin', 'researcher')),
      country_codes text[] NOT NULL,
      is_active boolean NOT NULL DEFAULT true,
      created_at timestamptz NOT NULL,
      CONSTRAINT admin_has_no_country_list CHECK (role <> 'admin' OR country_codes = '{}')
    );

    CREATE TABLE team_sessions (
      token_hash text PRIMARY KEY,
      team_member_id uuid NOT NULL REFERENCES team_members,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE password_attempts (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      email_hash text NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON password_attempts (email_hash);

    CREATE TABLE audit_events (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      team_member_id uuid NOT NULL REFERENCES team_members,
      action text NOT NULL,
      country_code text,
      details jsonb NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON audit_events (country_code, id);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE audit_events, password_attempts, team_sessions, team_members');
}
