export async function up(knex) {
  await knex.raw(`
    CREATE TABLE gift_cards (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      participant_id uuid NOT NULL REFERENCES participants,
      awards text[] NOT NULL CHECK (awards IN ('{base}', '{bonus}', '{base,bonus}')),
      code text NOT NULL UNIQUE CHECK (code <> ''),
      currency text NOT NULL,
      amount numeric(14, 3) NOT NULL CHECK (amount >= 0),
      team_member_id uuid NOT NULL REFERENCES team_members,
      created_at timestamptz NOT NULL,
      sent_at timestamptz
    );
    CREATE INDEX ON gift_cards (participant_id);
    CREATE INDEX ON gift_cards (sent_at, id);
    CREATE UNIQUE INDEX gift_cards_one_per_base_award ON gift_cards (participant_id)
      WHERE 'base' = ANY (awards);
    CREATE UNIQUE INDEX gift_cards_one_per_bonus_award ON gift_cards (participant_id)
      WHERE 'bonus' = ANY (awards);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE gift_cards');
}
