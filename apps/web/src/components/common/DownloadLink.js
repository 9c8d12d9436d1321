import { useQueryClient } from '@tanstack/react-query';
import { IoDownloadOutline } from 'react-icons/io5';
import { useFilteredParams } from '../../hooks/useFilteredParams.js';
import { SESSION_QUERY_KEY } from '../../services/queryClient.js';

/** A link to `getUrl(params)` under the country filter, which the browser streams to disk. */
export function DownloadLink({ getUrl, params, variant = 'secondary', children }) {
  const queryClient = useQueryClient();
  const url = getUrl(useFilteredParams(params));

  // A page cannot observe its download's 401, so an expired session is detected separately.
  function verifySession() {
    queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY });
  }

  return (
    <a className={`button button-${variant}`} href={url} download onClick={verifySession}>
      <IoDownloadOutline aria-hidden />
      {children}
    </a>
  );
}
