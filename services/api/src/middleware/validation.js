import Ajv from 'ajv';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

const DATE_TIME_PATTERN =
  /^[1-9]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):\d\d)$/;

// Narrower than ajv-formats, which accepts values that PostgreSQL or Date rejects ("urn:uuid:").
const formats = {
  uuid: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i,
  'date-time': value => DATE_TIME_PATTERN.test(value) && isValid(parseISO(value)),
};
const options = { formats, removeAdditional: true, useDefaults: true, allowUnionTypes: true };

// Fastify's default coercion would store a null rating as 0 and a null `indoor` as false.
const bodyAjv = new Ajv(options);
const urlAjv = new Ajv({ ...options, coerceTypes: 'array' });

export function compileValidator({ schema, httpPart }) {
  const ajv = httpPart === 'body' ? bodyAjv : urlAjv;
  return ajv.compile(schema);
}

/** PostgreSQL cannot store U+0000. It is removed because a rejection would lose the answer. */
export async function removeNulCharacters(request) {
  for (const fields of [request.body, request.query]) {
    if (typeof fields !== 'object' || fields === null) continue;
    for (const [name, value] of Object.entries(fields)) {
      if (typeof value === 'string') fields[name] = value.replaceAll('\0', '');
    }
  }
}

/** HTTP clients add a default content type to a call without a body, which Fastify would reject. */
export async function removeContentTypeWithoutBody({ raw: { headers } }) {
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) delete headers['content-type'];
}
