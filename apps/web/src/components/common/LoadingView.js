export function LoadingView() {
  return (
    <div className="message-view secondary-text" role="progressbar" aria-label="Loading">
      <span className="spinner" />
      Loading…
    </div>
  );
}
