export function findCountry(db, code) {
  return db('recruitingCountries').where({ code }).first();
}
