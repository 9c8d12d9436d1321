import { listCountries } from '../../db/countries.js';
import { saveCountry } from '../../services/countries.js';

export async function getCountries(request) {
  return { countries: await listCountries(request.server.context.db, request.scope) };
}

export async function putCountry(request) {
  const { teamMember, params, body, server } = request;
  return saveCountry(server.context, teamMember, { ...body, code: params.code });
}
