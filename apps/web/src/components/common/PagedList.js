import { useRef } from 'react';
import { Button } from './Button.js';
import { QueryView } from './QueryView.js';

/** Renders `children(items)` for the result of usePagedList, with its page buttons. */
export function PagedList({ list, emptyView, children }) {
  const { query, pageNumber, hasNextPage, showNextPage, showPreviousPage } = list;
  const containerRef = useRef(null);
  const isFirstPage = pageNumber === 1;

  function changePage(showPage) {
    showPage();
    containerRef.current.scrollIntoView();
  }

  function renderPage({ items }) {
    if (items.length > 0) return children(items);
    return isFirstPage ? emptyView : <p className="message-view">Nothing is left on this page.</p>;
  }

  return (
    <div ref={containerRef} className="paged-list stack" aria-busy={query.isPlaceholderData}>
      <QueryView query={query}>{renderPage}</QueryView>
      {(hasNextPage || !isFirstPage) && (
        <div className="pagination row row-end">
          <Button
            variant="text"
            disabled={isFirstPage}
            onClick={() => changePage(showPreviousPage)}
          >
            Previous
          </Button>
          <span className="secondary-text" aria-live="polite">
            Page {pageNumber}
          </span>
          <Button variant="text" disabled={!hasNextPage} onClick={() => changePage(showNextPage)}>
            Next
          </Button>
        </div>
      )}
    </div>
  );
}
