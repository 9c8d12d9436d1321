import bcrypt from 'bcryptjs';
import { TEAM_LOGINS } from '../logins.js';

// These passwords are public, so a higher cost would only delay start-up and sign-in.
const MIN_BCRYPT_COST = 4;

export function seedTeamMembers(db, createdAt, logins = TEAM_LOGINS) {
  const rows = logins.map(({ password, ...fields }) => ({
    ...fields,
    passwordHash: bcrypt.hashSync(password, MIN_BCRYPT_COST),
    createdAt,
  }));
  return db('teamMembers').insert(rows).returning('*');
}
