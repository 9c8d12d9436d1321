// No index names completed_count or last_response_at. Each response changes both, and PostgreSQL
// rewrites every index of a row when an indexed column changes.
export async function up(knex) {
  await knex.raw(`
    CREATE INDEX participants_by_creation ON participants (created_at, id);
    CREATE INDEX participants_by_country ON participants (country_code, created_at, id);
    CREATE INDEX participants_by_status ON participants (status, created_at, id);
    CREATE INDEX participants_active ON participants (country_code, created_at, id)
      WHERE status = 'active';
    CREATE INDEX participants_payable ON participants (created_at, id)
      WHERE payment_choice = 'giftcard'
        AND payout_email IS NOT NULL
        AND (base_sent_at IS NULL OR bonus_sent_at IS NULL);
    CREATE INDEX participants_without_email ON participants (created_at, id)
      WHERE payment_choice = 'giftcard' AND payout_email IS NULL;
    CREATE INDEX photos_unreviewed ON photos (created_at, photo_key) WHERE reviewed_at IS NULL;
    CREATE INDEX photos_reviewed ON photos (created_at, photo_key) WHERE reviewed_at IS NOT NULL;
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP INDEX participants_by_creation, participants_by_country, participants_by_status,
      participants_active, participants_payable, participants_without_email,
      photos_unreviewed, photos_reviewed
  `);
}
