import { applyCountryScope } from './scope.js';

export function findCountry(db, code) {
  return db('recruitingCountries').where({ code }).first();
}

export function lockCountry(trx, code) {
  return findCountry(trx, code).forNoKeyUpdate();
}

export function listCountries(db, scope) {
  return db('recruitingCountries').modify(applyCountryScope, scope, 'code').orderBy('code');
}

export async function upsertCountry(db, fields) {
  const [country] = await db('recruitingCountries')
    .insert(fields)
    .onConflict('code')
    .merge()
    .returning('*');
  return country;
}
