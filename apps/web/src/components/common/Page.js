import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'react-router-dom';
import { useDocumentTitle } from '../../hooks/useDocumentTitle.js';

/** `parent` is the `{ to, label }` of the list that a detail page belongs to. */
export function Page({ title, description, parent, action, children }) {
  useDocumentTitle(title);
  return (
    <div className="stack">
      {parent && (
        <Link className="row back-link" to={parent.to}>
          <IoChevronBack aria-hidden />
          {parent.label}
        </Link>
      )}
      <div className="page-header row row-spread">
        <div>
          <h1>
            <bdi>{title}</bdi>
          </h1>
          {description && <p className="page-description">{description}</p>}
        </div>
        {action}
      </div>
      {children}
    </div>
  );
}
