import { allowNull, defineArray, defineObject, stringSchema } from './common.js';

export const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 25;

/** Defines the query string of a paged list, with the list's own optional `filterProperties`. */
export function definePageQuery(filterProperties = {}) {
  return defineObject(
    {},
    {
      ...filterProperties,
      cursor: { type: 'string', maxLength: 200, description: 'nextCursor of the previous page' },
      limit: { type: 'integer', minimum: 1, maximum: MAX_PAGE_SIZE, default: DEFAULT_PAGE_SIZE },
    }
  );
}

export function definePage(listName, itemSchema) {
  return defineObject({ [listName]: defineArray(itemSchema), nextCursor: allowNull(stringSchema) });
}
