import { getCountries, putCountry } from '../../controllers/admin/countries.controller.js';
import { requireAdminRole } from '../../middleware/teamAuth.js';
import {
  booleanSchema,
  countryCodeSchema,
  defineArray,
  defineError,
  defineObject,
} from '../../schemas/common.js';

const tags = ['Team: countries'];
const amountSchema = { type: 'number', minimum: 0, maximum: 1_000_000_000 };
const settingsProperties = {
  open: booleanSchema,
  currency: { type: 'string', pattern: '^[A-Z]{3}$' },
  baseAmount: amountSchema,
  bonusAmount: amountSchema,
};
const countrySchema = defineObject({ code: countryCodeSchema, ...settingsProperties });

export async function registerCountryRoutes(app) {
  app.get('/admin/countries', {
    schema: {
      tags,
      summary: "List the member's recruiting countries, open and closed",
      response: { 200: defineObject({ countries: defineArray(countrySchema) }) },
    },
    handler: getCountries,
  });

  app.put('/admin/countries/:code', {
    schema: {
      tags,
      summary: 'Add or change a recruiting country (admins only)',
      description: 'A new country needs every field. An existing one keeps each omitted field.',
      params: defineObject({ code: countryCodeSchema }),
      body: { ...defineObject({}, settingsProperties), minProperties: 1 },
      response: {
        200: countrySchema,
        400: defineError('invalid_country', 'invalid_currency', 'invalid_amount'),
      },
    },
    onRequest: requireAdminRole,
    handler: putCountry,
  });
}
