import { useId } from 'react';

export function Card({ title, description, action, children }) {
  const titleId = useId();
  return (
    <section className="card stack" aria-labelledby={title && titleId}>
      {title && (
        <div className="row row-spread">
          <div className="card-heading">
            <h2 id={titleId}>{title}</h2>
            {description && <p className="secondary-text">{description}</p>}
          </div>
          {action}
        </div>
      )}
      {children}
    </section>
  );
}
