export async function up(knex) {
  await knex.raw(`
    CREATE TABLE threads (
      id uuid PRIMARY KEY,
      participant_id uuid NOT NULL REFERENCES participants ON DELETE CASCADE,
      subject text NOT NULL CHECK (char_length(subject) BETWEEN 1 AND 120),
      last_message_at timestamptz NOT NULL,
      unread boolean NOT NULL DEFAULT false,
      is_unanswered boolean NOT NULL DEFAULT false,
      is_after_deletion_request boolean NOT NULL DEFAULT false
    );
    CREATE INDEX ON threads (participant_id);
    CREATE INDEX ON threads (is_unanswered, last_message_at, id);

    CREATE TABLE messages (
      id uuid PRIMARY KEY,
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
      author text NOT NULL CHECK (author IN ('participant', 'team')),
      team_member_id uuid REFERENCES team_members,
      body text NOT NULL CHECK (char_length(body) <= 2000),
      photo_key uuid REFERENCES photos ON DELETE SET NULL,
      created_at timestamptz NOT NULL,
      CONSTRAINT team_message_has_member CHECK ((author = 'team') = (team_member_id IS NOT NULL))
    );
    CREATE INDEX ON messages (thread_id, sequence_number);
    CREATE INDEX ON messages (photo_key) WHERE photo_key IS NOT NULL;
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE messages, threads');
}
