import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query';
import { useLocation, useNavigate } from 'react-router-dom';
import { useFilteredParams } from './useFilteredParams.js';

/**
 * Queries one page of a list under the country filter. `listName` is the field of the reply that
 * holds the items. The cursors are kept in the history entry, so that Back returns to the same
 * page, and are keyed by the parameters, so that a changed filter starts at the first page.
 */
export function usePagedList(listName, fetchPage, listParams) {
  const location = useLocation();
  const navigate = useNavigate();
  const params = useFilteredParams(listParams);
  const stateKey = hashKey([listName, params]);
  const cursors = location.state?.[stateKey] ?? [];
  const cursor = cursors.at(-1);

  const query = useQuery({
    queryKey: [listName, params, cursor],
    queryFn: () => fetchPage({ ...params, cursor }),
    select: page => ({ items: page[listName], nextCursor: page.nextCursor }),
    placeholderData: keepPreviousData,
  });

  function setCursors(newCursors) {
    // Placeholder data is the previous page, whose nextCursor is already in use.
    if (query.isPlaceholderData) return;
    const state = { ...location.state, [stateKey]: newCursors };
    navigate({ search: location.search }, { state, replace: true, preventScrollReset: true });
  }

  return {
    query,
    pageNumber: cursors.length + 1,
    hasNextPage: Boolean(query.data?.nextCursor),
    showNextPage: () => setCursors([...cursors, query.data.nextCursor]),
    showPreviousPage: () => setCursors(cursors.slice(0, -1)),
  };
}
