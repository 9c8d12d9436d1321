import { useDocumentTitle } from '../../hooks/useDocumentTitle.js';
import { Card } from '../common/Card.js';
import { Brand } from './Brand.js';

/** A page without the sidebar. */
export function CenteredPage({ title, children }) {
  useDocumentTitle(title);
  return (
    <main className="centered-page stack">
      <Brand />
      <Card>
        <h1>{title}</h1>
        {children}
      </Card>
    </main>
  );
}
