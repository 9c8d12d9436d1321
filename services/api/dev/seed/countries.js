const OPEN_COUNTRIES = [
  { code: 'US', currency: 'USD', baseAmount: 20, bonusAmount: 10 },
  { code: 'GB', currency: 'GBP', baseAmount: 16, bonusAmount: 8 },
  { code: 'DE', currency: 'EUR', baseAmount: 20, bonusAmount: 10 },
  { code: 'IL', currency: 'ILS', baseAmount: 70, bonusAmount: 35 },
  { code: 'JP', currency: 'JPY', baseAmount: 3000, bonusAmount: 1500 },
  { code: 'IN', currency: 'INR', baseAmount: 800, bonusAmount: 400 },
  { code: 'BR', currency: 'BRL', baseAmount: 80, bonusAmount: 40 },
  { code: 'EG', currency: 'EGP', baseAmount: 500, bonusAmount: 250 },
];

export function seedCountries(db) {
  return db('recruitingCountries').insert(
    OPEN_COUNTRIES.map(country => ({ ...country, open: true }))
  );
}
