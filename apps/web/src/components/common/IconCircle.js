export function IconCircle({ icon: Icon }) {
  return (
    <span className="icon-circle">
      <Icon aria-hidden />
    </span>
  );
}
