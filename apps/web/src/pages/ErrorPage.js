import { Button } from '../components/common/Button.js';
import { CenteredPage } from '../components/layout/CenteredPage.js';

/** Replaces a page that threw, or whose chunk could not be loaded. */
export function ErrorPage() {
  return (
    <CenteredPage title="This page could not be shown">
      <p>The console may have been updated, or your connection may be down.</p>
      <Button variant="primary" onClick={() => window.location.reload()}>
        Reload
      </Button>
    </CenteredPage>
  );
}
